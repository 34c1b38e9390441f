import { expect, test } from 'vitest';
import {
  reopenWithoutReplies,
  scrollLongList,
  startingScriptSize,
  startSlowPhone,
} from './harness/slowPhone';
import { describeInBrowser } from './harness/suite';

describeInBrowser('a slow phone', site => {
  test('starts with less than 700 kB of compressed script', async () => {
    const size = await startingScriptSize(site);
    expect(size).toBeGreaterThan(100_000);
    expect(size).toBeLessThan(700_000);
  });

  test('paints the stored Home before the API has answered anything', async () => {
    const page = await startSlowPhone(site);
    const waiting = await reopenWithoutReplies(page);
    await expect.poll(() => waiting, { timeout: 20_000 }).toContain('/home');
    expect(await page.getByText(/^R\$/).count()).toBeGreaterThan(3);
  });

  test('keeps under 150 of 5,000 rows mounted', { timeout: 600_000 }, async () => {
    const page = await startSlowPhone(site);
    const most = await scrollLongList(page, 5000);
    expect(most).toBeGreaterThan(10);
    expect(most).toBeLessThan(150);
    expect(page.errors).toEqual([]);
  });
});

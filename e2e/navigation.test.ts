import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { describeInBrowser } from './harness/suite';

const pathOf = page => new URL(page.url()).pathname;
const tab = (page, name) => page.getByRole('tab', { name, exact: true });

describeInBrowser('navigation', site => {
  test('a link opened while signed out is shown after signing in', async () => {
    const { email, password } = site.signIns[0];
    const page = await site.newPhone();
    await page.goto('/app/indicators');
    await page.getByLabel('E-mail', { exact: true }).fill(email);
    await page.getByLabel('Senha', { exact: true }).fill(password);
    await page.keyboard.press('Enter');

    await page.getByRole('heading', { name: 'Indicadores', exact: true }).waitFor();
    await page.getByRole('button', { name: 'Voltar' }).click();
    await expect.poll(() => pathOf(page)).toBe('/app/more');
  });

  test("the browser's back button retraces the way, and a bad address opens Home", async () => {
    const page = await site.signIn(site.signIns[0]);
    await page.goto('/app/no/such/screen');
    await page.getByRole('button', { name: /passaram do prazo/ }).click();
    await expect.poll(() => page.url()).toContain('/app/works?status=delayed');
    await page.goBack();
    await page.getByText('Pede atenção').waitFor();
    expect(pathOf(page)).toBe('/app/home');
    expect(page.errors).toEqual([]);
  });

  test('offline, what was read stays with its time, and a screen never opened says why it is empty', async () => {
    const page = await site.signIn(site.signIns[0]);
    await page.getByText('Pede atenção').waitFor();
    await page.waitForLoadState('networkidle');
    await page.context().setOffline(true);
    await page.getByText(/Sem conexão – dados de (hoje|ontem) às \d\d:\d\d/).waitFor();

    await tab(page, 'Emendas').click();
    await page.getByText('Sem conexão com o servidor').waitFor();
    await page.context().setOffline(false);
    await page
      .getByText(/Deputad. Fictíci/)
      .first()
      .waitFor();
    expect(page.errors).toEqual([]);
  });

  test('the first page needs less than 700 kB of compressed script', async () => {
    const html = await (await fetch(`${site.url}/app/`)).text();
    const scripts = await Promise.all(
      html
        .match(/\/app\/assets\/[\w.-]+\.js/g)
        .map(async path => (await fetch(site.url + path)).arrayBuffer()),
    );
    const size = scripts.reduce((total, script) => total + gzipSync(script).length, 0);
    expect(size).toBeGreaterThan(100_000);
    expect(size).toBeLessThan(700_000);
  });
});

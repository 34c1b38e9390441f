import { expect, test } from 'vitest';
import { loadScenes, openScene } from './harness/scene';
import { describeInBrowser } from './harness/suite';

/** Texts that leave the screen sideways, or that their own box cuts short. */
const cutTexts = page =>
  page
    .locator('[dir=auto]:not(input, textarea)')
    .filter({ visible: true })
    .evaluateAll(texts =>
      texts
        .filter(text => {
          const { left, right } = text.getBoundingClientRect();
          const lostLines = text.scrollHeight - text.clientHeight > 10;
          return (
            left < 0 || right > innerWidth || lostLines || text.scrollWidth > text.clientWidth + 1
          );
        })
        .map(text => text.textContent),
    );

/** Amounts that break across lines, and so could be read as two smaller ones. */
const splitAmounts = page =>
  page
    .getByText(/R\$\s\d/)
    .filter({ visible: true })
    .evaluateAll(texts =>
      texts
        .flatMap(text => [...text.childNodes].filter(node => node.nodeType === Node.TEXT_NODE))
        .flatMap(node =>
          [...node.data.matchAll(/[+-]?R\$\s[\d.,]*\d/g)].filter(({ 0: amount, index }) => {
            const range = new Range();
            range.setStart(node, index);
            range.setEnd(node, index + amount.length);
            return range.getClientRects().length > 1;
          }),
        )
        .map(([amount]) => amount),
    );

const scenes = await loadScenes();

describeInBrowser('the narrowest phone, with 200% text', site => {
  test.for(scenes)('$name cuts no text and splits no amount', async scene => {
    const page = await openScene(site, scene, { width: 320, height: 640, textScale: 2 });
    expect([...(await cutTexts(page)), ...(await splitAmounts(page))]).toEqual([]);
  });
});

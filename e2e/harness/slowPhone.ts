import { gzipSync } from 'node:zlib';
import { see, tap } from './gestures';
import { isApi } from './replies';

const SLOWDOWN = 4;
const PAGE_SIZE = 50;

export async function untilStored(page, path) {
  const isStored = () => page.evaluate(`localStorage.getItem('readings')?.includes('"${path}"')`);
  while (!(await isStored())) {
    await page.waitForTimeout(50);
  }
}

/** A phone that has seen Home once, with its processor slowed from then on. */
export async function startSlowPhone(site) {
  const page = await site.signIn(site.signIns[0]);
  await see(page, 'Pede atenção');
  await untilStored(page, '/home');
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setCPUThrottlingRate', { rate: SLOWDOWN });
  return page;
}

/** Bytes of gzipped script that the page loads before its first screen's own. */
export async function startingScriptSize(site) {
  const html = await (await fetch(`${site.url}/app/`)).text();
  const scripts = await Promise.all(
    html
      .match(/\/app\/[\w./-]+\.js/g)
      .map(async path => (await fetch(site.url + path)).arrayBuffer()),
  );
  return scripts.reduce((total, script) => total + gzipSync(script).length, 0);
}

/** Reloads Home while the API answers nothing. Gives the paths left waiting. */
export async function reopenWithoutReplies(page) {
  const waiting = [];
  await page.route(isApi, route => waiting.push(new URL(route.request().url()).pathname));
  await page.goto('/app/home', { waitUntil: 'commit' });
  await see(page, 'Pede atenção');
  return waiting;
}

/** Scrolls a list of `count` transfers to its end. Gives the most rows mounted at any moment. */
export async function scrollLongList(page, count) {
  let model;
  await page.route(
    url => url.pathname === '/transfers',
    async route => {
      model ??= await (await route.fetch()).json();
      const start = Number(new URL(route.request().url()).searchParams.get('cursor'));
      const items = Array.from({ length: PAGE_SIZE }, (_, index) => ({
        ...model.items[0],
        id: `00000000-0000-4000-8000-${String(start + index).padStart(12, '0')}`,
        programId: 'unlisted',
        program: `Linha ${start + index + 1}`,
        // No caption: the shortest row, of which most fit.
        instalment: null,
      }));
      const next = start + PAGE_SIZE;
      await route.fulfill({
        json: { ...model, count, items, nextCursor: next < count ? String(next) : null },
      });
    },
  );
  await tap(page, 'Repasses', 'tab');
  const first = page.getByText('Linha 1', { exact: true });
  return first.evaluate(async (row, last) => {
    const list = row.closest('[tabindex="0"]:not(button)');
    const rowName = /Linha \d+/g;
    let most = 0;
    new MutationObserver(
      () => (most = Math.max(most, (list.textContent.match(rowName) ?? []).length)),
    ).observe(list, { childList: true, subtree: true });
    while (!(list.textContent.match(rowName) ?? []).includes(last)) {
      list.scrollTop += 3 * list.clientHeight;
      await new Promise(requestAnimationFrame);
    }
    return most;
  }, `Linha ${count}`);
}

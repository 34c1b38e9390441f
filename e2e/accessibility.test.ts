import axe from 'axe-core';
import { expect, test } from 'vitest';
import { ROUTES } from '../apps/mobile/src/navigation/routes';
import { loadScenes, openScene } from './harness/scene';
import { describeInBrowser } from './harness/suite';

const TAPPABLE = ['button', 'tab', 'radio', 'checkbox', 'switch'].map(role => `[role=${role}]`);

const smallTargets = page =>
  page
    .locator([...TAPPABLE, 'input', 'textarea'].join())
    .filter({ visible: true })
    .evaluateAll(targets =>
      targets
        // A list may unmount a row between finding and measuring it.
        .filter(target => target.isConnected)
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
        .map(target => target.outerHTML.slice(0, 200)),
    );

const scenes = await loadScenes();

describeInBrowser('accessibility', site => {
  const visited = [];

  test.for(scenes)(
    '$name has no serious or critical violation, and no small target',
    async scene => {
      const page = await openScene(site, scene);
      visited.push(new URL(page.url()).pathname);
      await page.evaluate(axe.source);
      const { violations } = await page.evaluate('axe.run({ resultTypes: ["violations"] })');
      const grave = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)} ${nodes[0].failureSummary}`);
      expect(grave).toEqual([]);
      expect(await smallTargets(page)).toEqual([]);
      expect(page.errors).toEqual([]);
    },
  );

  test('every screen was among those scenes', () => {
    const unvisited = Object.values(ROUTES)
      .map(({ path }) => new RegExp(`^/app/${path.replace(/:\w+/g, '[^/]+')}$`))
      .filter(address => !visited.some(path => address.test(path)));
    expect(unvisited).toEqual([]);
  });
});

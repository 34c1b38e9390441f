import axe from 'axe-core';
import { expect, test } from 'vitest';
import { loadScenes, openScene } from './harness/scene';
import { describeInBrowser } from './harness/suite';

const scenes = await loadScenes();

describeInBrowser('accessibility', site => {
  test.for(scenes)('$name has no serious or critical violation', async scene => {
    const page = await openScene(site, scene);
    await page.evaluate(axe.source);
    const { violations } = await page.evaluate('axe.run({ resultTypes: ["violations"] })');
    const grave = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)} ${nodes[0].failureSummary}`);
    expect(grave).toEqual([]);
    expect(page.errors).toEqual([]);
  });
});

import { afterAll, afterEach, beforeAll, describe } from 'vitest';
import { chromiumPath } from './chromium';
import { startSite } from './site';

/** A suite with a site of its own, filled in before its first test. Phones close after each. */
export function describeInBrowser(name, defineTests, options = {}) {
  describe.skipIf(!chromiumPath)(name, () => {
    const site = {};
    beforeAll(async () => {
      Object.assign(site, await startSite(options));
    });
    afterEach(() => Promise.all(site.browser.contexts().map(context => context.close())));
    afterAll(() => site.close?.());
    defineTests(site);
  });
}

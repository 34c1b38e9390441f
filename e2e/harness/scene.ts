import { readdirSync } from 'node:fs';
import type { Page } from 'playwright-core';

/** One screen in one state, for the screenshots and the accessibility check. */
export interface Scene {
  name: string;
  /** Who signs in. An active organization's admin, by default. */
  as?: 'admin' | 'member' | 'grace' | 'inactive' | 'nobody';
  /** The address after `/app/`. */
  path?: string;
  /** Runs before the page opens, to delay or refuse requests. */
  prepare?: (page: Page) => Promise<unknown>;
  /** Finishes once the state is on screen. */
  reach: (page: Page) => Promise<unknown>;
}

const EMAILS = {
  admin: 'admin@ativa.example',
  member: 'gestor@ativa.example',
  grace: 'admin@carencia.example',
  inactive: 'gestor@inativa.example',
};

export async function loadScenes(): Promise<Scene[]> {
  const folder = new URL('../scenes/', import.meta.url);
  const files = await Promise.all(
    readdirSync(folder).map(file => import(new URL(file, folder).pathname)),
  );
  return files.flatMap(file => file.scenes);
}

const sessions = new Map();

/** Signs each person in once, and lends the session to all their scenes. */
function sessionOf(site, who) {
  if (!sessions.has(who)) {
    const signingIn = site.signIn(site.signIns.find(({ email }) => email === EMAILS[who]));
    sessions.set(
      who,
      signingIn.then(async page => {
        const state = await page.context().storageState();
        await page.context().close();
        for (const origin of state.origins) {
          origin.localStorage = origin.localStorage.filter(({ name }) => name !== 'readings');
        }
        return state;
      }),
    );
  }
  return sessions.get(who);
}

export async function openScene(
  site,
  scene: Scene,
  { width = 390, height = 844, textScale = 1 } = {},
) {
  const { as = 'admin', path = '' } = scene;
  const page = await site.newPhone({
    viewport: { width, height },
    reducedMotion: 'reduce',
    storageState: as === 'nobody' ? undefined : await sessionOf(site, as),
  });
  if (textScale !== 1) {
    const browserSettings = await page.context().newCDPSession(page);
    await browserSettings.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
  }
  await scene.prepare?.(page);
  await page.goto(`/app/${path}`);
  await scene.reach(page);
  await page.evaluate('document.fonts.ready');
  return page;
}

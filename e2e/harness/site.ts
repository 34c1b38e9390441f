import { seedDemoAccounts } from '../../apps/server/src/demo/accounts';
import { loadFictionalTown } from '../../apps/server/src/demo/load';
import { DEMO_TOWN } from '../../apps/server/src/demo/world';
import { listen } from '../../apps/server/src/http/start';
import { startInstallation } from '../../apps/server/testing/installation';
import { launchChromium } from './chromium';
import { ensureWebBuild } from './webBuild';

const PHONE = { width: 390, height: 844 };

/**
 * The real server on a free port with the fictional town loaded, and Chromium to visit it.
 * It has everything that `startInstallation` gives, too.
 */
export async function startSite({ env = {}, loadTown = true } = {}) {
  const installation = await startInstallation({
    now: new Date().toISOString(),
    ticking: true,
    env: { PORT: '0', ...env },
    webRoot: ensureWebBuild(),
  });
  const { services, server } = installation;
  const [url, browser] = await Promise.all([listen(server, services), launchChromium()]);
  if (loadTown) {
    await loadFictionalTown(services);
  }
  const signIns = loadTown ? await seedDemoAccounts(services, DEMO_TOWN) : [];

  /** A fresh phone, with nothing stored. `page.errors` collects uncaught exceptions. */
  async function newPhone(options = {}) {
    const context = await browser.newContext({
      baseURL: url,
      viewport: PHONE,
      locale: 'pt-BR',
      timezoneId: DEMO_TOWN.timeZone,
      hasTouch: true,
      // Or every phone would download the whole build again for its offline copy.
      serviceWorkers: 'block',
      ...options,
    });
    context.setDefaultTimeout(20_000);
    const page = Object.assign(await context.newPage(), { errors: [] });
    page.on('pageerror', error => page.errors.push(error.message));
    return page;
  }

  /** A phone that has signed in through the form, in either language. */
  async function signIn({ email, password }, options = {}) {
    const page = await newPhone(options);
    await page.goto('/app/');
    await page.getByLabel(/^e-?mail$/i).fill(email);
    const passwordField = page.getByLabel(/^(senha|password)$/i);
    await passwordField.fill(password);
    await page.getByRole('button', { name: /^(entrar|sign in)$/i }).click();
    await passwordField.waitFor({ state: 'hidden' });
    return page;
  }

  return {
    ...installation,
    url,
    browser,
    signIns,
    newPhone,
    signIn,
    async close() {
      await browser.close();
      await installation.close();
    },
  };
}

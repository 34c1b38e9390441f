import { expect, test } from 'vitest';
import { loadScenes, openScene } from './harness/scene';
import { untilHomeIsStored } from './harness/slowPhone';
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

  test('the page reloads offline, and comes from the server whenever that answers', async () => {
    const page = await site.signIn(site.signIns[0], { serviceWorkers: 'allow' });
    await untilHomeIsStored(page);
    await expect
      .poll(() => page.evaluate('navigator.serviceWorker.controller !== null'), { timeout: 40_000 })
      .toBe(true);
    let pagesServed = 0;
    site.server.server.on('request', ({ url }) => (pagesServed += Number(url === '/app/home')));
    await page.goto('/app/home');
    expect(pagesServed).toBe(1);

    await page.context().setOffline(true);
    await page.reload();
    await page.getByText('Pede atenção').waitFor();
    await page.getByText(/Sem conexão – dados de/).waitFor();
  });

  test('on a small phone, a refused field scrolls into view with its error', async () => {
    const scene = (await loadScenes()).find(({ name }) => name === 'tracking-rule-refused');
    const page = await openScene(site, scene, { width: 320, height: 640 });
    const footer = await page.getByRole('button', { name: 'Salvar' }).boundingBox();
    const bottomOfError = () =>
      page
        .getByText('entre 0 e 100')
        .boundingBox()
        .then(({ y, height }) => y + height);
    await expect.poll(bottomOfError, { timeout: 20_000 }).toBeLessThan(footer.y);
  });
});

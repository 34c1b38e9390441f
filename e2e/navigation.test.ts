import { expect, test } from 'vitest';
import { see, shown, tap } from './harness/gestures';
import { editing, isApi } from './harness/replies';
import { loadScenes, openScene } from './harness/scene';
import { untilStored } from './harness/slowPhone';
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

  test('offline on a later day, each tab opens on what was last viewed in it', async () => {
    const page = await site.signIn(site.signIns[0]);
    await tap(page, /passaram do prazo/);
    await see(page, 'UBS Jardim das Flores');
    await tab(page, 'Início').click();
    await tap(page, /^Educação R\$/);
    const total = await shown(page, /^em \d+ repasses?$/).innerText();
    await untilStored(page, '/transfers');

    await page.route(isApi, route => route.abort());
    await page.clock.setSystemTime(Date.now() + 86_400_000);
    await page.goto('/app/home');
    await tab(page, 'Repasses').click();
    await see(page, /^\d\d\/\d\d\/\d{4} a \d\d/);
    expect(await shown(page, /^em \d+ repasses?$/).innerText()).toBe(total);
    expect(await tab(page, 'Educação').getAttribute('aria-selected')).toBe('true');
    await tab(page, 'Obras').click();
    await see(page, 'UBS Jardim das Flores');
    await see(page, 'Situação: Atrasada');
    expect(page.errors).toEqual([]);
  });

  test('the page reloads offline, and comes from the server whenever that answers', async () => {
    const page = await site.signIn(site.signIns[0], { serviceWorkers: 'allow' });
    await untilStored(page, '/home');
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

  test('a keyboard alone filters a list, opens a row and goes back', async () => {
    const page = await site.signIn(site.signIns[0]);
    async function press(name, role = 'button', key = 'Enter') {
      const target = page.getByRole(role, { name }).first();
      for (let tabs = 0; !(await target.evaluate(element => element.matches(':focus'))); tabs++) {
        expect(tabs).toBeLessThan(60);
        await page.keyboard.press('Tab');
      }
      await page.keyboard.press(key);
    }
    await see(page, 'Pede atenção');
    await press('Obras', 'tab');
    await press('Situação: Todas');
    await press('Paralisada', 'radio', 'Space');
    await see(page, 'Situação: Paralisada');
    await press('Academia da Saúde');
    await press('Acompanhar', 'switch', 'Space');
    await page.getByRole('switch', { name: 'Acompanhar', checked: true }).waitFor();
    await press('Voltar');
    await expect.poll(() => pathOf(page)).toBe('/app/works');
  });

  test.each([
    ['no-preference', true],
    ['reduce', false],
  ])(
    'with motion set to %s, whether a bar slides to its new length is %s',
    async (reducedMotion, slides) => {
      const page = await site.signIn(site.signIns[0]);
      await page.emulateMedia({ reducedMotion });
      await page.goto('/app/amendments');
      await see(page, 'pagos, das emendas de');
      await page.evaluate(`window.slid = false;
      addEventListener('transitionrun', event => (slid ||= event.propertyName === 'width'))`);
      await editing('/amendments', json =>
        Object.assign(json.items[0], { paidCents: 100, executionPct: 1 }),
      )(page);
      await tap(page, 'Atualizar');
      await see(page, /R\$\s1,00 pagos/);
      await page.evaluate('new Promise(done => requestAnimationFrame(() => setTimeout(done)))');
      expect(await page.evaluate('slid')).toBe(slides);
    },
  );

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

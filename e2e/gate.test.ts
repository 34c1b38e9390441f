import { dayIn, shiftDay } from '@monitor-fiscal/domain';
import { expect, test } from 'vitest';
import { DEMO_TOWN } from '../apps/server/src/demo/world';
import { ROUTES } from '../apps/server/src/features/routes';
import { signInAs, withPassword } from '../apps/server/testing/accounts';
import { see, shown, tap } from './harness/gestures';
import { isApi } from './harness/replies';
import { describeInBrowser } from './harness/suite';

const INACTIVE = 'Assinatura inativa, fale com o seu administrador';
const CONNECT = 'Conecte-se para continuar';
const DAY_MS = 86_400_000;

const DATA_PATHS = ROUTES.filter(
  ({ endpoint }) => (endpoint.access ?? 'subscribed') === 'subscribed',
).map(({ endpoint }) => endpoint.path.split('/')[1]);

const openTab = (page, name) => page.getByRole('tab', { name }).click();
const seeFigures = page => see(page, /R\$/);
const storedReadings = page => page.evaluate('localStorage.getItem("readings") ?? ""');
const comeBackToApp = page =>
  page.evaluate('document.dispatchEvent(new Event("visibilitychange"))');

/** A background request may hear the news first, and take the tabs away before the tap. */
async function openTabAndSee(page, tab, text) {
  await Promise.race([openTab(page, tab), see(page, text)]);
  await see(page, text);
}

function recordDataRequests(page) {
  const paths = [];
  page.on('request', request => {
    const first = new URL(request.url()).pathname.split('/')[1];
    if (DATA_PATHS.includes(first)) {
      paths.push(first);
    }
  });
  return paths;
}

describeInBrowser('the subscription gate', site => {
  async function organization(endsInDays) {
    const admin = await withPassword(site, site.addOrganization(DEMO_TOWN, { endsInDays }));
    const member = await withPassword(site, site.addMember(admin.orgId));
    const moveEndTo = days =>
      site.db
        .updateTable('organizations')
        .set('subscriptionEnds', shiftDay(dayIn(DEMO_TOWN.timeZone, new Date()), days))
        .where('id', '=', admin.orgId)
        .execute();
    return { admin, member, moveEndTo };
  }

  async function signInAndCache(account) {
    const page = await site.signIn(account);
    await seeFigures(page);
    await expect.poll(() => storedReadings(page), { timeout: 20_000 }).toContain('Cents');
    return page;
  }

  test('a lapse in mid-use closes the app and erases the cache; a renewal opens it again', async () => {
    const { admin, member, moveEndTo } = await organization(100);
    const page = await signInAndCache(member);
    await moveEndTo(-16);
    await openTabAndSee(page, 'Repasses', INACTIVE);
    await see(page, admin.email);
    expect(await page.getByText(/R\$/).count()).toBe(0);
    expect(await storedReadings(page)).not.toContain('Cents');

    await tap(page, 'Verificar de novo');
    await see(page, 'ainda sem acesso');
    await moveEndTo(365);
    await tap(page, 'Verificar de novo');
    await seeFigures(page);
    expect(page.errors).toEqual([]);
  });

  test('returning to the app notices a lapse, and then a renewal', async () => {
    const { member, moveEndTo } = await organization(100);
    const page = await signInAndCache(member);
    await moveEndTo(-16);
    await comeBackToApp(page);
    await see(page, INACTIVE);
    await moveEndTo(-3);
    await comeBackToApp(page);
    await see(page, 'restam 13 dias');
  });

  test('refreshing shows that grace began, and then that it was renewed', async () => {
    const { member, moveEndTo } = await organization(100);
    const page = await signInAndCache(member);
    await moveEndTo(-3);
    await tap(page, 'Atualizar');
    await see(page, 'restam 13 dias');
    await moveEndTo(365);
    await tap(page, 'Atualizar');
    await shown(page, 'restam 13 dias').waitFor({ state: 'hidden' });
    expect(page.errors).toEqual([]);
  });

  test('while inactive, neither the back button nor a deep link shows or asks for data', async () => {
    const { member, moveEndTo } = await organization(100);
    const page = await signInAndCache(member);
    await openTab(page, 'Emendas');
    await openTab(page, 'Repasses');
    await seeFigures(page);
    await moveEndTo(-16);
    await comeBackToApp(page);
    await see(page, INACTIVE);

    const requests = recordDataRequests(page);
    for (const move of [
      () => page.goBack(),
      () => page.goto('/app/transfers'),
      () => page.goto('/app/watchlist'),
    ]) {
      await move();
      await see(page, INACTIVE);
      expect(await page.getByText(/R\$/).count()).toBe(0);
    }
    await tap(page, 'Configurações');
    await see(page, 'O acesso terminou em');
    expect(requests).toEqual([]);
  });

  test('a lapse offline hides the data without erasing it, even if the clock is turned back', async () => {
    const { member, moveEndTo } = await organization(-15);
    const page = await signInAndCache(member);
    await see(page, 'hoje é o último dia');
    // The page itself still loads, as an installed app would.
    await page.route(isApi, route => route.abort());
    await page.reload();
    await seeFigures(page);

    await page.clock.setSystemTime(Date.now() + DAY_MS);
    await comeBackToApp(page);
    await see(page, CONNECT);
    await page.clock.setSystemTime(Date.now() - DAY_MS);
    await page.reload();
    await see(page, CONNECT);
    expect(await page.getByText(/R\$/).count()).toBe(0);
    expect(await storedReadings(page)).toContain('Cents');

    await moveEndTo(365);
    await page.unroute(isApi);
    await tap(page, 'Verificar de novo');
    await seeFigures(page);
  });

  test('a phone whose clock is years ahead is not shut out while it is online', async () => {
    const page = await signInAndCache((await organization(100)).member);
    await page.clock.setSystemTime(Date.now() + 1000 * DAY_MS);
    await page.reload();
    await seeFigures(page);
    expect(await shown(page, 'Assinatura vencida').count()).toBe(0);
  });

  test('grace warns on every data tab', async () => {
    const page = await site.signIn((await organization(-6)).member);
    for (const tab of ['Início', 'Repasses', 'Emendas', 'Obras']) {
      await openTab(page, tab);
      await see(page, 'restam 10 dias');
      await see(page, 'Fale com um administrador');
    }
  });

  test("an inactive organization's admin sends a prefilled renewal request", async () => {
    const { admin } = await organization(-40);
    const page = await site.signIn(admin);
    await tap(page, 'Pedir renovação');
    await tap(page, /^Enviar/);
    const sent = () =>
      site.db
        .selectFrom('supportMessages')
        .select(['subject', 'body'])
        .where('memberId', '=', admin.id)
        .execute();
    await expect
      .poll(sent, { timeout: 20_000 })
      .toEqual([
        { subject: 'Renovação da assinatura', body: expect.stringContaining('Vale do Ipê/MG') },
      ]);
  });

  test('an invite link lets a colleague in once, and removal wipes their phone', async () => {
    const { admin } = await organization(100);
    const email = 'convidada@teste.example';
    const adminPage = await site.signIn(admin);
    await adminPage.goto('/app/members');
    await tap(adminPage, 'Convidar pessoa');
    await adminPage.getByLabel('E-mail').fill(' Convidada@Teste.example');
    await tap(adminPage, 'Enviar convite');
    const { pathname, hash } = new URL(await adminPage.getByText('/app/invite#').innerText());
    await tap(adminPage, 'Concluir');
    await see(adminPage, 'Convidado');

    const page = await site.newPhone();
    await page.goto(pathname + hash);
    await page.getByLabel('Nova senha').fill('uma frase comprida');
    await tap(page, 'Criar senha e entrar');
    await seeFigures(page);
    expect(page.url()).not.toContain(hash);
    expect((await signInAs(site, { email, password: 'uma frase comprida' })).status).toBe(200);
    const latecomer = await site.newPhone();
    await latecomer.goto(pathname + hash);
    await see(latecomer, 'Este link venceu ou já foi usado');
    const { inviteUrl } = (await admin.post('/org/members', { email: 'outra@teste.example' })).body;
    await latecomer.goto(pathname + new URL(inviteUrl).hash);
    await see(latecomer, 'outra@teste.example');

    await adminPage.reload();
    await tap(adminPage, 'Atualizar');
    await see(adminPage, 'outra@teste.example');
    await tap(adminPage, email);
    await tap(adminPage, 'Remover da organização');
    await tap(adminPage, /^Remover$/);
    await see(adminPage, 'não tem mais acesso');
    await openTabAndSee(page, 'Repasses', 'Seu acesso foi removido');
    await expect.poll(() => page.evaluate('Object.keys(localStorage)')).toEqual([]);
  });

  test('a member exports their data and signs out while inactive', async () => {
    const { member } = await organization(-40);
    const page = await site.signIn(member);
    await tap(page, 'Configurações');
    const download = page.waitForEvent('download');
    await tap(page, 'Exportar meus dados');
    expect((await download).suggestedFilename()).toMatch(/^monitor-fiscal-meus-dados-.*\.json$/);
    await tap(page, 'Sair');
    await see(page, 'Tenho um convite');
    const sessions = await site.db
      .selectFrom('sessions')
      .select('id')
      .where('memberId', '=', member.id)
      .execute();
    expect(sessions).toEqual([{ id: member.sessionId }]);
  });
});

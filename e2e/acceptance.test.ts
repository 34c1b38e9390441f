import { dayIn, formatBrl, shiftDay, yearOf } from '@monitor-fiscal/domain';
import { afterAll, expect, test } from 'vitest';
import { deliverPushes } from '../apps/server/src/delivery/push/deliver';
import { demoSismobWorks, sismobRoutes } from '../apps/server/src/demo/projects/sismob';
import { DEMO_TOWN } from '../apps/server/src/demo/world';
import { withPassword } from '../apps/server/testing/accounts';
import { startPushGateway } from '../apps/server/testing/pushGateway';
import { see, shown, tap } from './harness/gestures';
import { describeInBrowser } from './harness/suite';

const ENGLISH = { locale: 'en-US' };
const WORK = 'UBS Jardim das Flores';
const HOUR_MS = 3_600_000;
const patiently = { timeout: 40_000 };

const gateway = await startPushGateway();
afterAll(() => gateway.close());

const itemsOf = async (member, path) => (await member.get(path)).body.items;
const transferRow = page =>
  page
    .getByRole('button', { name: /R\$/ })
    .filter({ hasText: /Parcela/ })
    .first();

function defineChecks(site) {
  const today = () => dayIn(DEMO_TOWN.timeZone, site.services.clock());
  const demoAccount = email => site.signIns.find(signIn => signIn.email === email);
  const findWork = async member =>
    (await itemsOf(member, '/works')).find(work => work.name === WORK);

  /** The admin of a new organization, on Home. */
  async function signedIn(options = {}) {
    const member = await withPassword(site, site.addOrganization(DEMO_TOWN));
    const page = await site.signIn(member, options);
    await see(page, /R\$/);
    return { member, page };
  }

  test('1. Home shows the municipality and when each source was last updated', async () => {
    const page = await site.signIn(demoAccount('gestor@ativa.example'), ENGLISH);
    await see(page, DEMO_TOWN.name);
    const syncs = await site.db.selectFrom('sourceSyncs').select('sourceId').execute();
    expect(syncs.length).toBeGreaterThan(5);
    for (const { sourceId } of syncs) {
      expect(await page.getByTestId(`source-${sourceId}`).innerText()).toMatch(
        /Last updated .*\d:\d\d/,
      );
    }
    expect(await page.getByTestId(/^source-/).count()).toBe(syncs.length);
  });

  test('2. an inactive subscription shows the inactive screen and asks for no data', async () => {
    const { email, password } = demoAccount('gestor@inativa.example');
    const page = await site.newPhone(ENGLISH);
    const paths = [];
    page.on('request', request => paths.push(new URL(request.url()).pathname));
    await page.goto('/app/');
    await page.getByLabel(/^e-?mail$/i).fill(email);
    await page.getByLabel(/^password$/i).fill(password);
    await tap(page, /^sign in$/i);
    await see(page, 'Subscription inactive, contact your administrator');
    await see(page, 'admin@inativa.example');
    await page.waitForLoadState('networkidle');

    const notData = /^\/(app\/|(auth\/sign-in|me|org\/admins|push-token|health)$)/;
    expect(paths).toContain('/auth/sign-in');
    expect(paths.filter(path => !notData.test(path))).toEqual([]);
    expect(await page.getByText(/R\$/).count()).toBe(0);
  });

  test('3. 50,000.00 paid of 200,000.00 committed shows 25.0%', async () => {
    const { page } = await signedIn(ENGLISH);
    await tap(page, 'Amendments', 'tab');
    await tap(page, 'Type: All');
    await tap(page, 'Individual', 'radio');
    await shown(page, 'Reforma da quadra poliesportiva').first().click();
    await page.waitForURL(/amendments\/[\w-]+/);
    await see(page, /200[.,]000[.,]00/);
    await see(page, /50[.,]000[.,]00/);
    const ring = page.getByLabel('Execution: 25.0%').filter({ visible: true });
    expect(await ring.innerText()).toContain('25.0%');
  });

  test('4. a work at 80% that was due yesterday reads "delayed"', async () => {
    const { member, page } = await signedIn(ENGLISH);
    expect(await findWork(member)).toMatchObject({
      pctComplete: 80,
      plannedEnd: shiftDay(today(), -1),
    });
    await tap(page, 'Works', 'tab');
    const row = page.getByRole('button').filter({ hasText: WORK });
    expect(await row.getByText(/^delayed$/).innerText()).toBe('delayed');
  });

  test('5. a watched transfer joins the Watchlist, and a swipe removes it', async () => {
    const { member, page } = await signedIn();
    const [transfer] = await itemsOf(member, '/transfers?program=fnde:pnae');
    const watched = () => itemsOf(member, '/watch');
    await page.goto('/app/watchlist');
    await see(page, 'não acompanha nada');

    await page.goto(`/app/transfers/${transfer.id}`);
    await see(page, 'Nenhuma anotação ainda');
    await tap(page, 'Acompanhar', 'switch');
    await expect.poll(watched, patiently).toMatchObject([{ entityId: transfer.id }]);
    await page.goto('/app/watchlist');
    await see(page, formatBrl(transfer.amountCents));

    const { x, y } = await shown(page, 'Merenda escolar').first().boundingBox();
    await page.mouse.move(x + 220, y + 8);
    await page.mouse.down();
    await page.mouse.move(x + 20, y + 8, { steps: 12 });
    await page.mouse.up();
    await see(page, 'não acompanha nada');
    await expect.poll(watched, patiently).toEqual([]);
  });

  test('6. a work that falls below 50% alerts and pushes once in a day', async () => {
    const { member, page } = await signedIn();
    const { id } = await findWork(member);
    await page.goto(`/app/works/${id}`);
    await tap(page, 'Criar alerta');
    await tap(page, 'Percentual abaixo de', 'radio');
    await page.getByLabel('Limite (%)').fill('50');
    await tap(page, 'Salvar');
    await expect
      .poll(() => itemsOf(member, '/alert-rules'), patiently)
      .toMatchObject([{ entityId: id, condition: 'pct_below', threshold: 50 }]);

    async function sourceReports(pct) {
      const works = demoSismobWorks(today()).map(work =>
        work.name === WORK ? { ...work, pct } : work,
      );
      Object.assign(
        site.routes,
        sismobRoutes(DEMO_TOWN, () => works),
      );
      await site.ingest('sismob');
      await deliverPushes(site.services);
      expect((await findWork(member)).pctComplete).toBe(pct);
    }

    // The return to 80 leaves the work as the other checks expect it.
    for (const pct of [40, 40, 35, 80]) {
      await sourceReports(pct);
      expect(await itemsOf(member, '/alert-events')).toMatchObject([{ entityId: id }]);
      expect(gateway.pushes).toMatchObject([{ memberId: member.id }]);
    }
    await page.goto('/app/alerts');
    await see(page, WORK);
    await see(page, /40(,0)?%/);
  });

  test('7. offline, Transfers shows its cached list, and a note syncs on reconnecting', async () => {
    const { member, page } = await signedIn();
    const text = 'Conferir com o extrato do banco.';
    await tap(page, 'Repasses', 'tab');
    const loaded = await transferRow(page).innerText();
    await transferRow(page).click();
    await see(page, 'Nenhuma anotação ainda');
    await tap(page, /^Voltar$/);
    await tap(page, 'Início', 'tab');

    await page.context().setOffline(true);
    await tap(page, 'Repasses', 'tab');
    expect(await transferRow(page).innerText()).toBe(loaded);
    await see(page, /Sem conexão – dados de (hoje|ontem) às \d\d:\d\d/);
    await transferRow(page).click();
    await tap(page, 'Adicionar anotação');
    await page.getByRole('textbox', { name: 'Anotação' }).fill(text);
    await tap(page, 'Salvar');
    await see(page, 'Aguardando envio');
    expect(await itemsOf(member, '/notes')).toEqual([]);

    await page.context().setOffline(false);
    await expect.poll(() => itemsOf(member, '/notes'), patiently).toMatchObject([{ text }]);
    await expect.poll(() => shown(page, 'Aguardando envio').count(), patiently).toBe(0);
  });

  test('8. a threshold of 120 is refused by the app and by the server', async () => {
    const { member, page } = await signedIn();
    const { id } = await findWork(member);
    const posted = [];
    page.on('request', request => {
      if (request.method() === 'POST' && request.url().endsWith('/alert-rules')) {
        posted.push(request.postDataJSON());
      }
    });
    await page.goto(`/app/alerts/rule?entityType=work&entityId=${id}&name=UBS`);
    await tap(page, 'Percentual abaixo de', 'radio');
    await page.getByLabel('Limite (%)').fill('120');
    await tap(page, 'Salvar');
    await see(page, 'entre 0 e 100');

    await page.getByLabel('Limite (%)').fill('10');
    await tap(page, 'Salvar');
    const rules = () => itemsOf(member, '/alert-rules');
    await expect.poll(rules, patiently).toMatchObject([{ threshold: 10 }]);
    expect(posted).toMatchObject([{ threshold: 10 }]);

    const refusal = await member.post('/alert-rules', {
      ...posted[0],
      id: undefined,
      threshold: 120,
    });
    expect(refusal.status).toBe(400);
    expect(JSON.stringify(refusal.body)).toContain('threshold');
    expect(await rules()).toMatchObject([{ threshold: 10 }]);
  });

  test('9. Transfers warns when the health fund was last read 49 hours ago', async () => {
    async function staleBannersAfter(hours) {
      await site.db
        .updateTable('sourceSyncs')
        .set('lastSuccessAt', new Date(Date.now() - hours * HOUR_MS).toISOString())
        .where('sourceId', '=', 'fns')
        .execute();
      const { page } = await signedIn();
      await tap(page, 'Repasses', 'tab');
      await transferRow(page).waitFor();
      return shown(page, 'Os dados podem estar desatualizados.');
    }
    const stale = await staleBannersAfter(49);
    await expect.poll(() => stale.count(), patiently).toBe(1);
    expect(await (await staleBannersAfter(47)).count()).toBe(0);
  });

  test('10. an invited e-mail is listed as invited, and removal signs that user out', async () => {
    const { member: admin, page } = await signedIn();
    const email = 'colega@teste.example';
    await page.goto('/app/members');
    await tap(page, 'Convidar pessoa');
    await page.getByLabel('E-mail').fill(email);
    await tap(page, 'Enviar convite');
    const link = new URL(await page.getByText('/app/invite#').innerText());
    await tap(page, 'Concluir');
    await page.getByRole('button', { name: email }).getByText('Convidado').waitFor();
    expect(await itemsOf(admin, '/org/members')).toContainEqual(
      expect.objectContaining({ email, status: 'invited' }),
    );

    const colleague = await site.newPhone();
    await colleague.goto(link.pathname + link.hash);
    await colleague.getByLabel('Nova senha').fill('uma frase comprida');
    await tap(colleague, 'Criar senha e entrar');
    await see(colleague, /R\$/);

    await tap(page, 'Atualizar');
    await shown(page, /^Convidado$/).waitFor({ state: 'hidden' });
    await tap(page, email);
    await tap(page, 'Remover da organização');
    await tap(page, /^Remover$/);
    await see(page, 'não tem mais acesso');
    await colleague.reload();
    await see(colleague, 'Seu acesso foi removido');
    await see(colleague, 'Tenho um convite');
    expect(await colleague.getByText(/R\$/).count()).toBe(0);
  });

  test('11. a year with no fiscal rows shows the empty message', async () => {
    const year = yearOf(today()) - 2;
    await site.db.deleteFrom('fiscalEntries').where('year', '=', year).execute();
    const { page } = await signedIn(ENGLISH);
    await page.goto(`/app/fiscal?year=${year + 1}`);
    await see(page, 'Month by month');
    await tap(page, 'Previous year');
    await see(page, 'No fiscal data published for this year yet.');
    await see(page, new RegExp(`^${year}$`));
    expect(await shown(page, /R\$/).count()).toBe(0);
  });
}

describeInBrowser('acceptance', defineChecks, { env: { PUSH_GATEWAY_URL: gateway.url } });

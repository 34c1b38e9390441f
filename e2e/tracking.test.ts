import { expect, test } from 'vitest';
import { DEMO_TOWN } from '../apps/server/src/demo/world';
import { checkStandingAlerts } from '../apps/server/src/ingestion/alerts/periodic';
import { withPassword } from '../apps/server/testing/accounts';
import { describeInBrowser } from './harness/suite';

const patiently = { timeout: 40_000 };
const press = (page, role, name) => page.getByRole(role, { name }).click();
const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
const isWrite = request => request.method() !== 'GET' && !request.url().includes('/auth/');

async function addNote(page, text) {
  await press(page, 'button', 'Adicionar anotação');
  await page.getByRole('textbox', { name: 'Anotação' }).fill(text);
  await press(page, 'button', 'Salvar');
  await shown(page, 'Aguardando envio').waitFor();
}

describeInBrowser('tracking', site => {
  /** A member of a new organization, looking at a transfer, whose writes can be cut off. */
  async function onATransfer() {
    const member = await withPassword(site, site.addOrganization(DEMO_TOWN));
    const [work] = (await member.get('/works?status=delayed')).body.items;
    const [first, second] = (await member.get('/transfers?program=fnde:pnae')).body.items;
    const page = await site.signIn(member);
    const network = { cut: false };
    await page.route('**', route =>
      network.cut && isWrite(route.request()) ? route.abort() : route.fallback(),
    );
    await page.goto(`/app/transfers/${first.id}`);
    await page.getByText('Nenhuma anotação ainda').waitFor();
    const held = async path => (await member.get(path)).body.items;
    return { member, work, second, page, network, held };
  }

  test('unsent writes survive a reload, and arrive as typed', async () => {
    const { page, network, held } = await onATransfer();
    const text = "<b>=SOMA(A1)</b> '; drop table notes; 🏥";
    network.cut = true;
    await addNote(page, text);
    await press(page, 'switch', 'Acompanhar');
    await page.getByRole('switch', { name: 'Acompanhar', checked: true }).waitFor();

    await page.reload();
    await shown(page, text).waitFor();
    expect(await held('/notes')).toEqual([]);

    network.cut = false;
    await expect.poll(() => page.getByText('Aguardando envio').count(), patiently).toBe(0);
    expect([await held('/notes'), await held('/watch')]).toMatchObject([
      [{ text }],
      [{ entityType: 'transfer' }],
    ]);
    expect([await shown(page, text).isVisible(), page.errors]).toEqual([true, []]);
  });

  test('an unsent note waits out a lapse, while support stays open', async () => {
    const { member, page, network, held } = await onATransfer();
    const suspend = suspended =>
      site.db
        .updateTable('organizations')
        .set({ suspended })
        .where('id', '=', member.orgId)
        .execute();
    network.cut = true;
    await addNote(page, 'Escrita antes do bloqueio');
    await suspend(true);
    network.cut = false;

    await page.goto('/app/support?subject=Renovar&body=Por favor');
    await press(page, 'button', 'Enviar');
    await page.getByText('Enviada', { exact: true }).waitFor();

    await suspend(false);
    expect(await held('/notes')).toEqual([]);
    await page.reload();
    await expect
      .poll(() => held('/notes'), patiently)
      .toMatchObject([{ text: 'Escrita antes do bloqueio' }]);
  });

  test('an alert shows up by itself, and opens its item', async () => {
    const { member, work, page, held } = await onATransfer();
    await page.goto(`/app/alerts/rule?entityType=work&entityId=${work.id}&name=UBS`);
    await press(page, 'radio', 'Prazo vencido');
    await press(page, 'button', 'Salvar');
    await expect.poll(() => held('/alert-rules'), patiently).toMatchObject([{ entityId: work.id }]);

    await page.clock.install();
    await page.goto('/app/alerts');
    await page.getByText('Nenhum alerta até agora').waitFor();
    await checkStandingAlerts(site.services);
    await page.clock.fastForward(20_000);
    await press(page, 'button', /Passou do prazo/);
    await page.waitForURL(`**/works/${work.id}`);
    await expect.poll(async () => (await member.get('/alert-events')).body.unread).toBe(0);
  });

  test('a swipe removes a watched item, and undo brings it back', async () => {
    const { member, work, page, held } = await onATransfer();
    await member.post('/watch', { entityType: 'work', entityId: work.id });
    await page.goto('/app/watchlist');
    const { x, y } = await shown(page, work.name).boundingBox();
    await page.mouse.move(x + 220, y + 8);
    await page.mouse.down();
    await page.mouse.move(x + 20, y + 8, { steps: 12 });
    await page.mouse.up();
    await expect.poll(() => held('/watch'), patiently).toEqual([]);
    await press(page, 'button', 'Desfazer');
    await expect.poll(() => held('/watch'), patiently).toMatchObject([{ entityId: work.id }]);
    expect(page.url()).toContain('/watchlist');
  });

  test("one tap sets an alert on a program, and it shows on the program's other transfers", async () => {
    const { second, page, held } = await onATransfer();
    const name = 'Avisar quando este programa pagar';
    await press(page, 'switch', name);
    await expect
      .poll(() => held('/alert-rules'), patiently)
      .toMatchObject([{ condition: 'new_transfer' }]);

    await page.goto(`/app/transfers/${second.id}`);
    await page.getByRole('switch', { name, checked: true }).click();
    await expect.poll(() => held('/alert-rules'), patiently).toEqual([]);
  });
});

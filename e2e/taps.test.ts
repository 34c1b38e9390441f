import { readFileSync } from 'node:fs';
import {
  formatBrazilianDay,
  formatBrl,
  formatReais,
  formatShortBrl,
  lastDayOf,
  lastDayOfGrace,
  shiftMonth,
} from '@monitor-fiscal/domain';
import { programName } from '@monitor-fiscal/domain/transfers';
import { expect, test } from 'vitest';
import { describeInBrowser } from './harness/suite';

describeInBrowser('taps from Home', site => {
  /** A manager on Home, whose taps are counted by the page itself. */
  async function onHome() {
    const { email, password } = site.signIns.find(
      signIn => signIn.email === 'gestor@ativa.example',
    );
    const { token } = (await site.call('POST', '/auth/sign-in', { body: { email, password } }))
      .body;
    const page = await site.signIn({ email, password });
    await page.getByText('Pede atenção').waitFor();
    await page.evaluate(
      'window.taps = 0; addEventListener("pointerdown", () => window.taps++, true)',
    );
    return {
      page,
      read: async path => (await site.call('GET', path, { token })).body,
      tap: (name, role = 'button') => page.getByRole(role, { name }).first().click(),
      sees: text => page.getByText(text).filter({ visible: true }).first().waitFor(),
      taps: () => page.evaluate('window.taps'),
    };
  }

  test('what health money came this month: 1', async () => {
    const { read, tap, sees, taps } = await onHome();
    const { month } = (await read('/home')).transfers.thisMonth;
    const { totalCents, items } = await read(`/transfers?fund=health&from=${month}-01`);
    await sees(formatShortBrl(totalCents));

    await tap(/^Saúde em /);
    for (const transfer of items.slice(0, 3)) {
      await sees(formatBrl(transfer.amountCents));
    }
    expect(await taps()).toBe(1);
  });

  test('what a given credit is: 2, and typing', async () => {
    const { page, read, tap, sees, taps } = await onHome();
    const credit = (await read('/transfers?fund=education')).items.find(
      item => item.amountCents > 0,
    );

    await tap('Repasses', 'tab');
    await page.getByLabel('Buscar repasse').fill(formatReais(credit.amountCents));
    await sees(/somando/);
    await tap(formatReais(credit.amountCents));
    await page.waitForURL(/\/app\/transfers\/[\w-]{36}/);
    await sees(programName(credit, 'pt'));
    expect(await taps()).toBe(2);
  });

  test('whether an instalment came short: 1', async () => {
    const { read, tap, sees, taps } = await onHome();
    const flag = (await read('/home')).transfers.flags.find(({ kind }) => kind === 'short');

    await tap(`${programName(flag, 'pt')}: parcela veio menor`);
    await sees(formatBrl(flag.receivedCents));
    await sees(formatBrl(flag.usualCents));
    expect(await taps()).toBe(1);
  });

  test("last month's spreadsheet: 4", async () => {
    const { page, read, tap, taps } = await onHome();
    const month = shiftMonth((await read('/home')).transfers.thisMonth.month, -1);
    const { items } = await read(`/transfers?fund=health&from=${month}-01&to=${lastDayOf(month)}`);

    await tap(/^Saúde em /);
    await tap(/anterior/);
    await tap('Compartilhar');
    const [download] = await Promise.all([page.waitForEvent('download'), tap('Planilha')]);
    const lines = readFileSync(await download.path(), 'utf8').split('\n');
    const days = lines.flatMap(line => /\d\d\/\d\d\/\d{4}/.exec(line) ?? []);
    expect(days.sort()).toEqual(items.map(({ date }) => formatBrazilianDay(date)).sort());
    expect(await taps()).toBe(4);
  });

  test('when access ends: 2', async () => {
    const { read, tap, sees, taps } = await onHome();
    const { subscriptionEnds } = (await read('/me')).organization;

    await tap('Mais', 'tab');
    await tap('Configurações');
    await sees(formatBrazilianDay(lastDayOfGrace(subscriptionEnds)));
    expect(await taps()).toBe(2);
  });
});

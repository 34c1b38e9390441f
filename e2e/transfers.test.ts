import { readFileSync } from 'node:fs';
import { formatShortBrl, sumCents } from '@monitor-fiscal/domain';
import { calendarPeriod, rangeOf, stepPeriod } from '@monitor-fiscal/domain/transfers';
import { expect, test } from 'vitest';
import { withPassword } from '../apps/server/testing/accounts';
import { townOf } from '../apps/server/testing/installation';
import { hasRecordings, startReplay } from '../apps/server/testing/recordings';
import { queryOf, spreadsheetCents } from '../apps/server/testing/transferRows';
import { tap } from './harness/gestures';
import { describeInBrowser } from './harness/suite';

const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();
const openTab = page => page.getByRole('tab', { name: 'Repasses' }).click();

describeInBrowser('transfers', site => {
  test("the month matches Home, and last month's spreadsheet matches its list", async () => {
    const member = await withPassword(site, site.addOrganization());
    const { last30Days, thisMonth } = (await member.get('/home')).body.transfers;
    const today = last30Days.to;
    const lastMonth = rangeOf(stepPeriod(calendarPeriod('month', today), -1, today), today);
    const expected = await member.get(`/transfers?${queryOf({ fund: 'health', ...lastMonth })}`);
    const page = await site.signIn(member);

    await tap(page, /Saúde em/);
    await shown(page, 'Total do período').waitFor();
    await shown(page, formatShortBrl(thisMonth.health.totalCents)).waitFor();
    await tap(page, 'Período anterior');
    await tap(page, 'Compartilhar');
    const download = page.waitForEvent('download');
    await tap(page, /Planilha/);

    const amounts = spreadsheetCents(readFileSync(await (await download).path()));
    expect(amounts).toHaveLength(expected.body.count);
    expect(sumCents(amounts, cents => cents)).toBe(expected.body.totalCents);
    expect(page.errors).toEqual([]);
  });

  test.skipIf(!hasRecordings)("Goiânia's real 2025 is on screen, to the cent", async () => {
    const town = townOf('5208707', 'Goiânia', 'GO', '01612092000123');
    const member = await withPassword(site, site.addOrganization(town));
    const replay = await startReplay();
    await site.ingest('fns', { towns: [town], mirror: replay.url, year: 2025 });
    await replay.close();
    const page = await site.signIn(member);

    // What a credit is: the tab, the search box, and typing.
    await openTab(page);
    await shown(page, 'Ainda não há dados deste período').waitFor();
    await page.getByLabel('Buscar repasse').fill('42.312.835,19');
    await tap(page, /Hospitais e exames/);
    await shown(page, 'R$ 43.717.883,01').waitFor();
    await shown(page, '2025OB000434').waitFor();

    await page.goto('/app/transfers');
    await shown(page, 'Ainda não há dados deste período').waitFor();
    while (!(await page.getByText('2025', { exact: true }).count())) {
      await tap(page, 'Período anterior');
    }
    await shown(page, 'em 401 repasses').waitFor();
    await tap(page, /R\$\s904\smi/);
    await shown(page, 'R$ 904.049.064,80').waitFor();

    const axis = await shown(page, /^R\$\s0$/).boundingBox();
    await page.mouse.click(axis.x + axis.width + 14, axis.y - 20);
    await shown(page, 'Janeiro de 2025').waitFor();
    await shown(page, 'R$ 67.931.868,93').waitFor();
    await tap(page, 'Voltar para: 2025');

    await tap(page, 'Filtrar');
    await page.getByLabel('Valor mínimo').fill('muito');
    await tap(page, 'Ver repasses');
    await shown(page, 'Escreva como 48.312,50').waitFor();
    await page.getByLabel('Valor mínimo').fill('R$ 450.000');
    await page.getByRole('checkbox', { name: 'SAMU 192' }).click();
    await tap(page, 'Ver repasses');
    const { count } = (await member.get('/transfers?program=62079&minCents=45000000')).body;
    await shown(page, `em ${count} repasses`).waitFor();
    await tap(page, /filtro.*A partir de/);
    await shown(page, 'em 12 repasses').waitFor();
    expect(page.errors).toEqual([]);
  });
});

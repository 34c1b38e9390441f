import { summarizeFiscalYear } from '@monitor-fiscal/domain/fiscal';
import { expect, test } from 'vitest';
import { describeRecorded, recordedJson } from '../../../testing/recordings';
import { delivered, fakeSiconfi, savedReport, uploadedMatrix } from '../../../testing/siconfi';
import { clientServing } from '../../../testing/sourceClient';
import { jsonReply } from '../../demo/mirror';
import { siconfi } from '.';
import { totalOf } from './amounts';
import { readDeliveries } from './deliveries';
import { readMatrix } from './msc';

const items = name => recordedJson(`siconfi/${name}`).items;
const BETIM = 'msc_upload_3106705_2025_01_class6.csv';
const GOIANIA = 'msc_orcamentaria_5208707_2025_12_period_change_excerpt.json';

const scopeOf = async (entityId, year, tables) => ({
  client: await clientServing(fakeSiconfi(tables, 1000).routes),
  entityId,
  year,
});

async function read(townId, year, tables) {
  const { client } = await scopeOf(townId, year, tables);
  const { records } = await siconfi.read(
    { town: { id: townId } },
    { client, year, now: new Date() },
  );
  const summary = summarizeFiscalYear(records.flatMap(each => each.movement ?? []));
  const indicators = records.flatMap(each => each.indicator ?? []);
  return {
    ...summary,
    remarks: records.flatMap(each => each.remark ?? []),
    byCategory: Object.fromEntries(summary.categories.map(row => [row.category, row.amountCents])),
    indicators: Object.fromEntries(indicators.map(each => [each.code, each.value])),
  };
}

describeRecorded('Siconfi on real replies', () => {
  const betimTotals = {
    revenueCents: 22006662457,
    expenseCents: 18755025192,
    resultCents: 3251637265,
  };

  test("Betim's January, over three pages", async () => {
    const year = await read('3106705', 2025, {
      extrato_entregas: [delivered('msc', 1)],
      msc_orcamentaria: uploadedMatrix(BETIM, 1),
    });
    expect(year.totals).toEqual({ ...betimTotals, throughMonth: 1, missingMonths: [] });
    expect(year.remarks).toEqual([]);
    expect(year.byCategory).toEqual({
      taxes: 3401245394,
      contributions: 1123082323,
      property_income: 553783682,
      services: 17585012,
      federal_transfers: 3781500993,
      state_transfers: 8390116249,
      fundeb: 4063465253,
      other_current: 673683551,
      asset_sales: 2200000,
      personnel: 11022940695,
      debt_interest: 92517461,
      running_costs: 7311529550,
      investments: 243985032,
      debt_repayment: 84052454,
    });
  });

  test("Betim's gross movements net to the same month", async () => {
    const year = await read('3106705', 2025, {
      extrato_entregas: [delivered('msc', 2)],
      msc_orcamentaria: uploadedMatrix(BETIM, 2),
    });
    expect(year.totals).toEqual({ ...betimTotals, throughMonth: 2, missingMonths: [1] });
  });

  test("Goiânia's wire rows are signed, without internal payments", async () => {
    const scope = await scopeOf('5208707', 2025, { msc_orcamentaria: items(GOIANIA) });
    const { revenue, expense } = await readMatrix(scope, 12, 'period_change');
    expect([totalOf(revenue), totalOf(expense)]).toEqual([18608382205, -1512969]);
  });

  test('a page with fewer rows than its count is refused', async () => {
    const client = await clientServing({ '': () => jsonReply(recordedJson(`siconfi/${GOIANIA}`)) });
    const reading = readMatrix({ client, entityId: '5208707', year: 2025 }, 12, 'period_change');
    await expect(reading).rejects.toThrow('incomplete page');
  });

  test("Nova Lima's lone bimester and its indicators", async () => {
    const year = await read('3144805', 2026, {
      extrato_entregas: [delivered('rreo', 4), delivered('rgf', 2)],
      rreo: ['01', '14'].flatMap(annex => items(`rreo_anexo${annex}_3144805_2026_b4.json`)),
      rgf: items('rgf_limits_3144805_2026_q2.json'),
    });
    expect(year.totals).toMatchObject({
      revenueCents: 24996444130,
      expenseCents: 33009345403,
      missingMonths: [1, 2, 3, 4, 5, 6],
    });
    expect(year.indicators).toEqual({
      net_current_revenue: 156898715371,
      health_minimum: 22.04,
      education_minimum: 26.42,
      fundeb_pay: 95.25,
      personnel: 31.91,
      net_debt: -18.09,
    });
  });

  test("Nova Lima's year to date is its official deficit, all of it classified", async () => {
    const year = await read('3144805', 2026, {
      extrato_entregas: [delivered('rreo', 1)],
      rreo: items('rreo_anexo01_3144805_2026_b4.json').map(row => ({ ...row, periodo: 1 })),
    });
    expect(year.totals).toMatchObject({
      revenueCents: 102610335986,
      expenseCents: 115062554075,
      resultCents: -12452218089,
    });
    expect(year.byCategory.other_transfers).toBe(52835607 + 24435993);
    expect(year.byCategory).not.toHaveProperty('unclassified');
  });

  test('two consecutive bimesters leave internal revenue out', async () => {
    const year = await read('14', 2026, {
      extrato_entregas: [delivered('rreo', 1), delivered('rreo', 2)],
      rreo: [1, 2].flatMap(n => savedReport(`rreo_anexo01_03_state14_2026_b${n}.csv`)),
    });
    expect(year.periods.map(each => each.revenueCents)).toEqual([173295049770, 155549325020]);
    expect(year.totals.revenueCents).toBe(328844374790);
    expect(year.byCategory).not.toHaveProperty('unclassified');
  });

  test.each([
    [2019, 19.93, 27.85, 46.55, 22.74],
    [2020, 23.28, 27.06, 46.99, 29.86],
    [2021, 23.38, 26.43, 44.08, 21.74],
    [2022, 21.1, 26.58, 42.28, 18.41],
  ])('Recife in %i', async (year, health_minimum, education_minimum, personnel, net_debt) => {
    const saved = name => savedReport(`${name}_2611606_2019_2023.csv`);
    const { indicators } = await read('2611606', year, {
      extrato_entregas: [5, 6]
        .map(period => delivered('rreo', period))
        .concat([1, 2, 3].map(period => delivered('rgf', period))),
      rreo: saved('rreo_anexo14'),
      rgf: [...saved('rgf_anexo01'), ...saved('rgf_anexo02')],
    });
    expect(indicators).toMatchObject({ health_minimum, education_minimum, personnel, net_debt });
    expect(indicators.fundeb_pay).toBeGreaterThan(60);
  });

  test("João Pessoa's deliveries count once each, at their latest date", async () => {
    const extrato_entregas = items('extrato_entregas_2507507_2025.json');
    const deliveries = await readDeliveries(await scopeOf('2507507', 2025, { extrato_entregas }));
    const of = report => deliveries.filter(each => each.report === report);
    expect([of('msc').length, of('rreo').length, of('rgf').length]).toEqual([12, 6, 3]);
    const closing = of('rgf').find(each => each.period === 3);
    expect(closing.sentAt).toBe(Date.parse('2026-05-05T16:56:59Z'));
  });
});

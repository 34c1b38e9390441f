import { summarizeFiscalYear } from '@monitor-fiscal/domain/fiscal';
import { describe, expect, test } from 'vitest';
import { budgetRows, delivered, fakeSiconfi, matrixRows } from '../../../testing/siconfi';
import { clientServing } from '../../../testing/sourceClient';
import { siconfi } from '.';

const NOW = '2026-12-20T12:00:00Z';

/** Each call is one more run, which remembers the last. */
async function runsOn(tables, townId = '3100104') {
  const { routes, requests } = fakeSiconfi(tables);
  const client = await clientServing(routes);
  let last;
  return async (now = NOW) => {
    requests.length = 0;
    const context = { client, year: 2026, now: new Date(now) };
    const { records, memo } = await siconfi.read({ town: { id: townId }, last }, context);
    last = { memo: JSON.parse(JSON.stringify(memo)) };
    const all = key => records.flatMap(each => each[key] ?? []);
    const summary = summarizeFiscalYear(all('movement'));
    const reais = cents => cents && cents / 100;
    return {
      ...summary,
      reais: summary.periods.map(each => [reais(each.revenueCents), reais(each.expenseCents)]),
      remarks: all('remark'),
      indicators: all('indicator'),
      requests,
    };
  };
}
const readOnce = async tables => (await runsOn(tables))();

/** Year-to-date revenue and expense, by month. */
const books = (positions, ...moreRows) => ({
  extrato_entregas: Object.keys(positions).map(month => delivered('msc', Number(month))),
  msc_orcamentaria: Object.entries(positions)
    .flatMap(([month, [revenue, expense]]) => matrixRows(Number(month), revenue, expense))
    .concat(...moreRows),
});
const withReports = (tables, ...bimesters) => ({
  ...tables,
  extrato_entregas: tables.extrato_entregas.concat(bimesters.map(([n]) => delivered('rreo', n))),
  rreo: bimesters.flatMap(each => budgetRows(...each)),
});
const OWN = { tipo_valor: 'period_change' };

describe('months', () => {
  test('are differences of year-to-date balances, and may be negative', async () => {
    const { reais } = await readOnce(books({ 1: [100, 80], 2: [250, 70] }));
    expect(reais.flat()).toEqual([100, 80, 150, -10]);
  });

  test('a missing one is a gap, and the next is not doubled', async () => {
    const year = await readOnce(
      books({ 1: [100, 80], 3: [330, 260] }, matrixRows(3, 120, 95, OWN)),
    );
    expect(year.reais.flat()).toEqual([100, 80, null, null, 120, 95]);
    expect(year.totals).toMatchObject({ resultCents: 45_00, missingMonths: [2] });
  });

  test('the one after a gap is unknown too when its own movement is not served', async () => {
    const year = await readOnce(books({ 1: [100, 80], 3: [330, 260], 4: [400, 300] }));
    expect(year.totals).toMatchObject({ revenueCents: 170_00, missingMonths: [2, 3] });
  });

  test('one with a single side stays out of the result', async () => {
    const year = await readOnce(books({ 1: [100, 80], 2: [250, null] }));
    expect(year.reais[1]).toEqual([150, null]);
    expect(year.totals).toMatchObject({ throughMonth: 1, resultCents: 20_00 });
  });

  test('repeated and unclassified rows count, and the closing matrix does not', async () => {
    const loose = matrixRows(1, 5, 3, { natureza_receita: null, natureza_despesa: null });
    const closing = matrixRows(1, 999, 999, { tipo_matriz: 'MSCE' });
    const year = await readOnce(books({ 1: [100, 80] }, loose, loose, closing));
    expect(year.reais).toEqual([[110, 86]]);
    expect(year.categories.filter(row => row.category === 'unclassified')).toHaveLength(2);
  });

  test.each([
    [{ cod_ibge: 3100203 }, 'cod_ibge'],
    [{ exercicio: 2025 }, 'exercicio'],
    [{ valor: '1,00' }, 'valor'],
    [{ natureza_conta: undefined }, 'natureza_conta'],
  ])('a row with %o fails the reading', async (fault, field) => {
    const tables = books({ 1: [100, 80] }, matrixRows(1, 1, 1, fault));
    await expect(readOnce(tables)).rejects.toThrow(field);
  });
});

describe('the bimonthly report', () => {
  const twoMonths = () => books({ 1: [100, 80], 2: [250, 170] });

  test('a mismatch is a remark, and the months stand', async () => {
    const year = await readOnce(withReports(twoMonths(), [1, 250, 190]));
    expect(year.totals.expenseCents).toBe(170_00);
    expect(year.remarks).toEqual([
      { type: 'mismatch', kind: 'expense', month: 2, monthlyCents: 170_00, reportCents: 190_00 },
    ]);
  });

  test('more paid than liquidated is a remark', async () => {
    const debit = matrixRows(1, null, 30, { conta_contabil: '622130300', natureza_conta: 'D' });
    const { remarks } = await readOnce(books({ 1: [100, 80] }, debit));
    expect(remarks).toEqual([{ type: 'stages_out_of_order', month: 1 }]);
  });

  test.each([
    ['absent', books({})],
    ['one-sided', books({ 1: [100, null] })],
    ['long behind', books({ 1: [100, 80] })],
  ])('stands in, unsplit, when the monthly books are %s', async (_, tables) => {
    const year = await readOnce(withReports(tables, [1, 250, 170], [2, 450, 400]));
    expect(year.periods.map(each => [each.month, each.monthsCovered]).flat()).toEqual([2, 2, 4, 2]);
    expect(year.reais.flat()).toEqual([250, 170, 200, 230]);
  });

  test('a simplified filer is found even when the list does not say so', async () => {
    const simplified = { demonstrativo: 'RREO Simplificado' };
    const year = await readOnce(withReports(books({}), [1, 250, 170, simplified]));
    expect(year.reais).toEqual([[250, 170]]);
  });
});

describe('indicators', () => {
  const applied = (periodo, cod_conta, valor) => {
    return {
      anexo: 'RREO-Anexo 14',
      periodo,
      cod_conta,
      coluna: '% Aplicado Até o Bimestre',
      valor,
    };
  };

  test('fractions become percentages, zero is unknown, and the newest summary counts', async () => {
    const { indicators } = await readOnce({
      extrato_entregas: [3, 4].map(period => delivered('rreo', period)),
      rreo: [
        applied(3, 'AplicacaoTotalDasDespesasComAcoesEServicosPublicosDeSaude', 0),
        applied(3, 'MinimoAnualDasReceitasDeImpostosNaManutencao', 0.28),
        applied(3, 'MinimoAnualDoFUNDEBNaRemuneracao', 1.02),
      ],
    });
    expect(indicators).toMatchObject([
      { code: 'education_minimum', value: 28, throughMonth: 6 },
      { code: 'fundeb_pay', value: 102 },
    ]);
  });

  test("Brasília has the Federal District's books, and none of its limits that are not a town's", async () => {
    const run = await runsOn(
      {
        ...books({ 1: [100, 80] }),
        extrato_entregas: ['msc', 'rreo', 'rgf'].map(report => delivered(report, 1)),
        rreo: [
          applied(1, 'AplicacaoTotalDasDespesasComAcoesEServicosPublicosDeSaude', 13),
          applied(1, 'MinimoAnualDasReceitasDeImpostosNaManutencao', 26),
        ],
      },
      '5300108',
    );
    const { reais, indicators, requests } = await run();
    expect(reais[0]).toEqual([100, 80]);
    expect(indicators).toMatchObject([{ code: 'education_minimum', value: 26 }]);
    expect(requests.filter(each => each.id_ente !== '53' || each.route === 'rgf')).toEqual([]);
  });

  test('a half-yearly RGF, while only the council has sent the next', async () => {
    const report = { periodicidade: 'S', demonstrativo: 'RGF Simplificado', periodo: 1 };
    const entregavel = 'Relatório de Gestão Fiscal Simplificado';
    const cell = { anexo: 'RGF-Anexo 02', cod_conta: 'PercentualDaDCLSobreARCL', co_poder: 'E' };
    const { indicators } = await readOnce({
      extrato_entregas: [1, 2].map(n => delivered('rgf', n, { entregavel, periodicidade: 'S' })),
      rgf: [{ ...report, ...cell, coluna: 'Até o 1º Semestre', valor: 0.5 }],
    });
    expect(indicators).toMatchObject([{ code: 'net_debt', value: 0.5, throughMonth: 6 }]);
  });
});

describe('later runs', () => {
  const threeMonths = () => books({ 1: [100, 80], 2: [250, 170], 3: [330, 260] });

  test('read only the month sent again, until it settles, and correct the next', async () => {
    const tables = threeMonths();
    const run = await runsOn(tables);
    await run();
    expect((await run()).requests).toHaveLength(1);

    tables.extrato_entregas[1].data_status = NOW;
    const resent = await run();
    expect(resent.requests.slice(1)).toMatchObject([{ me_referencia: '2' }]);

    tables.msc_orcamentaria[2].valor = 240;
    expect((await run('2026-12-23T12:00:00Z')).reais.map(([revenue]) => revenue)).toEqual([
      100, 140, 90,
    ]);
    expect((await run('2026-12-24T12:00:00Z')).requests).toHaveLength(1);
  });

  test('fail when a listed month is suddenly empty', async () => {
    const tables = threeMonths();
    const run = await runsOn(tables);
    await run();
    tables.extrato_entregas[2].data_status = NOW;
    tables.msc_orcamentaria.length = 4;
    await expect(run()).rejects.toThrow('MSC 3/12');
  });

  test('drop a month only when both the list and the figures have lost it', async () => {
    const tables = threeMonths();
    const run = await runsOn(tables);
    await run();
    tables.extrato_entregas.pop();
    expect((await run()).totals.throughMonth).toBe(3);
    tables.msc_orcamentaria.length = 4;
    expect((await run()).totals.throughMonth).toBe(2);
  });
});

test('renamed deliveries are a failure, not an empty year', async () => {
  const extrato_entregas = [delivered('msc', 1, { entregavel: 'Matriz mensal' })];
  await expect(readOnce({ extrato_entregas })).rejects.toThrow('entregavel');
});

test('every request asks for a pause of a second', async () => {
  const real = await clientServing(fakeSiconfi(books({ 1: [1, 1] })).routes);
  const pauses = [];
  const client = {
    json: (request, schema) => pauses.push(request.pauseMs) && real.json(request, schema),
  };
  await siconfi.read({ town: { id: '3100104' } }, { client, year: 2026, now: new Date(NOW) });
  expect(pauses).toEqual([1000, 1000]);
});

import { parse } from 'csv-parse/sync';
import { jsonReply } from '../src/demo/mirror';
import { recording } from './recordings';

const LONG_AGO = '2020-01-01T00:00:00Z';
const REPORTS = {
  msc: { entregavel: 'MSC Agregada', periodicidade: 'M' },
  rreo: { entregavel: 'Relatório Resumido de Execução Orçamentária', periodicidade: 'B' },
  rgf: { entregavel: 'Relatório de Gestão Fiscal', periodicidade: 'Q' },
};

export const delivered = (report, periodo, extra = {}) => ({
  ...REPORTS[report],
  periodo,
  tipo_relatorio: null,
  data_status: LONG_AGO,
  ...extra,
});

const COLUMN_OF_PARAMETER = {
  an_exercicio: 'exercicio',
  me_referencia: 'mes_referencia',
  co_tipo_matriz: 'tipo_matriz',
  id_tv: 'tipo_valor',
  nr_periodo: 'periodo',
  no_anexo: 'anexo',
  co_tipo_demonstrativo: 'demonstrativo',
  in_periodicidade: 'periodicidade',
};

/**
 * A Siconfi that filters and pages `tables`, which a test may change between runs.
 * Rows that name no town or year get the ones asked for.
 */
export function fakeSiconfi(tables, pageSize = 5000) {
  const requests = [];
  function answer({ route, query }) {
    requests.push({ route, ...Object.fromEntries(query) });
    const scope = {
      cod_ibge: Number(query.get('id_ente')),
      exercicio: Number(query.get('an_referencia') ?? query.get('an_exercicio')),
    };
    const rows = (tables[route] ?? []).filter(row =>
      Object.entries(COLUMN_OF_PARAMETER).every(
        ([name, column]) =>
          !query.has(name) || !(column in row) || String(row[column]) === query.get(name),
      ),
    );
    const offset = Number(query.get('offset'));
    const items = rows.slice(offset, offset + pageSize).map(row => ({ ...scope, ...row }));
    const links = [{ rel: 'next', href: 'https://internal.invalid/next' }];
    const hasMore = offset + pageSize < rows.length;
    return jsonReply({ items, hasMore, offset, count: items.length, links });
  }
  return { requests, routes: { 'apidatalake.tesouro.gov.br/ords/cdwhprd/siconfi/tt/': answer } };
}

/** One month's matrix with a single revenue row and a single expense row, in reais. */
export function matrixRows(month, revenue, expense, extra = {}) {
  const shared = {
    tipo_matriz: 'MSCC',
    tipo_valor: 'ending_balance',
    mes_referencia: month,
    natureza_conta: 'C',
    natureza_receita: null,
    natureza_despesa: null,
  };
  return [
    { ...shared, conta_contabil: '621200000', natureza_receita: '11125001', valor: revenue },
    { ...shared, conta_contabil: '622130400', natureza_despesa: '31901101', valor: expense },
  ]
    .filter(row => row.valor !== null)
    .map(row => ({ ...row, ...extra }));
}

/** One bimester's year-to-date totals, in reais. */
export const budgetRows = (periodo, revenue, expense, extra = {}) =>
  [
    ['ReceitasExcetoIntraOrcamentarias', 'Até o Bimestre (c)', revenue],
    ['DespesasExcetoIntraOrcamentarias', 'DESPESAS LIQUIDADAS ATÉ O BIMESTRE (h)', expense],
  ].map(([cod_conta, coluna, valor]) => {
    return { anexo: 'RREO-Anexo 01', periodo, cod_conta, coluna, valor, ...extra };
  });

/** A report that was saved as CSV, back in the API's form. */
export const savedReport = name =>
  parse(recording(`siconfi/${name}`), { delimiter: ';', columns: true, bom: true }).map(row => ({
    ...row,
    exercicio: Number(row.exercicio),
    periodo: Number(row.periodo),
    cod_ibge: Number(row.cod_ibge),
    valor: Number(row.valor.replace(',', '.')),
  }));

/** A matrix in the form a town uploads, as the API would serve it for `month`. */
export const uploadedMatrix = (name, month) =>
  parse(recording(`siconfi/${name}`), { delimiter: ';', from_line: 3 }).map(fields => {
    const tagged = tag => (fields.includes(tag) ? fields[fields.indexOf(tag) - 1] : null);
    return {
      tipo_matriz: 'MSCC',
      mes_referencia: month,
      conta_contabil: fields[0],
      natureza_receita: tagged('NR'),
      natureza_despesa: tagged('ND'),
      valor: Number(fields[13]),
      tipo_valor: fields[14],
      natureza_conta: fields[15],
    };
  });

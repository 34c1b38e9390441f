import { formatBrl, sumCents } from '@monitor-fiscal/domain';
import * as z from 'zod';
import { SourceFailure } from '../failure';
import { dayField, reaisField } from '../fields';
import { nameField, optionalTextField, orderNumberField } from '../payments';
import type { ReadContext, Town } from '../source';
import { askFns, detailQuery, pageOfRows } from './api';

const rowSchema = z.object({
  id: z.object({
    indicadorFundoAFundo: z.string(),
    processo: optionalTextField,
    processoFormatado: optionalTextField,
    programaFundo: z.object({ id: z.int(), descricao: nameField }),
    processoEntidadePrograma: z
      .object({ projeto: z.object({ numeroSubprojeto: optionalTextField }).nullish() })
      .nullish(),
  }),
  valorTotal: reaisField,
  valorDescontoTotal: reaisField,
  valorLiquido: reaisField,
  dataCriacaoSiafi: dayField,
  anoPagamento: z.string(),
  tipoDocumentoPagamento: optionalTextField,
  numeroDocumentoSiafi: optionalTextField.pipe(orderNumberField.nullable()),
  competencia: optionalTextField,
  codigoBloco: z.int32().nullish(),
  nomeBloco: optionalTextField,
  /** Despite its name, the group. */
  nomeComponente: optionalTextField,
  motivoRejeicao: optionalTextField,
  codigoBanco: optionalTextField,
  codigoAgencia: optionalTextField,
  contaCorrente: optionalTextField,
  nuPortaria: optionalTextField,
  uf: optionalTextField,
  /** Sums of the whole query, repeated on every row. */
  valorTotalGeral: reaisField,
  valorDescontoTotalGeral: reaisField,
  valorLiquidoGeral: reaisField,
});
export type PaymentRow = z.output<typeof rowSchema>;

const rowsSchema = pageOfRows(rowSchema);
const actionsSchema = pageOfRows(z.object({ id: z.int() }));
type RowsPage = z.output<typeof rowsSchema>;

/** The service may answer 400 unless the filters we do not use are present and blank. */
const BLANK_FILTERS = Object.fromEntries(
  [
    ...['mes', 'blocos', 'grupo', 'componentes', 'acoes', 'repasse', 'dataInicialOb'],
    ...['dataFinalOb', 'nuAcaoJudicial', 'processo', 'portaria'],
  ].map(name => [name, '']),
);

const MONTHS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));
const CHECKED_SUMS = ['valorLiquido', 'valorTotal', 'valorDescontoTotal'] as const;

/** Unique within a fund. Amounts and the rejection stay out, since they can change later. */
export const naturalKeyOf = (row: PaymentRow): string[] =>
  [
    row.anoPagamento,
    row.tipoDocumentoPagamento,
    row.numeroDocumentoSiafi,
    row.id.processo,
    row.id.programaFundo.id,
    row.competencia,
  ].map(part => String(part ?? ''));

function checkComplete(rows: PaymentRow[], { total, dados: [first] }: RowsPage): void {
  const distinct = new Set(rows.map(row => JSON.stringify(naturalKeyOf(row)))).size;
  if (distinct !== total || rows.length !== total) {
    const sent = `${rows.length} payments (${distinct} distinct)`;
    throw new SourceFailure('inconsistent', `The FNS sent ${sent}, but its own total is ${total}`);
  }
  for (const field of CHECKED_SUMS) {
    const sum = sumCents(rows, row => row[field]);
    const stated = first?.[`${field}Geral`] ?? 0;
    if (sum !== stated) {
      const figures = `${formatBrl(sum)}, but its own total is ${formatBrl(stated)}`;
      throw new SourceFailure('inconsistent', `The FNS's ${field} rows add up to ${figures}`);
    }
  }
}

/**
 * Every row of one fund's year. A second page would repeat some rows and lose others, so a query
 * too large for one page is narrowed: by month, and then by action.
 */
export async function readPaymentRows(town: Town, fundCnpj: string, context: ReadContext) {
  const query = { ...BLANK_FILTERS, ...detailQuery(town, context.year), cpfCnpjUg: fundCnpj };
  type Filter = { mes?: string; acoes?: string };

  async function narrow(filter: Filter): Promise<Filter[]> {
    if (!filter.mes) {
      return MONTHS.map(mes => ({ mes }));
    }
    const route = 'consulta-detalhada/detalhe-acao';
    const actions = await askFns(context, route, { ...query, ...filter }, actionsSchema);
    // Id 0 is filler for a group that got no money.
    const ids = new Set(actions.dados.map(action => action.id).filter(id => id !== 0));
    return [...ids].map(id => ({ ...filter, acoes: String(id) }));
  }

  async function read(filter: Filter): Promise<PaymentRow[]> {
    const route = 'consulta-detalhada/detalhe-pagamento';
    const page = await askFns(context, route, { ...query, ...filter }, rowsSchema);
    let rows = page.dados;
    if (page.totalPaginas > 1 && !filter.acoes) {
      rows = [];
      for (const narrower of await narrow(filter)) {
        rows.push(...(await read(narrower)));
      }
    }
    checkComplete(rows, page);
    return rows;
  }

  return read({});
}

import {
  type Cents,
  formatBrazilianDay,
  formatReais,
  type Municipality,
} from '@monitor-fiscal/domain';
import {
  accountText,
  formatCnpj,
  FUND_NAMES,
  instalmentText,
  programName,
  SCOPE_NAMES,
  tenDaysText,
  townText,
  TRANSFER_SOURCE_NAMES,
  type FullTransfer,
} from '@monitor-fiscal/domain/transfers';
import { stringify } from 'csv-stringify/sync';

/** A number is cents. Codes get a word or punctuation, or Excel would round them or drop zeros. */
type Cell = string | number | null;

const COLUMNS: Record<string, (transfer: FullTransfer) => Cell> = {
  Data: ({ date }) => formatBrazilianDay(date),
  Área: ({ fund }) => FUND_NAMES[fund].pt,
  Programa: transfer => programName(transfer, 'pt'),
  'Valor líquido (R$)': ({ amountCents }) => amountCents,
  'Valor bruto (R$)': ({ grossCents }) => grossCents,
  'Desconto (R$)': ({ discountCents }) => discountCents,
  'Parcela ou período': ({ instalment, date, period }) =>
    period ? tenDaysText(date, period, 'pt') : instalment && instalmentText(instalment, 'pt'),
  'Ordem bancária': ({ bankOrder }) => bankOrder,
  Favorecido: ({ payeeName }) => payeeName,
  CNPJ: ({ payeeCnpj }) => payeeCnpj && formatCnpj(payeeCnpj),
  Conta: transfer => accountText(transfer, 'pt'),
  Portaria: ({ ordinance }) => ordinance,
  Processo: ({ caseNumber }) => caseNumber,
  Proposta: ({ proposalNumber }) => proposalNumber && `nº ${proposalNumber}`,
  'Nome oficial do programa': ({ program }) => program,
  Detalhe: ({ subProgram }) => subProgram,
  Tipo: ({ scope, adjustment }) => SCOPE_NAMES[scope].pt + (adjustment ? ' (acerto)' : ''),
  Fonte: ({ sourceId }) => TRANSFER_SOURCE_NAMES[sourceId].pt,
};

function amountCell(cents: Cents) {
  const value = formatReais(cents).replaceAll('.', '');
  // A negative amount begins like a formula, but has to stay a number. Options on a cell are slow.
  return cents < 0 ? { value, escape_formulas: false } : value;
}

/** As Brazilian Excel reads it: a byte order mark, semicolons and decimal commas. */
export function writeSpreadsheet(town: Municipality, transfers: FullTransfer[]): string {
  const cellsOf = Object.values(COLUMNS);
  const townCell = townText(town, 'pt');
  const rows = transfers.map(transfer => [...cellsOf.map(cellOf => cellOf(transfer)), townCell]);
  return stringify([[...Object.keys(COLUMNS), 'Município'], ...rows], {
    bom: true,
    delimiter: ';',
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
    escape_formulas: true,
    cast: { number: amountCell },
  });
}

import { formatBrl, sumCents, yearOf } from '@monitor-fiscal/domain';
import type { Payee, TransferRecord, WithheldRecord } from '@monitor-fiscal/domain/payments';
import { parseInstalment } from '@monitor-fiscal/domain/transfers';
import { SourceFailure } from '../failure';
import { dayField } from '../fields';
import {
  bankOrderOf,
  mustHavePayments,
  NO_DETAILS,
  refuseEmptyClosedYear,
  type TransferReading,
} from '../payments';
import type { ReadContext, Town } from '../source';
import { stableId } from '../stableId';
import { askFns } from './api';
import { findMunicipalFunds } from './funds';
import { readOfficialTotal } from './officialTotal';
import { naturalKeyOf, type PaymentRow, readPaymentRows } from './rows';

interface FnsReading extends TransferReading {
  withheld: WithheldRecord[];
}

const BANK_NAMES = new Map([
  ['001', 'BANCO DO BRASIL'],
  ['104', 'CAIXA ECONÔMICA FEDERAL'],
]);

/** In this order: a row paid to someone else may be cancelled, and a cancelled one keeps its value. */
function kindOf(row: PaymentRow) {
  if (row.id.indicadorFundoAFundo !== 'S') {
    return 'not to the fund';
  }
  if (row.motivoRejeicao) {
    return 'cancelled';
  }
  return row.numeroDocumentoSiafi === null && row.valorLiquido === 0 ? 'withheld' : 'paid';
}

const identityOf = (row: PaymentRow, town: Town, fund: Payee) => ({
  id: stableId('fns', town.id, fund.cnpj, ...naturalKeyOf(row)),
  programId: String(row.id.programaFundo.id),
  program: row.id.programaFundo.descricao,
  ...parseInstalment(row.competencia),
});

function toTransfer(row: PaymentRow, town: Town, fund: Payee): TransferRecord {
  const number = row.numeroDocumentoSiafi;
  const order = number === null ? undefined : bankOrderOf(yearOf(row.dataCriacaoSiafi), number);
  return {
    ...NO_DETAILS,
    ...identityOf(row, town, fund),
    ...order,
    sourceId: 'fns',
    fund: 'health',
    scope: 'federal',
    sourceRef: order?.bankOrder ?? `fns:${naturalKeyOf(row).join(':')}`,
    date: row.dataCriacaoSiafi,
    amountCents: row.valorLiquido,
    grossCents: row.valorTotal,
    discountCents: row.valorDescontoTotal,
    blockId: row.codigoBloco ?? null,
    blockName: row.nomeBloco,
    groupName: row.nomeComponente,
    payeeCnpj: fund.cnpj,
    payeeName: fund.name,
    bank: BANK_NAMES.get(row.codigoBanco ?? '') ?? row.codigoBanco,
    branch: row.codigoAgencia,
    account: row.contaCorrente,
    ordinance: row.nuPortaria?.replace(/^0+/, '') || null,
    caseNumber: row.id.processoFormatado ?? row.id.processo,
    proposalNumber: row.id.processoEntidadePrograma?.projeto?.numeroSubprojeto ?? null,
    withdrawn: kindOf(row) === 'cancelled',
  };
}

function checkAskedFor(row: PaymentRow, town: Town, year: number): void {
  if (Number(row.anoPagamento) !== year || yearOf(row.dataCriacaoSiafi) !== year) {
    throw new SourceFailure('inconsistent', `The FNS sent a payment from outside ${year}`);
  }
  if (row.uf !== null && row.uf !== town.state) {
    throw new SourceFailure('inconsistent', 'The FNS sent a payment made in another state');
  }
}

/** What the National Health Fund paid to the town's health funds in one year. */
export async function readFns(town: Town, context: ReadContext): Promise<FnsReading> {
  // Asked first, so that it never claims a day that the rows do not cover.
  const lastPaymentRoute = 'repasse-dia/recuperar-data-ultimo-pagamento';
  const dataUpTo = await askFns(context, lastPaymentRoute, {}, dayField);
  const funds = await findMunicipalFunds(town, context);
  if (funds.length === 0) {
    refuseEmptyClosedYear('The FNS lists no municipal health fund', town, context);
  }

  const transfers: TransferRecord[] = [];
  const withheld: WithheldRecord[] = [];
  for (const fund of funds) {
    for (const row of await readPaymentRows(town, fund.cnpj, context)) {
      const kind = kindOf(row);
      if (kind === 'withheld') {
        withheld.push({ ...identityOf(row, town, fund), amountCents: row.valorDescontoTotal });
      } else if (kind !== 'not to the fund') {
        checkAskedFor(row, town, context.year);
        transfers.push(toTransfer(row, town, fund));
      }
    }
  }

  const official = await readOfficialTotal(town, context);
  const paid = sumCents(transfers, each => (each.withdrawn ? 0 : each.amountCents));
  if (paid !== official.netCents) {
    const figures = `${formatBrl(paid)}, but its consolidated total is ${formatBrl(official.netCents)}`;
    throw new SourceFailure('inconsistent', `The FNS's payments add up to ${figures}`);
  }
  if (transfers.length + withheld.length === 0 && mustHavePayments(town, context)) {
    // The fund is listed and the totals agree, so the source works; the zero is still not believed.
    const warnings = ['The FNS lists no payment for the whole year, which stays unknown'];
    return { transfers, withheld, dataUpTo, warnings, unknown: true };
  }
  for (const transfer of transfers) {
    transfer.groupId = official.groupIdOf(transfer.blockId, transfer.groupName);
  }
  return { transfers, withheld, dataUpTo };
}

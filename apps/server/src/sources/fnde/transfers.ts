import { foldText, monthNumberOf, yearOf } from '@monitor-fiscal/domain';
import type { Payee, TransferRecord } from '@monitor-fiscal/domain/payments';
import { SourceFailure } from '../failure';
import { bankOrderOf, NO_DETAILS } from '../payments';
import { stableId } from '../stableId';
import type { Block, BlockRow } from './blocks';

/** Titles that do not spell the name by which the program is known. */
const PROGRAM_ALIASES = new Map([
  ['alimentacao-escolar', 'pnae'],
  ['quota', 'salario-educacao'],
  ['transferencia-a-estado-e-municipios-pba', 'brasil-alfabetizado'],
]);

function programIdOf(title: string): string {
  const [family = ''] = foldText(title).split(' - ');
  const slug = family.match(/[a-z0-9]+/g)?.join('-') ?? 'unnamed';
  return `fnde:${PROGRAM_ALIASES.get(slug) ?? slug}`;
}

function instalmentOf(row: BlockRow, programId: string) {
  const date = row['Data Pgto'];
  const stated = /^\d{1,3}$/.test(row.Parcela ?? '') ? Number(row.Parcela) : 0;
  const number = stated || (programId === 'fnde:salario-educacao' ? monthNumberOf(date) : null);
  return {
    instalment: row.Parcela,
    instalmentYear: number === null ? null : yearOf(date),
    instalmentNumber: number,
  };
}

interface Owner {
  townId: string;
  year: number;
  payee: Payee;
  scope: TransferRecord['scope'];
}

export function toTransfers(blocks: Block[], { townId, year, payee, scope }: Owner) {
  const timesSeen = new Map<string, number>();

  function toTransfer(row: BlockRow, title: string): TransferRecord {
    const date = row['Data Pgto'];
    if (yearOf(date) !== year) {
      throw new SourceFailure('inconsistent', `The FNDE sent a payment from outside ${year}`);
    }
    // One order pays many schools, so the payee is in the key. A repeat is a payment of its own.
    const key = `fnde:${payee.cnpj}:${date}:${row.OB}`;
    const ordinal = (timesSeen.get(key) ?? 0) + 1;
    timesSeen.set(key, ordinal);
    const sourceRef = ordinal === 1 ? key : `${key}:${ordinal}`;
    const programId = programIdOf(title);
    return {
      ...NO_DETAILS,
      ...instalmentOf(row, programId),
      ...bankOrderOf(year, row.OB),
      id: stableId('fnde', townId, sourceRef),
      sourceId: 'fnde',
      fund: 'education',
      scope,
      sourceRef,
      date,
      amountCents: row.Valor,
      programId,
      program: title,
      subProgram: row.Programa,
      payeeCnpj: payee.cnpj,
      payeeName: payee.name,
      bank: row.Banco,
      branch: row.Agência,
      account: row['C/C'],
    };
  }

  return (
    blocks
      // Fundeb is read from the Treasury, and would count twice.
      .filter(({ title }) => !/\bfundeb\b/.test(programIdOf(title)))
      .flatMap(({ title, rows }) => rows.map(row => toTransfer(row, title)))
  );
}

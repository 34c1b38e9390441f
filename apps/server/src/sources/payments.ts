import { yearOf } from '@monitor-fiscal/domain';
import { parseCnpj, type TransferRecord } from '@monitor-fiscal/domain/payments';
import * as z from 'zod';
import { SourceFailure } from './failure';
import { parsedText } from './fields';
import type { ReadContext, Reading, Town } from './source';

/** One town's year at a source of transfers. */
export interface TransferReading extends Omit<Reading<unknown>, 'records'> {
  transfers: TransferRecord[];
  /** How many the source holds, when part of it was not asked for this time. */
  recordCount?: number;
  /** Money to schools is missing from what is held. The town's own is always whole. */
  partial?: boolean;
}

/** Spread first: each source then fills in what it tells. */
export const NO_DETAILS = {
  grossCents: null,
  discountCents: null,
  subProgram: null,
  blockId: null,
  blockName: null,
  groupId: null,
  groupName: null,
  instalment: null,
  instalmentYear: null,
  instalmentNumber: null,
  instalmentCount: null,
  bankOrder: null,
  bankOrderNumber: null,
  payeeCnpj: null,
  payeeName: null,
  bank: null,
  branch: null,
  account: null,
  ordinance: null,
  caseNumber: null,
  proposalNumber: null,
  period: null,
  parts: null,
  adjustment: false,
  provisional: false,
  withdrawn: false,
} satisfies Partial<TransferRecord>;

/** Single spaces, and nothing that the database cannot store. */
export const tidyText = (text: string): string => text.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim();

export const nameField = z.string().transform(tidyText).pipe(z.string().min(1).max(500));
/** Blank, null and absent all become null. */
export const optionalTextField = z
  .string()
  .max(500)
  .nullish()
  .transform(text => tidyText(text ?? '') || null);
export const cnpjField = parsedText(parseCnpj, 'a CNPJ');
export const orderNumberField = z.string().regex(/^\d{1,9}$/, 'expected an order number');

/** Order numbers restart each year, so people write the year before them: `2025OB000434`. */
export const bankOrderOf = (year: number, number: string) => ({
  bankOrder: `${year}OB${number.padStart(6, '0')}`,
  bankOrderNumber: Number(number),
});

/** The one town founded within the years we read: Boa Esperança do Norte. */
const FIRST_YEAR_OF_TOWN: Record<string, number> = { '5101837': 2025 };

/** Every town is paid every year, so a closed year of nothing must never be shown as zero. */
export const mustHavePayments = (town: Town, { year, today }: ReadContext): boolean =>
  year < yearOf(today) && year >= (FIRST_YEAR_OF_TOWN[town.id] ?? 0);

/** Call on an empty reply, which is how these sources answer a query they did not understand. */
export function refuseEmptyClosedYear(what: string, town: Town, context: ReadContext) {
  if (mustHavePayments(town, context)) {
    throw new SourceFailure('inconsistent', `${what} for the whole of ${context.year}`);
  }
}

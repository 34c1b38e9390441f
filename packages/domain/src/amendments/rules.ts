import { type Cents, type Day, type SourceId, yearOf } from '../core';
import type { AmendmentType } from './schemas';

/** Paid over committed, to one decimal. It may pass 100, and is null with nothing committed. */
export function executionPct(amounts: { committedCents: Cents; paidCents: Cents }): number | null {
  const { committedCents, paidCents } = amounts;
  return committedCents > 0 ? Math.round((paidCents * 1000) / committedCents) / 10 || 0 : null;
}

export const sourceOfAmendment = (type: AmendmentType): SourceId =>
  type === 'special' ? 'transferegov-special' : 'amendments';

/**
 * The earliest amendment year whose totals are whole. Each yearly file holds that year's documents,
 * so an amendment needs every file from its own year to this one. Next year means none is whole.
 */
export function firstWholeYear(filesRead: readonly number[], today: Day): number {
  let year = yearOf(today) + 1;
  while (filesRead.includes(year - 1)) {
    year--;
  }
  return year;
}

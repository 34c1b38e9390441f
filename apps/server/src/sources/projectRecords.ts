import { type Day, foldText, parseDay } from '@monitor-fiscal/domain';
import type { Amendment, AmendmentPayment } from '@monitor-fiscal/domain/amendments';
import type { Work, WorkState } from '@monitor-fiscal/domain/works';
import * as z from 'zod';
import { tidyText } from './payments';

export type PaymentRecord = Omit<AmendmentPayment, 'amendmentId'>;

/** An amendment as a source gives it. What was paid is always the sum of its payments. */
export interface AmendmentRecord extends Omit<
  Amendment,
  'municipalityId' | 'affiliation' | 'paidCents' | 'executionPct' | 'withdrawn'
> {
  payments: PaymentRecord[];
}

export type WorkRecord = Omit<Work, 'municipalityId' | 'system' | 'status' | 'withdrawn'> &
  WorkState & {
    /** The source that tells of stopped, finished and cancelled sites did not answer. */
    siteUnknown?: boolean;
  };

const NO_VALUE = new Set(['', '-1', 's/i', 'sem informacao']);

/** Null for blank text, and for the words with which the sources say there is none. */
export function cleanText(text: string | null | undefined): string | null {
  const tidy = tidyText(text ?? '');
  return tidy.length < 20 && NO_VALUE.has(foldText(tidy)) ? null : tidy;
}

export const optionalText = z.string().nullish().transform(cleanText);
export const requiredText = z.string().transform(cleanText).pipe(z.string('expected some text'));

const WRITTEN_DAY = /^(\d{4}-\d\d-\d\d|\d\d\/\d\d\/\d{4})(?:[T ]|$)/;

/**
 * A day, with any time after it ignored. People type these: a day that cannot be, such as one in
 * the year 0201, is unknown, while another way of writing days is a changed source.
 */
export const optionalDay = optionalText
  .refine(text => text === null || WRITTEN_DAY.test(text), 'expected a day like 31/12/2026')
  .transform(text => (text === null ? null : parseDay(text.slice(0, 10))));

export const latestDay = (days: (Day | null | undefined)[]): Day | null =>
  days.reduce<Day | null>((latest, day) => (day && day > (latest ?? '') ? day : latest), null);

export const clampPct = (pct: number): number => Math.min(100, Math.max(0, pct));

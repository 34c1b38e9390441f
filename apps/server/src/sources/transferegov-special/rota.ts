import { type Day, daysBetween, sumCents } from '@monitor-fiscal/domain';
import type { AmendmentRecord } from '../projectRecords';

const REREAD_DAYS = 7;
/** A recent bank order may still be cancelled. */
const DAYS_TO_SETTLE = 30;

/** No more money is expected: it was paid in full a while ago, or blocked before any payment. */
export function isSettled({ plan, committedCents, payments }: AmendmentRecord, today: Day) {
  if (payments.length === 0) {
    return plan?.blocked ?? false;
  }
  const paidCents = sumCents(payments, payment => payment.amountCents);
  return (
    paidCents === committedCents &&
    paidCents === plan?.plannedCents &&
    payments.every(payment => daysBetween(payment.date, today) > DAYS_TO_SETTLE)
  );
}

/** Each plan has its own day of the week, so that a seventh of the country's is read each day. */
export function turnHasCome(planId: number, lastReadOn: Day, today: Day): boolean {
  const weekOf = (day: Day) => Math.floor((daysBetween('2000-01-01', day) + planId) / REREAD_DAYS);
  return weekOf(lastReadOn) !== weekOf(today);
}

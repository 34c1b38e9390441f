import { foldText } from '../core';
import type { TransferRecord } from '../payments';

/** How a steady program pays: one instalment a month, from `firstMonth` on. */
export interface Calendar {
  count: number;
  firstMonth: number;
  /** The share by which an instalment may fall unremarked. Null when its amount varies by nature. */
  tolerance: number | null;
  /** Days allowed after the usual day. */
  graceDays: number;
  /** Its terms are set afresh each year, so one year says nothing of the next. */
  resetsYearly?: boolean;
  /** Numbered by the month it was paid in, so a delayed one takes the next one's number. */
  numberedByDate?: boolean;
}

const MONTHLY: Calendar = { count: 12, firstMonth: 1, tolerance: 0.05, graceDays: 12 };

// It is dated by period and the Treasury states no cut-off, hence the longer grace.
const FUNDEB_COMPLEMENT: Calendar = {
  ...MONTHLY,
  tolerance: null,
  graceDays: 15,
  resetsYearly: true,
  numberedByDate: true,
};

const NURSING_PAY = '67918';

const CALENDARS = new Map<string, Calendar>([
  // It follows the payroll that the town declares each month.
  [NURSING_PAY, { ...MONTHLY, tolerance: null }],
  // February to September: no school meals money from October to January is normal.
  ['fnde:pnae', { ...MONTHLY, count: 8, firstMonth: 2, resetsYearly: true }],
  // A share of a tax, which moves with its revenue.
  ['fnde:salario-educacao', { ...MONTHLY, tolerance: 0.15, numberedByDate: true }],
  ['fundeb:vaaf', FUNDEB_COMPLEMENT],
  ['fundeb:vaat', FUNDEB_COMPLEMENT],
  ['fundeb:vaar', FUNDEB_COMPLEMENT],
]);

/** Undefined unless the payment shows its program to be steady. */
export function calendarOf(
  payment: Pick<TransferRecord, 'programId' | 'program' | 'instalmentCount'>,
): Calendar | undefined {
  // FAEC pays for procedures already done, and an amendment is a one-off however it is divided.
  const isTwelfth =
    payment.instalmentCount === 12 && !/^(faec|emenda)\b/.test(foldText(payment.program));
  return CALENDARS.get(payment.programId) ?? (isTwelfth ? MONTHLY : undefined);
}

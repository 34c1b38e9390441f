import { sumCents, yearOf } from '../core';
import type { Coverage } from './coverage';
import { yearRange } from './periods';
import type { ProgramPayment, ProgramYear } from './schemas';
import { compareWithYearBefore, totalWithin } from './summary';
import { namesAMonth } from './wording';

export interface NumberedPayment extends ProgramPayment {
  instalmentYear: number | null;
  instalmentNumber: number | null;
  instalmentCount: number | null;
}

type Figures = Omit<ProgramYear, 'programId' | 'program' | 'fund' | 'groupId' | 'latestTransferId'>;

const totalOf = (payments: ProgramPayment[]) => sumCents(payments, each => each.amountCents);

const withoutNumbering = ({
  instalmentYear,
  instalmentNumber,
  instalmentCount,
  ...payment
}: NumberedPayment): ProgramPayment => payment;

const belongsTo = (year: number) => (payment: NumberedPayment) =>
  payment.instalmentNumber !== null && (payment.instalmentYear ?? yearOf(payment.date)) === year;

/** A program can run two series at once, such as 1/12 and 1/3. */
const seriesOf = (payment: NumberedPayment) =>
  `${payment.instalmentNumber}/${payment.instalmentCount}`;

/** Lays out a program's payments, oldest first, as the instalments of one year. */
export function layOutProgramYear(
  year: number,
  payments: NumberedPayment[],
  coverage: Coverage,
): Figures {
  const range = yearRange(year);
  const previousYearRead = coverage.knowsAllOf(yearRange(year - 1));
  const own = payments.filter(belongsTo(year));
  const before = previousYearRead ? payments.filter(belongsTo(year - 1)) : [];
  const examples = new Map([...before, ...own].map(payment => [seriesOf(payment), payment]));

  const instalments = [...examples].map(([series, example]) => {
    const paid = own.filter(payment => seriesOf(payment) === series);
    const paidBefore = before.filter(payment => seriesOf(payment) === series);
    return {
      number: example.instalmentNumber ?? 0,
      count: example.instalmentCount,
      monthly: example.instalment === null || namesAMonth(example.instalment),
      cents: paid.length > 0 ? totalOf(paid) : null,
      payments: paid.map(withoutNumbering),
      previous: paidBefore[0] ? { cents: totalOf(paidBefore), date: paidBefore[0].date } : null,
    };
  });

  const days = payments.map(({ date, amountCents }) => ({ date, cents: amountCents }));
  return {
    year,
    paidCents: coverage.knowsAllOf(range) ? totalWithin(days, range) : null,
    comparison: compareWithYearBefore(range, days, days, coverage),
    instalments: instalments.sort((a, b) => (b.count ?? 0) - (a.count ?? 0) || a.number - b.number),
    paidInOtherYearsCents: totalOf(own.filter(payment => yearOf(payment.date) !== year)),
    otherPayments: payments
      .filter(payment => yearOf(payment.date) === year && !belongsTo(year)(payment))
      .map(withoutNumbering),
  };
}

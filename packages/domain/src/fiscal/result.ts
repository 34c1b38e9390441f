import { type Cents, sumCents } from '../core';
import { FISCAL_CATEGORIES } from './categories';
import {
  FISCAL_KINDS,
  type FiscalEntry,
  type FiscalKind,
  type FiscalPeriod,
  type FiscalTotals,
  type FiscalYear,
} from './records';

type Movement = Pick<FiscalEntry, 'month' | 'monthsCovered' | 'kind' | 'amount'>;

const amountOf = (movement: Movement) => movement.amount;
const countTo = (last: number) => Array.from({ length: last }, (_, index) => index + 1);

function sideOf(movements: Movement[], month: number, kind: FiscalKind): Cents | null {
  const side = movements.filter(each => each.month === month && each.kind === kind);
  return side.length > 0 ? sumCents(side, amountOf) : null;
}

/** One year's periods. A year is stored either by month or by bimester, never both. */
export function fiscalPeriodsOf(movements: Movement[]): FiscalPeriod[] {
  const monthsCovered = movements[0]?.monthsCovered ?? 1;
  return countTo(Math.max(0, ...movements.map(each => each.month)))
    .filter(month => month % monthsCovered === 0)
    .map(month => {
      const revenueCents = sideOf(movements, month, 'revenue');
      const expenseCents = sideOf(movements, month, 'expense');
      const resultCents =
        revenueCents === null || expenseCents === null ? null : revenueCents - expenseCents;
      return { month, monthsCovered, revenueCents, expenseCents, resultCents };
    });
}

/** Revenue less expense, over the periods that have both. Null when none has. */
export function fiscalTotalsOf(periods: FiscalPeriod[]): FiscalTotals | null {
  const whole = periods.filter(period => period.resultCents !== null);
  const last = whole[whole.length - 1];
  if (!last) {
    return null;
  }
  const isCovered = (month: number) =>
    whole.some(period => month <= period.month && month > period.month - period.monthsCovered);
  return {
    throughMonth: last.month,
    missingMonths: countTo(last.month).filter(month => !isCovered(month)),
    revenueCents: sumCents(whole, period => period.revenueCents ?? 0),
    expenseCents: sumCents(whole, period => period.expenseCents ?? 0),
    resultCents: sumCents(whole, period => period.resultCents ?? 0),
  };
}

export function summarizeFiscalYear(
  entries: (Movement & Pick<FiscalEntry, 'category'>)[],
): Pick<FiscalYear, 'totals' | 'periods' | 'categories'> {
  const periods = fiscalPeriodsOf(entries);
  const counted = entries.filter(entry =>
    periods.some(period => period.month === entry.month && period.resultCents !== null),
  );
  const categories = FISCAL_KINDS.flatMap(kind =>
    FISCAL_CATEGORIES.map(category => {
      const own = counted.filter(entry => entry.kind === kind && entry.category === category);
      return { kind, category, amountCents: sumCents(own, amountOf) };
    })
      .filter(row => row.amountCents !== 0)
      .sort((a, b) => b.amountCents - a.amountCents),
  );
  return { totals: fiscalTotalsOf(periods), periods, categories };
}

import {
  type Day,
  firstDayOf,
  lastDayOf,
  makeDay,
  makeMonth,
  type Month,
  monthNumberOf,
  monthOf,
  shiftDay,
  shiftMonth,
  yearOf,
  YEARS_OF_HISTORY,
} from '../core';

export interface DayRange {
  from: Day;
  to: Day;
}

const MONTHS_IN = { month: 1, fourMonths: 4, year: 12 };
export type CalendarUnit = keyof typeof MONTHS_IN;

export type Period =
  | { kind: CalendarUnit; start: Month }
  | { kind: 'last30Days' | 'last12Months' | 'all' }
  | ({ kind: 'custom' } & DayRange);

/** The month, four-month period (quadrimestre) or year that holds a day. */
export function calendarPeriod(kind: CalendarUnit, day: Day | Month): Period {
  const index = monthNumberOf(day) - 1;
  return { kind, start: makeMonth(yearOf(day), index - (index % MONTHS_IN[kind]) + 1) };
}

/** In January the year has too little to show. */
export const openingPeriod = (today: Day): Period =>
  monthNumberOf(today) === 1 ? { kind: 'last12Months' } : calendarPeriod('year', today);

export const yearRange = (year: number): DayRange => ({
  from: makeDay(year, 1, 1),
  to: makeDay(year, 12, 31),
});

export const firstDayOfHistory = (today: Day): Day =>
  yearRange(yearOf(today) - YEARS_OF_HISTORY + 1).from;

/** Today is the last of them. */
export const lastDays = (days: number, today: Day): DayRange => ({
  from: shiftDay(today, 1 - days),
  to: today,
});

export function rangeOf(period: Period, today: Day): DayRange {
  switch (period.kind) {
    case 'custom':
      return { from: period.from, to: period.to };
    case 'all':
      return { from: firstDayOfHistory(today), to: today };
    case 'last30Days':
      return lastDays(30, today);
    case 'last12Months':
      return { from: firstDayOf(shiftMonth(monthOf(today), -11)), to: lastDayOf(monthOf(today)) };
    default:
      return {
        from: firstDayOf(period.start),
        to: lastDayOf(shiftMonth(period.start, MONTHS_IN[period.kind] - 1)),
      };
  }
}

/** The named period that those days are today, or else a custom one. */
export function periodOf({ from, to }: DayRange, today: Day): Period {
  const named: Period[] = [
    ...(['month', 'fourMonths', 'year'] as const).map(unit => calendarPeriod(unit, from)),
    { kind: 'last30Days' },
    { kind: 'last12Months' },
  ];
  const same = named.find(period => {
    const range = rangeOf(period, today);
    return range.from === from && range.to === to;
  });
  return same ?? { kind: 'custom', from, to };
}

const ROLLING_UNITS = { last30Days: 'month', last12Months: 'year' } as const;

/**
 * The period before or after, or null past today or the history held. A rolling period lies
 * between two calendar ones, and steps to them.
 */
export function stepPeriod(period: Period, step: -1 | 1, today: Day): Period | null {
  if (period.kind === 'last30Days' || period.kind === 'last12Months') {
    const current = calendarPeriod(ROLLING_UNITS[period.kind], today);
    return step === 1 ? current : stepPeriod(current, step, today);
  }
  if (!('start' in period)) {
    return null;
  }
  const start = shiftMonth(period.start, step * MONTHS_IN[period.kind]);
  const day = firstDayOf(start);
  return day > today || day < firstDayOfHistory(today) ? null : { kind: period.kind, start };
}

/** The same days a year earlier. A month's last day stays its last, for February's sake. */
export function yearEarlier({ from, to }: DayRange): DayRange {
  const monthBefore = (day: Day) => shiftMonth(monthOf(day), -12);
  return {
    from: from.endsWith('-02-29')
      ? firstDayOf(shiftMonth(monthBefore(from), 1))
      : monthBefore(from) + from.slice(7),
    to: to === lastDayOf(monthOf(to)) ? lastDayOf(monthBefore(to)) : monthBefore(to) + to.slice(7),
  };
}

export const earliest = (first: Day, ...others: Day[]): Day =>
  others.reduce((least, day) => (day < least ? day : least), first);

export const latest = (first: Day, ...others: Day[]): Day =>
  others.reduce((most, day) => (day > most ? day : most), first);

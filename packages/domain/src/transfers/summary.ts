import {
  type Cents,
  type Day,
  daysBetween,
  firstDayOf,
  lastDayOf,
  type Month,
  monthOf,
  shiftDay,
  shiftMonth,
  sumCents,
  yearOf,
} from '../core';
import type { Coverage } from './coverage';
import type { TransferFilter } from './filter';
import {
  type DayRange,
  earliest,
  firstDayOfHistory,
  latest,
  yearEarlier,
  yearRange,
} from './periods';
import type { ProgramTotal, TransfersSummary } from './schemas';

export interface DatedCents {
  date: Day;
  cents: Cents;
}

export const totalWithin = (days: DatedCents[], { from, to }: DayRange): Cents =>
  sumCents(days, day => (day.date >= from && day.date <= to ? day.cents : 0));

/** Fundeb has no dates inside a ten-day period, so a period still running cannot be compared. */
function endOfLastTenDays(day: Day): Day {
  if (day === lastDayOf(monthOf(day))) {
    return day;
  }
  const tens = Math.min(2, Math.floor(Number(day.slice(8)) / 10));
  return shiftDay(firstDayOf(monthOf(day)), tens * 10 - 1);
}

/** A range of up to a year against the same days of the year before, as far as both are known. */
export function compareWithYearBefore(
  range: DayRange,
  days: DatedCents[],
  daysBefore: DatedCents[],
  coverage: Coverage,
): TransfersSummary['comparison'] {
  const known = coverage.knownThrough(range);
  const isRunning = known < range.to || known === coverage.today;
  const through =
    isRunning && coverage.sources.includes('fundeb') ? endOfLastTenDays(known) : known;
  const now = { from: range.from, to: through };
  const before = yearEarlier(now);
  const comparable =
    through >= range.from &&
    daysBetween(range.from, through) < 366 &&
    coverage.knowsAllOf(now) &&
    coverage.knowsAllOf(before) &&
    coverage.knownThrough(before) === before.to;
  return comparable
    ? { through, cents: totalWithin(days, now), previousCents: totalWithin(daysBefore, before) }
    : null;
}

function byMonth(days: DatedCents[]): Map<Month, Cents> {
  const months = new Map<Month, Cents>();
  for (const { date, cents } of days) {
    months.set(monthOf(date), (months.get(monthOf(date)) ?? 0) + cents);
  }
  return months;
}

function monthsOf(
  range: DayRange,
  days: DatedCents[],
  daysBefore: DatedCents[],
  coverage: Coverage,
): TransfersSummary['months'] {
  const { today } = coverage;
  const [paid, paidBefore] = [byMonth(days), byMonth(daysBefore)];
  const paidMonths = [...paid.keys()];
  const firstHeld = latest(range.from, coverage.heldSince(firstDayOfHistory(today)));
  const first = earliest(monthOf(firstHeld), ...paidMonths);
  const last = latest(monthOf(earliest(range.to, yearRange(yearOf(today)).to)), ...paidMonths);

  const months: TransfersSummary['months'] = [];
  for (let month = first; month <= last; month = shiftMonth(month, 1)) {
    const monthBefore = shiftMonth(month, -12);
    const from = latest(firstDayOf(month), range.from);
    const before = firstDayOf(monthBefore);
    const cents = paid.get(month) ?? (coverage.knowsAllOf({ from, to: from }) ? 0 : null);
    const comparable =
      cents === null
        ? coverage.knowsAllOf({ from: before, to: before })
        : coverage.knowsAlike(from, before);
    const known = coverage.knownThrough({ from, to: yearRange(yearOf(month)).to });
    months.push({
      month,
      cents,
      previousCents: comparable ? (paidBefore.get(monthBefore) ?? 0) : null,
      open:
        cents !== null && monthOf(known) === month && known < earliest(range.to, lastDayOf(month)),
    });
  }
  return months;
}

interface SummaryRows {
  days: DatedCents[];
  /** The same filter, a year earlier. */
  daysBefore: DatedCents[];
  programs: ProgramTotal[];
}

export function summarizeTransfers(
  filter: TransferFilter,
  { days, daysBefore, programs }: SummaryRows,
  coverage: Coverage,
): TransfersSummary {
  const dates = days.map(day => day.date);
  const to = filter.to ?? latest(coverage.today, filter.from ?? '', ...dates);
  const from =
    filter.from ?? earliest(coverage.heldSince(firstDayOfHistory(coverage.today)), to, ...dates);
  const range = { from, to };
  const count = sumCents(programs, program => program.count);
  return {
    ...range,
    totalCents: count > 0 || coverage.knowsAllOf(range) ? sumCents(days, day => day.cents) : null,
    count,
    gaps: coverage.gaps(range),
    comparison: compareWithYearBefore(range, days, daysBefore, coverage),
    months: monthsOf(range, days, daysBefore, coverage),
    programs: [...programs].sort(
      (a, b) => b.cents - a.cents || (a.programId < b.programId ? -1 : 1),
    ),
  };
}

/** In percent. Null where the year before gives no base to divide by. */
export function changeOnYearBefore({
  cents,
  previousCents,
}: NonNullable<TransfersSummary['comparison']>): number | null {
  return previousCents > 0 && cents >= 0 ? ((cents - previousCents) / previousCents) * 100 : null;
}

/** Each program's percentage of the total. Null when a negative one makes shares meaningless. */
export function programShares(programs: { cents: Cents }[]): number[] | null {
  const total = sumCents(programs, program => program.cents);
  return total > 0 && programs.every(program => program.cents >= 0)
    ? programs.map(program => (program.cents / total) * 100)
    : null;
}

export interface ChartBar {
  /** A month, or a year's four digits. */
  key: string;
  cents: Cents | null;
  previousCents: Cents | null;
}

const MOST_MONTHLY_BARS = 13;

/** A bar a month or, when they would not fit, a bar a year with nothing beside it. */
export function chartBars(months: TransfersSummary['months']): ChartBar[] {
  if (months.length <= MOST_MONTHLY_BARS) {
    return months.map(({ month, cents, previousCents }) => ({ key: month, cents, previousCents }));
  }
  const years = new Map<string, Cents | null>();
  for (const { month, cents } of months) {
    const soFar = years.get(month.slice(0, 4)) ?? null;
    years.set(month.slice(0, 4), cents === null ? soFar : cents + (soFar ?? 0));
  }
  return [...years].map(([key, cents]) => ({ key, cents, previousCents: null }));
}

import { type Day, daysBetween, foldText, yearOf } from '../core';
import type { ProgramInstalment } from '../payments';
import type { InstalmentFlag } from './flag';
import { findLate } from './late';
import {
  type Instalment,
  type Payment,
  type Place,
  type Series,
  steadySeries,
  usualCents,
} from './series';
import { findShort } from './short';

/** After this long a flag is history, which the program's own page tells. */
const DAYS_SHOWN = 60;

/** How much we know of one source. */
export interface Coverage {
  /** The last day its data covers. */
  upTo: Day;
  /** False while the source is stale or failing. */
  isFresh: boolean;
  yearsRead: number[];
}

export interface Ledger {
  /** One source's counted payments, for the years from `firstYearJudged` on. */
  payments: Payment[];
  /** Instalments kept back whole at the source: accounted for, and so not late. */
  withheld: ProgramInstalment[];
  coverage: Coverage;
}

export const firstYearJudged = (today: Day): number => yearOf(today) - 1;

/** An instalment can be paid in its own year or any later one, so all of those must be held. */
function firstCompleteYear({ yearsRead }: Coverage, today: Day): number {
  let year = yearOf(today);
  while (year >= firstYearJudged(today) && yearsRead.includes(year)) {
    year--;
  }
  return year + 1;
}

function describe(
  kind: InstalmentFlag['kind'],
  { newest, calendar }: Series,
  { year, number }: Place,
  before: Instalment[],
  lastPayment: Payment,
) {
  return {
    key: `${kind}:${newest.programId}:${year}:${number}`,
    kind,
    fund: newest.fund,
    programId: newest.programId,
    program: newest.program,
    instalmentYear: year,
    instalmentNumber: number,
    instalmentCount: calendar.count,
    usualCents: usualCents(before),
    lastPaidOn: lastPayment.date,
    transferId: lastPayment.id,
    comparedWith: before.map(each => ({
      year: each.year,
      number: each.number,
      date: each.firstPaidOn,
      cents: each.cents,
    })),
  };
}

/** "Did it arrive?": the instalments of one source's steady programs that are late or short today. */
export function flagInstalments({ payments, withheld, coverage }: Ledger, today: Day) {
  const asOf = coverage.upTo < today ? coverage.upTo : today;
  const firstYear = firstCompleteYear(coverage, today);
  const judged = payments.filter(
    each => each.date <= today && (each.instalmentYear ?? 0) >= firstYear,
  );
  const isRecent = (day: Day) => daysBetween(day, today) <= DAYS_SHOWN;

  // By name too, since the FNS sometimes carries a program on under a new id.
  function isAccountedFor({ newest }: Series, { year, number }: Place): boolean {
    const isIt = (each: Payment | ProgramInstalment) =>
      each.instalmentYear === year && each.instalmentNumber === number;
    const kept = withheld.filter(isIt);
    const paidElsewhere = judged.filter(each => isIt(each) && each.programId !== newest.programId);
    const names = new Set([...kept, ...paidElsewhere].map(each => each.program));
    const ownName = foldText(newest.program);
    return (
      kept.some(each => each.programId === newest.programId) ||
      [...names].some(name => foldText(name) === ownName)
    );
  }

  const flags: InstalmentFlag[] = [];
  for (const series of steadySeries(judged)) {
    for (const { place, previous, before, expectedBy } of findLate(series, asOf)) {
      if (coverage.isFresh && isRecent(expectedBy) && !isAccountedFor(series, place)) {
        const flag = describe('late', series, place, before, previous.lastPayment);
        flags.push({ ...flag, receivedCents: 0, expectedBy });
      }
    }
    const short = findShort(series, asOf);
    if (short && isRecent(short.instalment.firstPaidOn)) {
      const { instalment, before } = short;
      const flag = describe('short', series, instalment, before, instalment.lastPayment);
      flags.push({ ...flag, receivedCents: instalment.cents, expectedBy: null });
    }
  }
  return flags;
}

/** The most money first. */
export const byMissingAmount = (a: InstalmentFlag, b: InstalmentFlag): number =>
  b.usualCents - b.receivedCents - (a.usualCents - a.receivedCents) || (a.key < b.key ? -1 : 1);

import { type Day, daysBetween, shiftDay } from '../core';
import { isOpenStatus, WORK_STATUSES } from '../works';
import type { AlertFact } from './facts';
import type { RuleFields } from './rules';
import type { Target } from './target';

/** A rule that finds more items than this at once writes one entry for them all. */
export const MAX_ENTRIES_AT_ONCE = 10;

const CATCH_UP_DAYS = 7;
const NEWS_DAYS = 366;

/**
 * The oldest date at which money first seen today is still news. After a source went unread for
 * more than a week, as in a lapse, only the last week is.
 */
export function newsSince(today: Day, lastReadOn: Day): Day {
  const catchingUp = daysBetween(lastReadOn, today) > CATCH_UP_DAYS;
  return shiftDay(today, -(catchingUp ? CATCH_UP_DAYS : NEWS_DAYS));
}

/** The percentage that `pct_below` looks at, or null where there is none to trust. */
function percentageOf(target: Target): number | null {
  switch (target.entityType) {
    case 'work':
      return isOpenStatus(target.status) ? target.pctComplete : null;
    case 'amendment':
      return target.executionPct;
    case 'indicator':
      return target.unit === 'pct' && target.verdict !== 'doubtful' ? target.value : null;
    case 'transfer':
      return null;
  }
}

export interface Observation {
  /** The rule stays quiet for as long as this stays the same. */
  value: string;
  /** Null when there is something to remember but nothing to tell. */
  fact: AlertFact | null;
}

/** What a standing condition sees in a record, given what it saw last. Null when it does not hold. */
export function observe(
  { condition, threshold }: Pick<RuleFields, 'condition' | 'threshold'>,
  target: Target,
  lastValue: string | undefined,
): Observation | null {
  if (condition === 'pct_below') {
    const pct = target.withdrawn ? null : percentageOf(target);
    return pct !== null && threshold !== null && pct < threshold
      ? { value: String(pct), fact: { kind: 'below', pct, threshold } }
      : null;
  }
  if (target.entityType !== 'work') {
    return null;
  }
  const { status, plannedEnd } = target;
  if (condition === 'status_changed') {
    const was = WORK_STATUSES.find(each => each === lastValue);
    return { value: status, fact: was ? { kind: 'status', was, is: status } : null };
  }
  return condition === 'overdue' && status === 'delayed' && plannedEnd
    ? { value: plannedEnd, fact: { kind: 'overdue', plannedEnd } }
    : null;
}

export type ArrivalFact = Extract<AlertFact, { totalCents: number }>;

export const addArrivals = (first: ArrivalFact, second: ArrivalFact): ArrivalFact => ({
  ...first,
  count: first.count + second.count,
  totalCents: first.totalCents + second.totalCents,
  from: first.from < second.from ? first.from : second.from,
  to: first.to > second.to ? first.to : second.to,
});

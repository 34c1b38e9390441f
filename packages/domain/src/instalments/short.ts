import { type Cents, type Day, daysBetween } from '../core';
import {
  type Instalment,
  instalmentsBefore,
  median,
  MIN_INSTALMENTS,
  type Series,
  usualCents,
} from './series';

const SETTLE_DAYS = 5;
/** When fewer payments than usual have come, the others are probably on their way. */
const SETTLE_DAYS_FOR_PARTS = 14;
const MIN_SHORTFALL_CENTS = 100_00;
/** A program that always wanders must fall this many times further than it usually does. */
const USUAL_WANDERINGS = 3;

function fallsShort(cents: Cents, others: Instalment[], tolerance: number): boolean {
  const usual = usualCents(others);
  const wandering = median(others.map(each => Math.abs(each.cents - usual)));
  const allowed = Math.max(usual * tolerance, wandering * USUAL_WANDERINGS, MIN_SHORTFALL_CENTS);
  return usual - cents > allowed;
}

function hasSettled(instalment: Instalment, before: Instalment[], asOf: Day): boolean {
  const lacksParts = instalment.parts < median(before.map(each => each.parts));
  const days = lacksParts ? SETTLE_DAYS_FOR_PARTS : SETTLE_DAYS;
  return daysBetween(instalment.firstPaidOn, asOf) >= days;
}

/** The newest instalment at which the program fell, unless the lower level is by now the usual one. */
export function findShort(series: Series, asOf: Day) {
  const { instalments, calendar } = series;
  const { tolerance } = calendar;
  if (tolerance === null) {
    return undefined;
  }
  const falls = instalments.flatMap((instalment, index) => {
    const before = instalmentsBefore(series, index, instalment.year);
    const isShort =
      before.length >= MIN_INSTALMENTS && fallsShort(instalment.cents, before, tolerance);
    return isShort && hasSettled(instalment, before, asOf) ? [{ instalment, before }] : [];
  });
  // Staying at a level already remarked on is no second fall.
  const fall = falls
    .filter(({ instalment, before }, index) => {
      const previous = falls[index - 1]?.instalment;
      return (
        !previous ||
        previous !== before[before.length - 1] ||
        Math.abs(instalment.cents - previous.cents) > previous.cents * tolerance
      );
    })
    .pop();
  if (!fall) {
    return undefined;
  }
  const { cents, year } = fall.instalment;
  const latest = instalmentsBefore(series, instalments.length, year);
  return cents < usualCents(latest) * (1 - tolerance) ? fall : undefined;
}

import { type Day, daysBetween, firstDayOf, makeMonth, shiftDay, shiftMonth } from '../core';
import type { Calendar } from './calendars';
import {
  type Instalment,
  instalmentsBefore,
  isAt,
  MIN_INSTALMENTS,
  type Place,
  placeAfter,
  type Series,
} from './series';

/** The year's first orders wait for its budget to open. */
const EXTRA_GRACE_DAYS_IN_JANUARY = 7;

const monthStartOf = ({ year, number }: Place, { firstMonth }: Calendar): Day =>
  firstDayOf(shiftMonth(makeMonth(year, firstMonth), number - 1));

/** As far into its month as the recent ones came, leaving out the slowest. */
function expectedDay(place: Place, before: Instalment[], calendar: Calendar): Day {
  const [, usualDelay = 0] = before
    .map(each => daysBetween(monthStartOf(each, calendar), each.firstPaidOn))
    .sort((a, b) => b - a);
  return shiftDay(monthStartOf(place, calendar), usualDelay);
}

function endsInUnbrokenRun(instalments: Instalment[], calendar: Calendar): boolean {
  const run = instalments.slice(-MIN_INSTALMENTS);
  const isUnbroken = run.every((each, index) => {
    const next = run[index + 1];
    return !next || isAt(next, placeAfter(each, calendar));
  });
  return run.length === MIN_INSTALMENTS && isUnbroken;
}

/** Each instalment that broke a run by not coming, even if later ones have come since. */
export function findLate(series: Series, asOf: Day) {
  const { instalments, calendar } = series;
  return instalments.flatMap((previous, index) => {
    const place = placeAfter(previous, calendar);
    const next = instalments[index + 1];
    if (next && (calendar.numberedByDate || isAt(next, place))) {
      return [];
    }
    const before = instalmentsBefore(series, index + 1, place.year);
    if (!endsInUnbrokenRun(before, calendar)) {
      return [];
    }
    const expectedBy = expectedDay(place, before, calendar);
    const grace = calendar.graceDays + (place.number === 1 ? EXTRA_GRACE_DAYS_IN_JANUARY : 0);
    return daysBetween(expectedBy, asOf) > grace ? [{ place, previous, before, expectedBy }] : [];
  });
}

import { groupOfIndicator, INDICATOR_CODES, INDICATORS } from './catalogue';
import type { LegalLimit } from './definition';
import {
  type Indicator,
  type IndicatorReading,
  type IndicatorTrend,
  isPartialYear,
  type Verdict,
} from './records';

export const TREND_YEARS = 5;

function isDoubtful({ code, value }: IndicatorReading, limit: LegalLimit): boolean {
  const { unit, believable = unit === 'pct' ? [0, 100] : [0, Infinity] } = INDICATORS[code];
  // The sources also write 0 for a field that was left blank.
  const mayBeBlank = value === 0 && limit.min !== undefined;
  return mayBeBlank || value < believable[0] || value > believable[1];
}

function verdictOn(reading: IndicatorReading, limit: LegalLimit): Verdict {
  const { min = -Infinity, max = Infinity, alert = Infinity } = limit;
  const partial = isPartialYear(reading);
  if (isDoubtful(reading, limit)) {
    return 'doubtful';
  }
  const hasLimit = limit.min !== undefined || limit.max !== undefined;
  if (!hasLimit || (partial && INDICATORS[reading.code].judgedOnlyWhenClosed)) {
    return 'not_judged';
  }
  if (reading.value < min || reading.value > max) {
    return partial ? 'outside_so_far' : 'outside';
  }
  return reading.value > alert ? 'near' : 'within';
}

/** Gives a reading its label, the limits of its own year, and a verdict. */
export function judgeReading(reading: IndicatorReading): Indicator {
  const { ownMinimum, ...facts } = reading;
  const { unit, label, limitIn } = INDICATORS[reading.code];
  const limit = ownMinimum === null ? (limitIn?.(reading.year) ?? {}) : { min: ownMinimum };
  return {
    ...facts,
    group: groupOfIndicator(reading.code),
    label: label.pt,
    unit,
    legalMin: limit.min ?? null,
    legalMax: limit.max ?? null,
    verdict: verdictOn(reading, limit),
  };
}

const lastIf = (holds: (each: Indicator) => boolean, a: Indicator, b: Indicator) =>
  Number(holds(a)) - Number(holds(b));

/**
 * When two sources give the same year: a believable value, then the later period, then the
 * sector's own system (SIOPE, SIOPS) over the Treasury's summary.
 */
const byPrecedence = (a: Indicator, b: Indicator) =>
  lastIf(each => each.verdict === 'doubtful', a, b) ||
  b.throughMonth - a.throughMonth ||
  lastIf(each => each.sourceId === 'siconfi', a, b);

/** One indicator's value in each year, newest first. Withdrawn ones count only if none is left. */
function yearsOf(readings: IndicatorReading[]): Indicator[] {
  const standing = readings.filter(reading => !reading.withdrawn);
  return (standing.length > 0 ? standing : readings)
    .map(judgeReading)
    .sort((a, b) => b.year - a.year || byPrecedence(a, b))
    .filter((each, index, sorted) => each.year !== sorted[index - 1]?.year);
}

/** The newest value of each of one town's indicators, in listing order. */
export const latestIndicators = (readings: IndicatorReading[]): Indicator[] =>
  INDICATOR_CODES.flatMap(code => yearsOf(readings.filter(each => each.code === code)).slice(0, 1));

/** From the readings of a single indicator. */
export function trendOf(readings: IndicatorReading[]): IndicatorTrend | undefined {
  const years = yearsOf(readings);
  const [latest] = years;
  return (
    latest && {
      ...latest,
      trend: years.filter(each => each.year > latest.year - TREND_YEARS).reverse(),
    }
  );
}

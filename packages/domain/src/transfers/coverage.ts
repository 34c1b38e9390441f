import { type Day, dayIn, type Instant, MODULE_SOURCES, yearOf } from '../core';
import { FUNDS, type TransferFilter } from './filter';
import { type DayRange, earliest, yearRange } from './periods';
import type { Gaps, TransferSource } from './schemas';

/** One year of one source that is held, and the last day that its reading speaks for. */
export interface YearRead {
  sourceId: TransferSource;
  year: number;
  upTo: Day;
}

/** A source that is behind its own books says nothing of the days after its cut-off. */
export function lastDayCovered(readAt: Instant, cutOff: Day | null, timeZone: string): Day {
  const readOn = dayIn(timeZone, new Date(readAt));
  return earliest(readOn, cutOff ?? readOn);
}

const ONLY_SOURCE = { school: 'fnde', shared_tax: 'fundeb' } as const;

/** The sources whose rows a filter can list. */
export function sourcesOf({ fund, scope = 'federal', program }: TransferFilter): TransferSource[] {
  if (scope !== 'federal') {
    return [ONLY_SOURCE[scope]];
  }
  const sources = (fund ? [fund] : FUNDS).flatMap(each => MODULE_SOURCES[each]);
  const named = program?.flatMap(value => value.split(',')).map(sourceOfProgramId) ?? [];
  const narrowed = sources.filter(source => named.includes(source));
  return narrowed.length > 0 && !named.includes(undefined) ? narrowed : sources;
}

function sourceOfProgramId(id: string): TransferSource | undefined {
  return /^\d+$/.test(id)
    ? 'fns'
    : MODULE_SOURCES.education.find(source => id.startsWith(`${source}:`));
}

/** What is known of some sources. A day that they were not read for is unknown, not empty. */
export class Coverage {
  constructor(
    readonly sources: TransferSource[],
    private readonly reads: YearRead[],
    readonly today: Day,
  ) {}

  private yearsOf({ from, to }: DayRange): number[] {
    const length = yearOf(earliest(to, this.today)) - yearOf(from) + 1;
    return Array.from({ length }, (_, index) => yearOf(from) + index);
  }

  /** A reading that ends before the range begins says nothing about it. */
  private readOf(sourceId: TransferSource, year: number, { from }: { from: Day }) {
    return this.reads.find(
      read => read.sourceId === sourceId && read.year === year && read.upTo >= from,
    );
  }

  gaps(range: DayRange): Gaps {
    return this.sources
      .map(sourceId => ({
        sourceId,
        years: this.yearsOf(range).filter(year => !this.readOf(sourceId, year, range)),
      }))
      .filter(gap => gap.years.length > 0);
  }

  knowsAllOf(range: DayRange): boolean {
    return range.from <= this.today && this.gaps(range).length === 0;
  }

  /** The day up to which every reading that was made is complete. */
  knownThrough(range: DayRange): Day {
    const cutOffs = this.yearsOf(range).flatMap(year =>
      this.sources.flatMap(source => {
        const read = this.readOf(source, year, range);
        return read && read.upTo < yearRange(year).to ? [read.upTo] : [];
      }),
    );
    return earliest(range.to, this.today, ...cutOffs);
  }

  /** Whether the same sources are known for two days, so that like is compared with like. */
  knowsAlike(one: Day, other: Day): boolean {
    const knows = (source: TransferSource, day: Day) =>
      Boolean(this.readOf(source, yearOf(day), { from: day }));
    return (
      this.sources.some(source => knows(source, other)) &&
      this.sources.every(source => knows(source, one) === knows(source, other))
    );
  }

  /** The first day of the oldest year held, if that is before `day`. */
  heldSince(day: Day): Day {
    return earliest(day, ...this.reads.map(read => yearRange(read.year).from));
  }
}

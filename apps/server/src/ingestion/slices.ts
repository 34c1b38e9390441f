import { type Day, historyYears, type Instant, yearOf } from '@monitor-fiscal/domain';
import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'kysely';
import { markDataChanged } from '../database/dataVersion';
import { SourceFailure } from '../sources/failure';
import type { PastReading } from '../sources/source';
import { evaluateAlerts } from './alerts/evaluate';
import type { PendingSlice, StoreContext } from './connector';

/** The slice year of a source that has no years. */
export const ALL_YEARS = 0;

const OLD_YEARS_REREAD_MS = 30 * millisecondsInDay;

/** This year and the last still change often. */
export const isRecentYear = (year: number, today: Day) => year >= yearOf(today) - 1;

/** Newest first. What an interrupted load already stored is not asked for again. */
export function yearsDue(past: PastReading[], today: Day, now: Date): number[] {
  return historyYears(today).filter(year => {
    const last = past.find(reading => reading.year === year);
    const aged = !last || now.getTime() - Date.parse(last.readAt) > OLD_YEARS_REREAD_MS;
    return aged || isRecentYear(year, today);
  });
}

interface SliceRun {
  runId: string;
  sliceYear: number;
  /** When the reading began. */
  readAt: Instant;
  lastSuccessAt: Instant | null;
}

/** Stores one town's reading with the alerts it fires. The caller supplies the transaction. */
export async function storeSlice(slice: PendingSlice, context: StoreContext, run: SliceRun) {
  const { db, town, sourceId } = context;
  const key = { municipalityId: town.id, sourceId, year: run.sliceYear };
  await sql`select pg_advisory_xact_lock(hashtext(${`ingest ${town.id}`}))`.execute(db);
  const last = await db
    .selectFrom('sourceSlices')
    .selectAll()
    .where(where => where.and(key))
    .executeTakeFirst();
  if (last && last.readAt > run.readAt) {
    return; // Another process read it later than we did, and got here first.
  }
  if (slice.recordCount === 0 && last?.recordCount) {
    const held = `${last.recordCount} record(s)`;
    throw new SourceFailure('inconsistent', `The reply is suddenly empty, where we hold ${held}`);
  }
  if (slice.unknown) {
    return;
  }

  const arrivals = await slice.store(context);
  const state = {
    readAt: run.readAt,
    recordCount: slice.recordCount ?? last?.recordCount ?? 0,
    memo: JSON.stringify(slice.memo ?? last?.memo ?? null),
    // A source with nothing new leaves the last reading's warnings standing.
    warnings: JSON.stringify((slice.recordCount === undefined ? last : slice)?.warnings ?? []),
    partial: slice.partial ?? false,
  };
  await db
    .insertInto('sourceSlices')
    .values({ ...key, ...state })
    .onConflict(conflict =>
      conflict.columns(['municipalityId', 'sourceId', 'year']).doUpdateSet(state),
    )
    .execute();
  await markDataChanged(db, town.id);

  // A year first read is history being loaded, unless it began after the last success.
  const { runId, lastSuccessAt } = run;
  const isNews =
    lastSuccessAt !== null && (last !== undefined || context.year > yearOf(lastSuccessAt));
  await evaluateAlerts({
    ...context,
    runId,
    lastSuccessAt,
    isNews,
    arrivals: (isNews && arrivals) || {},
  });
}

import { BRASILIA_TIME_ZONE, dayIn, type Instant, type SourceId } from '@monitor-fiscal/domain';
import { sql } from 'kysely';
import type { Db } from '../database/transaction';
import type { Town } from '../sources/source';

const HOUR_MS = 3_600_000;
/** The daily sources have all published by this hour in Brasília. */
const DAILY_READ_HOUR = 10;
const MAX_RETRY_HOURS = 6;

interface SyncTimes {
  lastSuccessAt: Instant | null;
  lastAttemptAt: Instant;
  consecutiveFailures: number;
}

const readingDay = (time: number) =>
  dayIn(BRASILIA_TIME_ZONE, new Date(time - DAILY_READ_HOUR * HOUR_MS));

/** Once a day; at once for a new or renewed town; an hour later for each failure in a row. */
export function isDue(sync: SyncTimes | undefined, now: Date): boolean {
  if (!sync) {
    return true;
  }
  if (sync.consecutiveFailures > 0 || sync.lastSuccessAt === null) {
    const wait = Math.min(sync.consecutiveFailures, MAX_RETRY_HOURS) * HOUR_MS;
    return now.getTime() - Date.parse(sync.lastAttemptAt) >= wait;
  }
  return readingDay(Date.parse(sync.lastSuccessAt)) !== readingDay(now.getTime());
}

export async function townsDue(db: Db, sourceId: SourceId, towns: Town[], now: Date) {
  const syncs = await db
    .selectFrom('sourceSyncs')
    .selectAll()
    .where('sourceId', '=', sourceId)
    .where(sql<boolean>`municipality_id = any(${towns.map(town => town.id)})`)
    .execute();
  const syncOf = new Map(syncs.map(sync => [sync.municipalityId, sync]));
  return towns
    .filter(town => isDue(syncOf.get(town.id), now))
    .map(town => ({ ...town, isNew: !syncOf.has(town.id) }));
}

import type { Day, Instant, SourceId } from '@monitor-fiscal/domain';
import { sql } from 'kysely';
import { markDataChanged } from '../database/dataVersion';
import type { Db } from '../database/transaction';
import type { PastReading } from '../sources/source';

export interface SyncHistory {
  lastSuccessAt: Instant | null;
  readings: PastReading[];
}

export async function readSyncHistories(db: Db, sourceId: SourceId, townIds: string[]) {
  const ofTowns = sql<boolean>`source_id = ${sourceId} and municipality_id = any(${townIds})`;
  const histories = new Map<string, SyncHistory>(
    townIds.map(id => [id, { lastSuccessAt: null, readings: [] }]),
  );
  for (const sync of await db.selectFrom('sourceSyncs').selectAll().where(ofTowns).execute()) {
    histories.set(sync.municipalityId, { lastSuccessAt: sync.lastSuccessAt, readings: [] });
  }
  for (const slice of await db.selectFrom('sourceSlices').selectAll().where(ofTowns).execute()) {
    histories.get(slice.municipalityId)?.readings.push(slice);
  }
  return histories;
}

interface Attempt {
  municipalityId: string;
  sourceId: SourceId;
  at: Instant;
  succeeded: boolean;
  message: string;
  dataUpTo: Day | null;
}

export async function recordAttempt(db: Db, { at, succeeded, ...attempt }: Attempt): Promise<void> {
  await db
    .insertInto('sourceSyncs')
    .values({
      ...attempt,
      lastAttemptAt: at,
      lastSuccessAt: succeeded ? at : null,
      consecutiveFailures: succeeded ? 0 : 1,
    })
    .onConflict(conflict =>
      conflict.columns(['municipalityId', 'sourceId']).doUpdateSet({
        lastAttemptAt: at,
        message: attempt.message,
        dataUpTo: sql`greatest(source_syncs.data_up_to, excluded.data_up_to)`,
        ...(succeeded
          ? { lastSuccessAt: at, consecutiveFailures: 0 }
          : { consecutiveFailures: sql`source_syncs.consecutive_failures + 1` }),
      }),
    )
    .execute();
  await markDataChanged(db, attempt.municipalityId);
}

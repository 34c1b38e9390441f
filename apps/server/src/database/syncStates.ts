import { SOURCE_IDS, type SourceSync, syncStateAt } from '@monitor-fiscal/domain';
import { sql } from 'kysely';
import type { Db } from './transaction';

/** Every source, in the order of `SOURCE_IDS`, whether or not it was ever read. */
export async function readSyncStates(
  db: Db,
  municipalityId: string,
  now: Date,
): Promise<SourceSync[]> {
  const [syncs, slices] = await Promise.all([
    db.selectFrom('sourceSyncs').selectAll().where('municipalityId', '=', municipalityId).execute(),
    db
      .selectFrom('sourceSlices')
      .select(['sourceId', sql<number[]>`array_agg(year order by year desc)`.as('years')])
      .where('municipalityId', '=', municipalityId)
      .where('year', '>', 0)
      .groupBy('sourceId')
      .execute(),
  ]);
  return SOURCE_IDS.map(sourceId => {
    const sync = syncs.find(each => each.sourceId === sourceId);
    return {
      sourceId,
      state: sync ? syncStateAt(now, sync) : 'not_read',
      lastSuccessAt: sync?.lastSuccessAt ?? null,
      lastAttemptAt: sync?.lastAttemptAt ?? null,
      dataUpTo: sync?.dataUpTo ?? null,
      message: sync?.message ?? '',
      yearsRead: slices.find(each => each.sourceId === sourceId)?.years ?? [],
    };
  });
}

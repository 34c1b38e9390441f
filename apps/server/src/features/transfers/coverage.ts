import {
  Coverage,
  lastDayCovered,
  sourcesOf,
  type TransferFilter,
  type TransferSource,
} from '@monitor-fiscal/domain/transfers';
import { sql, type SqlBool } from 'kysely';
import type { MemberContext } from '../route';

/** Reads once what the town holds, and then tells what is known for any filter. */
export async function readCoverage({ db, viewer, today }: MemberContext) {
  const { id, timeZone } = viewer.municipality;
  const slices = await db
    .selectFrom('sourceSlices as slice')
    .leftJoin('sourceSyncs as sync', join =>
      join
        .onRef('sync.municipalityId', '=', 'slice.municipalityId')
        .onRef('sync.sourceId', '=', 'slice.sourceId'),
    )
    .select(['slice.sourceId', 'year', 'readAt', 'partial', 'dataUpTo'])
    .where('slice.municipalityId', '=', id)
    .where(sql<SqlBool>`slice.source_id in ('fns', 'fnde', 'fundeb')`)
    .$narrowType<{ sourceId: TransferSource }>()
    .execute();
  const reads = slices.map(({ readAt, dataUpTo, ...slice }) => ({
    ...slice,
    upTo: lastDayCovered(readAt, dataUpTo, timeZone),
  }));
  return (filter: TransferFilter) => {
    const held = filter.scope === 'school' ? reads.filter(read => !read.partial) : reads;
    return new Coverage(sourcesOf(filter), held, today);
  };
}

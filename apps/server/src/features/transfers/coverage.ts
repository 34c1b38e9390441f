import { dayIn } from '@monitor-fiscal/domain';
import {
  Coverage,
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
    .selectFrom('sourceSlices')
    .select(['sourceId', 'year', 'readAt', 'partial'])
    .where('municipalityId', '=', id)
    .where(sql<SqlBool>`source_id in ('fns', 'fnde', 'fundeb')`)
    .$narrowType<{ sourceId: TransferSource }>()
    .execute();
  const reads = slices.map(({ readAt, ...slice }) => ({
    ...slice,
    readOn: dayIn(timeZone, new Date(readAt)),
  }));
  return (filter: TransferFilter) => {
    const held = filter.scope === 'school' ? reads.filter(read => !read.partial) : reads;
    return new Coverage(sourcesOf(filter), held, today);
  };
}

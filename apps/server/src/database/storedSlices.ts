import type { SourceId } from '@monitor-fiscal/domain';
import type { Db } from './transaction';

/** Which readings of these sources a town holds. What is not here is unknown, not empty. */
export const readStoredSlices = (db: Db, municipalityId: string, sourceIds: readonly SourceId[]) =>
  db
    .selectFrom('sourceSlices')
    .select(['sourceId', 'year'])
    .where('municipalityId', '=', municipalityId)
    .where('sourceId', 'in', sourceIds)
    .execute();

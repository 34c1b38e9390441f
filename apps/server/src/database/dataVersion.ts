import { randomUUID } from 'node:crypto';
import type { Db } from './transaction';

/** Call in the transaction that changes a town's official data, or phones keep their old copy. */
export async function markDataChanged(db: Db, municipalityId: string): Promise<void> {
  const version = randomUUID();
  await db
    .insertInto('dataVersions')
    .values({ municipalityId, version })
    .onConflict(conflict => conflict.column('municipalityId').doUpdateSet({ version }))
    .execute();
}

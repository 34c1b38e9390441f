import { Refusal } from '@monitor-fiscal/domain';
import type { Db } from '../../database/transaction';

/**
 * Every change to an organization's accounts takes this lock first, so that such changes happen
 * one after another and each sees the last one's result.
 */
export async function lockOrganization(db: Db, id: string) {
  const organization = await db
    .selectFrom('organizations as org')
    .innerJoin('municipalities', 'municipalities.id', 'org.municipalityId')
    .select(['org.id', 'org.name', 'subscriptionEnds', 'suspended', 'timeZone'])
    .where('org.id', '=', id)
    .forNoKeyUpdate('org')
    .executeTakeFirst();
  if (!organization) {
    throw new Refusal('not_found', `No organization has the id ${id}`);
  }
  return organization;
}

export type LockedOrganization = Awaited<ReturnType<typeof lockOrganization>>;

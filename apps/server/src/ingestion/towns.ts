import { dayIn, subscriptionStatusOn } from '@monitor-fiscal/domain';
import type { Db } from '../database/transaction';
import type { Town } from '../sources/source';

/** The municipalities with an active or grace subscription. No other is ever read. */
export async function subscribedTowns(db: Db, now: Date, onlyId?: string): Promise<Town[]> {
  const rows = await db
    .selectFrom('municipalities as town')
    .innerJoin('organizations', 'organizations.municipalityId', 'town.id')
    .select(['town.id', 'town.name', 'state', 'cnpj', 'timeZone', 'subscriptionEnds', 'suspended'])
    .$if(onlyId !== undefined, query => query.where('town.id', '=', onlyId ?? ''))
    .orderBy('town.id')
    .execute();
  const towns = new Map<string, Town>();
  for (const { subscriptionEnds, suspended, ...town } of rows) {
    const today = dayIn(town.timeZone, now);
    if (subscriptionStatusOn(today, { subscriptionEnds, suspended }) !== 'inactive') {
      towns.set(town.id, town);
    }
  }
  return [...towns.values()];
}

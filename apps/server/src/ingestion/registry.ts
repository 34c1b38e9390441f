import { Refusal, timeZoneOfState } from '@monitor-fiscal/domain';
import type { Db } from '../database/transaction';
import type { Services } from '../services';
import { SourceFailure } from '../sources/failure';
import { readRegistry } from '../sources/registry';
import type { Town } from '../sources/source';
import { compareById, inBatches } from './changes';
import { sourceClientFor } from './sourceClient';

type TownDetails = Pick<Town, 'name' | 'state' | 'cnpj'>;

const selectTowns = (db: Db) =>
  db.selectFrom('municipalities').select(['id', 'name', 'state', 'cnpj', 'timeZone']);

/** A town that leaves the registry stays, since an organization may depend on it. */
async function storeTowns(db: Db, towns: Town[]): Promise<void> {
  const { added, changed } = compareById(await selectTowns(db).execute(), towns);
  await inBatches(added, batch =>
    db
      .insertInto('municipalities')
      .values(batch)
      .onConflict(conflict => conflict.doNothing())
      .execute(),
  );
  for (const { after } of changed) {
    await db.updateTable('municipalities').set(after).where('id', '=', after.id).execute();
  }
}

export async function refreshRegistry(services: Services, signal?: AbortSignal): Promise<void> {
  const towns = await readRegistry(sourceClientFor(services, signal));
  await services.database.asJobs(db => storeTowns(db, towns));
}

const storedTown = ({ database }: Services, id: string) =>
  database.asJobs(db => selectTowns(db).where('id', '=', id).executeTakeFirst());

function townAmong(towns: Town[], id: string): Town {
  const town = towns.find(each => each.id === id);
  if (!town) {
    const message = `No municipality in the Treasury's registry has the IBGE code ${id}.`;
    throw new Refusal('not_found', message, 'municipality');
  }
  return town;
}

/** The stored town, or else the registry's, storing nothing. */
export async function lookUpMunicipality(services: Services, id: string): Promise<Town> {
  const stored = await storedTown(services, id);
  return stored ?? townAmong(await readRegistry(sourceClientFor(services)), id);
}

/** The stored town, or else the registry's. `details` serve only when the registry cannot be read. */
export async function ensureMunicipality(
  services: Services,
  id: string,
  details?: TownDetails,
): Promise<Town> {
  const stored = await storedTown(services, id);
  if (stored) {
    return stored;
  }
  const towns = await readRegistry(sourceClientFor(services)).catch((error: unknown) => {
    if (!(error instanceof SourceFailure)) {
      throw error;
    }
    if (!details) {
      const advice = "Try again later, or give the town's name, state and CNPJ";
      throw new Refusal('unavailable', `Could not look up ${id}: ${error.message}. ${advice}.`);
    }
    const { name, state, cnpj } = details;
    return [{ id, name, state, cnpj, timeZone: timeZoneOfState(state) }];
  });
  await services.database.asJobs(db => storeTowns(db, towns));
  return townAmong(towns, id);
}

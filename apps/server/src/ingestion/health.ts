import { FAILING_AFTER_ATTEMPTS, type SourceId, syncStateAt } from '@monitor-fiscal/domain';
import { sql } from 'kysely';
import type { Db } from '../database/transaction';
import { ALL_YEARS } from './slices';
import { subscribedTowns } from './towns';

interface SourceTrouble {
  sourceId: SourceId;
  state: 'failing' | 'stale';
  townIds: string[];
  /** The most recent failure's cause. */
  message: string;
}

/** The sources that are failing or stale for a subscribed town. */
export async function sourcesInTrouble(db: Db, now: Date): Promise<SourceTrouble[]> {
  const subscribed = new Set((await subscribedTowns(db, now)).map(town => town.id));
  const syncs = await db
    .selectFrom('sourceSyncs')
    .selectAll()
    .orderBy('lastAttemptAt', 'desc')
    .execute();
  const troubles = new Map<string, SourceTrouble>();
  for (const sync of syncs.filter(each => subscribed.has(each.municipalityId))) {
    const state = syncStateAt(now, sync);
    if (state === 'failing' || state === 'stale') {
      const { sourceId, message } = sync;
      const key = `${sourceId} ${state}`;
      const trouble = troubles.get(key) ?? { sourceId, state, message, townIds: [] };
      trouble.townIds.push(sync.municipalityId);
      troubles.set(key, trouble);
    }
  }
  return [...troubles.values()];
}

export function describeTrouble({ sourceId, state, townIds, message }: SourceTrouble): string {
  const named = townIds.slice(0, 5).join(', ');
  const others = townIds.length > 5 ? ` and ${townIds.length - 5} more` : '';
  return `${sourceId} is ${state} for ${named}${others}${message ? `. ${message}` : ''}`;
}

/** What staff should know of sources that are not failing, such as an old year that will not load. */
export async function sourceWarnings(db: Db, now: Date): Promise<string[]> {
  const townIds = (await subscribedTowns(db, now)).map(town => town.id);
  const slices = await db
    .selectFrom('sourceSlices')
    .select(['sourceId', 'municipalityId', 'year', 'warnings'])
    .where(sql<boolean>`warnings <> '[]' and municipality_id = any(${townIds})`)
    .execute();
  const syncs = await db
    .selectFrom('sourceSyncs')
    .select(['sourceId', 'municipalityId', 'message'])
    .where(sql<boolean>`message <> '' and municipality_id = any(${townIds})`)
    .where('consecutiveFailures', '<', FAILING_AFTER_ATTEMPTS)
    .execute();
  const ofReadings = slices.flatMap(({ year, warnings, ...slice }) =>
    warnings.map(text => ({ ...slice, message: year === ALL_YEARS ? text : `${year}: ${text}` })),
  );
  return [...ofReadings, ...syncs]
    .map(({ sourceId, municipalityId, message }) => `${sourceId} ${municipalityId}. ${message}`)
    .sort();
}

import { type SourceId, syncStateAt } from '@monitor-fiscal/domain';
import type { Db } from '../database/transaction';
import { subscribedTowns } from './towns';

export interface SourceTrouble {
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

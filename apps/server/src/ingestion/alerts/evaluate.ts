import {
  dayIn,
  ENTITY_TYPES,
  type EntityType,
  type Instant,
  MODULE_SOURCES,
  type SourceId,
} from '@monitor-fiscal/domain';
import { newsSince } from '@monitor-fiscal/domain/tracking';
import type { Arrivals, StoreContext } from '../connector';
import { lockActiveRules } from './activeRules';
import { announceArrivals } from './arrivals';
import { announceStanding } from './standing';

interface StoredReading extends StoreContext {
  /** Shared by every source and year of one run. */
  runId: string;
  /** False for a first load or a backfill. */
  isNews: boolean;
  /** Empty unless `isNews`. */
  arrivals: Arrivals;
  /** When this source last succeeded for the town. Null during its first load. */
  lastSuccessAt: Instant | null;
}

const SOURCES_OF: Record<EntityType, readonly SourceId[]> = {
  transfer: [...MODULE_SOURCES.health, ...MODULE_SOURCES.education],
  amendment: MODULE_SOURCES.amendments,
  work: MODULE_SOURCES.works,
  indicator: MODULE_SOURCES.indicators,
};

/** Runs in the transaction that stored the reading. A town with no rules costs one index probe. */
export async function evaluateAlerts(reading: StoredReading): Promise<void> {
  const { town, sourceId, today, lastSuccessAt } = reading;
  const evaluation = { ...reading, municipalityId: town.id };
  const types = ENTITY_TYPES.filter(type => SOURCES_OF[type].includes(sourceId));
  const rules = types.length > 0 ? await lockActiveRules(evaluation, types) : [];
  if (lastSuccessAt) {
    const since = newsSince(today, dayIn(town.timeZone, new Date(lastSuccessAt)));
    await announceArrivals(evaluation, rules, reading.arrivals, since);
  }
  await announceStanding(evaluation, rules, reading.isNews ? undefined : sourceId);
}

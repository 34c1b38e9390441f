import type { Instant } from '@monitor-fiscal/domain';
import type { Arrivals, StoreContext } from '../connector';

export interface StoredReading extends StoreContext {
  /** Shared by every source and year of one run. */
  runId: string;
  /** Empty for a first load or a backfill. */
  arrivals: Arrivals;
  /** When this source last succeeded for the town. Null during its first load. */
  lastSuccessAt: Instant | null;
}

export async function evaluateAlerts(_reading: StoredReading): Promise<void> {}

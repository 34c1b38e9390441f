import { dayIn, type SourceId, yearOf } from '@monitor-fiscal/domain';
import type { Services } from '../services';
import { SourceFailure } from '../sources/failure';
import type { Town } from '../sources/source';
import { type Connector, reportOf, type SliceReport } from './connector';
import { sourceClientFor } from './sourceClient';

export interface SourceVerdict extends SliceReport {
  sourceId: SourceId;
  failure?: SourceFailure;
}

/** Reads one source as ingestion would, and stores nothing. Last year surely has data to judge. */
export async function checkSource(
  services: Services,
  connector: Connector,
  town: Town,
  year?: number,
): Promise<SourceVerdict> {
  const now = services.clock();
  const today = dayIn(town.timeZone, now);
  const context = {
    client: sourceClientFor(services),
    year: connector.yearly ? (year ?? yearOf(today) - 1) : yearOf(today),
    today,
    now,
  };
  try {
    const request = { town, last: undefined };
    const { slices } = await connector.read([request], context, services.database.asJobs);
    const slice = slices.get(town.id);
    return { sourceId: connector.id, ...(slice && reportOf(slice)) };
  } catch (error) {
    if (error instanceof SourceFailure) {
      return { sourceId: connector.id, failure: error };
    }
    throw error;
  }
}

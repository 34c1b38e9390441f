import { dayIn, type SourceId, yearOf } from '@monitor-fiscal/domain';
import type { Services } from '../services';
import { SourceFailure } from '../sources/failure';
import type { Town } from '../sources/source';
import type { Connector } from './connector';
import { sourceClientFor } from './sourceClient';

export type SourceVerdict = { sourceId: SourceId } & (
  { recordCount: number; failure?: undefined } | { failure: SourceFailure }
);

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
    const request = { town, last: undefined, otherYears: [] };
    const { slices } = await connector.read([request], context, services.database.asJobs);
    return { sourceId: connector.id, recordCount: slices.get(town.id)?.recordCount ?? 0 };
  } catch (error) {
    if (error instanceof SourceFailure) {
      return { sourceId: connector.id, failure: error };
    }
    throw error;
  }
}

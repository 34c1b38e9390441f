import { type Indicator, latestIndicators } from '@monitor-fiscal/domain/indicators';
import type { Db } from './transaction';

export const indicatorReadingsOf = (db: Db, municipalityId: string) =>
  db.selectFrom('indicatorReadings').selectAll().where('municipalityId', '=', municipalityId);

/** The newest value of every indicator the town has ever had, withdrawn ones included. */
export async function readLatestIndicators(db: Db, municipalityId: string): Promise<Indicator[]> {
  return latestIndicators(await indicatorReadingsOf(db, municipalityId).execute());
}

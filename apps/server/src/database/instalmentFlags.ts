import type { Day } from '@monitor-fiscal/domain';
import type { InstalmentFlag } from '@monitor-fiscal/domain/instalments';
import type { Db } from './transaction';

export async function readInstalmentFlags(
  _db: Db,
  _municipalityId: string,
  _today: Day,
  _now: Date,
): Promise<InstalmentFlag[]> {
  return [];
}

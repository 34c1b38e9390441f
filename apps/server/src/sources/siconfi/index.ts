import type { FiscalRemark } from '@monitor-fiscal/domain/fiscal';
import { type DeclaredIndicator, endOfMonth } from '../indicators';
import type { TownSource } from '../source';
import { entityOf } from './api';
import { Archive } from './archive';
import { readDeliveries } from './deliveries';
import { readLimits } from './limits';
import { type Movement, readMovements } from './movements';

export type SiconfiRecord =
  { movement: Movement } | { remark: FiscalRemark } | { indicator: DeclaredIndicator };

/** The National Treasury's copy of the town's own accounts. */
export const siconfi: TownSource<SiconfiRecord> = {
  id: 'siconfi',
  yearly: true,
  async read({ town, last }, { client, year, now }) {
    const scope = { client, entityId: entityOf(town.id), year };
    const archive = new Archive(await readDeliveries(scope), last?.memo, now);
    const { movements, remarks } = await readMovements(scope, archive);
    const indicators = await readLimits(scope, archive);
    const lastMonth = movements.at(-1)?.month;
    return {
      records: [
        ...movements.map(movement => ({ movement })),
        ...remarks.map(remark => ({ remark })),
        ...indicators.map(indicator => ({ indicator })),
      ],
      dataUpTo: lastMonth ? endOfMonth(year, lastMonth) : undefined,
      memo: archive.memo,
    };
  },
};

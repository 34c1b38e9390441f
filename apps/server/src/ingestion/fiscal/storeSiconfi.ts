import type { FiscalRemark } from '@monitor-fiscal/domain/fiscal';
import { sql } from 'kysely';
import type { SiconfiRecord } from '../../sources/siconfi';
import type { Movement } from '../../sources/siconfi/movements';
import { stableId } from '../../sources/stableId';
import { compareById, inBatches } from '../changes';
import type { Store, StoreContext } from '../connector';
import { storeIndicators } from './storeIndicators';

/** Nobody can watch an entry, so one that changes or goes is simply deleted. */
async function storeEntries(movements: Movement[], { db, town, year, sourceId }: StoreContext) {
  const slice = { municipalityId: town.id, year };
  const stored = await db
    .selectFrom('fiscalEntries')
    .selectAll()
    .where(where => where.and(slice))
    .execute();
  const incoming = movements.map(each => ({
    ...each,
    ...slice,
    id: stableId(sourceId, town.id, year, each.month, each.kind, each.category),
    sourceId,
  }));
  const { added, changed, missing } = compareById(stored, incoming);
  const outdated = [...missing, ...changed.map(({ before }) => before)].map(row => row.id);
  await inBatches(outdated, ids =>
    db
      .deleteFrom('fiscalEntries')
      .where(where => where.and(slice))
      .where('id', 'in', ids)
      .execute(),
  );
  await inBatches([...added, ...changed.map(({ after }) => after)], rows =>
    db.insertInto('fiscalEntries').values(rows).execute(),
  );
}

async function storeRemarks(list: FiscalRemark[], { db, town, year }: StoreContext) {
  const remarks = JSON.stringify(list);
  await db
    .insertInto('fiscalRemarks')
    .values({ municipalityId: town.id, year, remarks })
    .onConflict(conflict =>
      conflict
        .columns(['municipalityId', 'year'])
        .doUpdateSet({ remarks })
        .where(sql<boolean>`fiscal_remarks.remarks <> excluded.remarks`),
    )
    .execute();
}

export const storeSiconfi: Store<SiconfiRecord> = async (records, context) => {
  const movements = records.flatMap(each => ('movement' in each ? each.movement : []));
  const remarks = records.flatMap(each => ('remark' in each ? each.remark : []));
  const indicators = records.flatMap(each => ('indicator' in each ? each.indicator : []));
  await storeEntries(movements, context);
  await storeRemarks(remarks, context);
  await storeIndicators(indicators, context);
};

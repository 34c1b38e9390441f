import type { DeclaredIndicator } from '../../sources/indicators';
import { stableId } from '../../sources/stableId';
import { compareById } from '../changes';
import type { Store } from '../connector';

export const storeIndicators: Store<DeclaredIndicator> = async (declared, context) => {
  const { db, town, year, sourceId } = context;
  const slice = { municipalityId: town.id, year, sourceId };
  const stored = await db
    .selectFrom('indicatorReadings')
    .selectAll()
    .where(where => where.and(slice))
    .execute();
  const incoming = declared.map(each => ({
    ...each,
    ...slice,
    // Neither year nor source is in the key, so a watched indicator follows its newest value.
    id: stableId('indicator', town.id, each.code),
    withdrawn: false,
  }));
  const { added, changed, missing } = compareById(stored, incoming);
  const rows = [
    ...added,
    ...changed.map(({ after }) => after),
    ...missing.filter(row => !row.withdrawn).map(row => ({ ...row, withdrawn: true })),
  ];
  if (rows.length > 0) {
    await db
      .insertInto('indicatorReadings')
      .values(rows)
      .onConflict(conflict =>
        conflict.columns(['municipalityId', 'id', 'year', 'sourceId']).doUpdateSet(({ ref }) => ({
          throughMonth: ref('excluded.throughMonth'),
          value: ref('excluded.value'),
          ownMinimum: ref('excluded.ownMinimum'),
          withdrawn: ref('excluded.withdrawn'),
        })),
      )
      .execute();
  }
};

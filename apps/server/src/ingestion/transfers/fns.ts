import type { WithheldRecord } from '@monitor-fiscal/domain/payments';
import { readFns } from '../../sources/fns';
import { compareById, inBatches } from '../changes';
import type { StoreContext } from '../connector';
import { connectTransfers } from './connect';
import { storeTransfers } from './store';

/** Nobody can watch or annotate these, so one that is gone is deleted. */
async function storeWithheld(records: WithheldRecord[], { db, town, year }: StoreContext) {
  const slice = { municipalityId: town.id, year };
  const stored = await db
    .selectFrom('withheldAmounts')
    .selectAll()
    .where(where => where.and(slice))
    .execute();
  const { added, changed, missing } = compareById(stored, records);
  const replaced = changed.map(({ after }) => after);
  await inBatches(
    [...missing, ...replaced].map(row => row.id),
    ids => db.deleteFrom('withheldAmounts').where('id', 'in', ids).execute(),
  );
  await inBatches(
    [...added, ...replaced].map(row => ({ ...row, ...slice })),
    rows => db.insertInto('withheldAmounts').values(rows).execute(),
  );
}

export const fnsConnector = connectTransfers('fns', async ({ town }, context) => {
  const reading = await readFns(town, context);
  return {
    ...reading,
    async store(where) {
      await storeWithheld(reading.withheld, where);
      return storeTransfers(reading.transfers, where);
    },
  };
});

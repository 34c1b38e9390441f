import { sumCents } from '@monitor-fiscal/domain';
import type { AmendmentRow } from '../../database/tables/projects';
import type { Db } from '../../database/transaction';
import type { AmendmentRecord } from '../../sources/projectRecords';
import type { Town } from '../../sources/source';
import { compareById, inBatches } from '../changes';
import type { Arrivals, Store, StoreContext } from '../connector';

const forWriting = (row: AmendmentRow) => ({ ...row, plan: row.plan && JSON.stringify(row.plan) });

async function storePayments(records: AmendmentRecord[], { db, town }: StoreContext) {
  const incoming = records.flatMap(({ id: amendmentId, payments }) =>
    payments.map(payment => ({ ...payment, amendmentId, municipalityId: town.id })),
  );
  const read = new Set(records.map(record => record.id));
  const stored = await db
    .selectFrom('amendmentPayments')
    .selectAll()
    .where('municipalityId', '=', town.id)
    .execute();
  const { added, changed, missing } = compareById(
    stored.filter(payment => read.has(payment.amendmentId)),
    incoming,
  );
  await inBatches(added, batch => db.insertInto('amendmentPayments').values(batch).execute());
  for (const { after } of changed) {
    await db.updateTable('amendmentPayments').set(after).where('id', '=', after.id).execute();
  }
  await inBatches(
    missing.map(payment => payment.id),
    ids => db.deleteFrom('amendmentPayments').where('id', 'in', ids).execute(),
  );
  return added.map(payment => payment.id);
}

/** Makes the amendments that `covers` picks match the records. All others are left as they are. */
export async function publishAmendments(
  records: AmendmentRecord[],
  covers: (stored: AmendmentRow) => boolean,
  context: StoreContext,
): Promise<Arrivals> {
  const { db, town } = context;
  const incoming = records.map(({ payments, ...record }): AmendmentRow => ({
    ...record,
    municipalityId: town.id,
    paidCents: sumCents(payments, payment => payment.amountCents),
    withdrawn: false,
  }));
  const stored = await db
    .selectFrom('amendments')
    .selectAll()
    .where('municipalityId', '=', town.id)
    .execute();
  const { added, changed, missing } = compareById(stored, incoming);
  await inBatches(added.map(forWriting), batch =>
    db.insertInto('amendments').values(batch).execute(),
  );
  for (const { after } of changed) {
    await db.updateTable('amendments').set(forWriting(after)).where('id', '=', after.id).execute();
  }
  await inBatches(
    missing.filter(row => covers(row) && !row.withdrawn).map(row => row.id),
    ids => db.updateTable('amendments').set({ withdrawn: true }).where('id', 'in', ids).execute(),
  );
  return { amendmentPaymentIds: await storePayments(records, context) };
}

export const storeSpecialTransfers: Store<AmendmentRecord> = (records, context) =>
  publishAmendments(records, stored => stored.type === 'special', context);

/** The town's special transfers as their source last gave them. */
export async function readSpecialTransfers(db: Db, town: Town): Promise<AmendmentRecord[]> {
  const rows = await db
    .selectFrom('amendments')
    .selectAll()
    .where(where => where.and({ municipalityId: town.id, type: 'special', withdrawn: false }))
    .execute();
  const payments = await db
    .selectFrom('amendmentPayments')
    .select(['id', 'amendmentId', 'date', 'amountCents', 'document'])
    .where('municipalityId', '=', town.id)
    .execute();
  return rows.map(row => ({
    ...row,
    payments: payments.filter(payment => payment.amendmentId === row.id),
  }));
}

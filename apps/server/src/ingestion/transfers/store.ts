import { foldText, type Instant } from '@monitor-fiscal/domain';
import type { TransferRecord } from '@monitor-fiscal/domain/payments';
import { compareById, inBatches } from '../changes';
import type { Arrivals, StoreContext } from '../connector';

const SEARCHED_FIELDS = [
  ...(['program', 'subProgram', 'groupName', 'instalment', 'payeeName', 'payeeCnpj'] as const),
  ...(['bankOrder', 'ordinance', 'caseNumber', 'proposalNumber', 'account'] as const),
];

function withSearchText(record: TransferRecord) {
  const words = [
    ...SEARCHED_FIELDS.map(field => record[field]),
    ...(record.parts ?? []).map(part => part.label),
  ];
  return { ...record, searchText: foldText(words.filter(Boolean).join(' ')) };
}

const toColumns = <Row extends TransferRecord>(row: Row) => ({
  ...row,
  parts: row.parts && JSON.stringify(row.parts),
});

/** What a change leaves on the row for its reader to see. */
function traceOf(before: TransferRecord, after: TransferRecord, at: Instant) {
  const corrected = before.amountCents !== after.amountCents && !before.provisional;
  return {
    ...(corrected && { previousAmountCents: before.amountCents, correctedAt: at }),
    ...(before.withdrawn !== after.withdrawn && { withdrawnAt: after.withdrawn ? at : null }),
  };
}

export const isCounted = (record: TransferRecord) =>
  record.scope === 'federal' && !record.withdrawn;

const isMoneyIn = (record: TransferRecord) => isCounted(record) && record.amountCents > 0;

/**
 * Makes one source's year match `records`. A stored row that they lack is withdrawn, never
 * deleted, provided that the reading `covers` it.
 */
export async function storeTransfers(
  records: TransferRecord[],
  { db, town, sourceId, year, now }: StoreContext,
  covers: (stored: TransferRecord) => boolean = () => true,
): Promise<Arrivals> {
  const at = now.toISOString();
  const stored = await db
    .selectFrom('transfers')
    .selectAll()
    .where('municipalityId', '=', town.id)
    .where('sourceId', '=', sourceId as TransferRecord['sourceId'])
    .where('year', '=', year)
    .execute();
  const { added, changed, missing } = compareById(stored, records.map(withSearchText));

  await inBatches(added, batch =>
    db
      .insertInto('transfers')
      .values(batch.map(row => ({ ...toColumns(row), municipalityId: town.id, year })))
      .execute(),
  );
  for (const { before, after } of changed) {
    await db
      .updateTable('transfers')
      .set({ ...toColumns(after), ...traceOf(before, after, at) })
      .where('id', '=', after.id)
      .execute();
  }
  const gone = missing.filter(row => !row.withdrawn && covers(row)).map(row => row.id);
  await inBatches(gone, ids =>
    db
      .updateTable('transfers')
      .set({ withdrawn: true, withdrawnAt: at })
      .where('id', 'in', ids)
      .execute(),
  );
  return { transferIds: added.filter(isMoneyIn).map(record => record.id) };
}

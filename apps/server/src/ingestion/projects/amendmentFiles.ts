import { sumCents, toCents } from '@monitor-fiscal/domain';
import { firstWholeYear } from '@monitor-fiscal/domain/amendments';
import { sql } from 'kysely';
import type { AmendmentRecord, PaymentRecord } from '../../sources/projectRecords';
import type { Store } from '../connector';
import { publishAmendments } from './amendments';

/** A bank order that shows in two files, or nets to nothing, is still at most one payment. */
function netPayments(payments: PaymentRecord[]): PaymentRecord[] {
  const netted = new Map<string, PaymentRecord>();
  for (const payment of payments) {
    const first = netted.get(payment.id) ?? { ...payment, amountCents: 0 };
    const amountCents = sumCents([first, payment], each => each.amountCents);
    netted.set(payment.id, { ...first, amountCents });
  }
  return [...netted.values()].filter(payment => payment.amountCents !== 0);
}

/** The oldest file describes the amendment, and every file adds its documents. */
function addUp(sharesOldestFirst: AmendmentRecord[]): AmendmentRecord[] {
  const totals = new Map<string, AmendmentRecord>();
  for (const share of sharesOldestFirst) {
    const total = totals.get(share.id) ?? { ...share, committedCents: 0, payments: [] };
    totals.set(share.id, {
      ...total,
      committedCents: toCents(total.committedCents + share.committedCents),
      payments: netPayments([...total.payments, ...share.payments]),
    });
  }
  return [...totals.values()];
}

/** Replaces one year's file, then publishes the amendments whose every file is held. */
export const storeAmendmentFile: Store<AmendmentRecord> = async (records, context) => {
  const { db, town, year, today } = context;
  const shares = JSON.stringify(records);
  await db
    .insertInto('amendmentFiles')
    .values({ municipalityId: town.id, year, shares })
    .onConflict(conflict =>
      conflict
        .columns(['municipalityId', 'year'])
        .doUpdateSet({ shares })
        .where(sql<boolean>`amendment_files.shares <> excluded.shares`),
    )
    .execute();
  const files = await db
    .selectFrom('amendmentFiles')
    .select(['year', sql<AmendmentRecord[]>`shares`.as('shares')])
    .where('municipalityId', '=', town.id)
    .orderBy('year')
    .execute();

  const yearsHeld = files.map(file => file.year);
  const since = firstWholeYear(yearsHeld, today);
  return publishAmendments(
    addUp(files.flatMap(file => file.shares)).filter(amendment => amendment.year >= since),
    stored => stored.type !== 'special' && stored.year >= since,
    context,
  );
};

import { type Cents, type Day, toCents } from '@monitor-fiscal/domain';
import type { AmendmentType } from '@monitor-fiscal/domain/amendments';
import type { AmendmentRecord, PaymentRecord } from '../projectRecords';
import { stableId } from '../stableId';

/** One checked row. A commitment has no bank order. Tuples, because a file has so many to hold. */
export type Movement = [
  amendment: [code: string, type: AmendmentType, year: number, author: string, object: string],
  cents: Cents,
  bankOrder?: [document: string, date: Day],
];

const emptyShare = (
  townId: string,
  [code, type, year, author, object]: Movement[0],
): AmendmentRecord => ({
  id: stableId('amendments', townId, code),
  type,
  year,
  code,
  author,
  object,
  committedCents: 0,
  actionPlan: null,
  plan: null,
  sourceRef: code,
  payments: [],
});

/** One town's movements in one yearly file, added up by amendment. */
export function sharesOf(townId: string, movements: Movement[]): AmendmentRecord[] {
  const shares = new Map<string, AmendmentRecord>();
  const payments = new Map<string, PaymentRecord>();
  for (const [amendment, cents, bankOrder] of movements) {
    const [code] = amendment;
    const share = shares.get(code) ?? emptyShare(townId, amendment);
    shares.set(code, share);
    if (!bankOrder) {
      share.committedCents = toCents(share.committedCents + cents);
      continue;
    }
    const [document, date] = bankOrder;
    const id = stableId('amendments', townId, code, document);
    let payment = payments.get(id);
    if (!payment) {
      payment = { id, date, amountCents: 0, document };
      payments.set(id, payment);
      share.payments.push(payment);
    }
    // Two identical rows in one bank order are two real amounts, so rows are summed, never merged.
    payment.amountCents = toCents(payment.amountCents + cents);
  }
  return [...shares.values()];
}

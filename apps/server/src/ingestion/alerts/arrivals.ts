import type { Day } from '@monitor-fiscal/domain';
import { addArrivals, type ArrivalFact } from '@monitor-fiscal/domain/tracking';
import type { RuleRow } from '../../database/tables/tracking';
import { idAmong, nameOfProgram, readTargets } from '../../database/targets';
import type { Arrivals } from '../connector';
import { programsOfRules } from './activeRules';
import { type Entry, type Evaluation, fireEntries } from './entries';

type Arrived = Omit<Entry, 'rule'> & { fact: ArrivalFact };

const single = ({ date, amountCents }: { date: Day; amountCents: number }) => ({
  count: 1,
  totalCents: amountCents,
  from: date,
  to: date,
});

/** One for each subject, with the total. It opens the first of its rows. */
function totalled(rows: Arrived[]): Arrived[] {
  const totals = new Map<string, Arrived>();
  for (const row of rows) {
    const soFar = totals.get(row.subject);
    totals.set(row.subject, soFar ? { ...soFar, fact: addArrivals(soFar.fact, row.fact) } : row);
  }
  return [...totals.values()];
}

async function arrivedTransfers({ db }: Evaluation, ids: string[], since: Day) {
  const rows = await db
    .selectFrom('transfers')
    .select(['id', 'fund', 'programId', 'program', 'date', 'amountCents'])
    .where(idAmong(ids))
    .where(where => where.and({ scope: 'federal', withdrawn: false }))
    .where('amountCents', '>', 0)
    .where('date', '>=', since)
    .orderBy('amountCents', 'desc')
    .execute();
  return rows.map((row): Arrived => ({
    subject: row.programId,
    entityId: row.id,
    name: nameOfProgram(row),
    fact: { kind: 'transfers', fund: row.fund, programId: row.programId, ...single(row) },
  }));
}

async function arrivedPayments(evaluation: Evaluation, ids: string[], since: Day) {
  const rows = await evaluation.db
    .selectFrom('amendmentPayments')
    .select(['amendmentId', 'date', 'amountCents'])
    .where(idAmong(ids))
    .where('amountCents', '>', 0)
    .where('date', '>=', since)
    .execute();
  const amendmentIds = rows.map(row => row.amendmentId);
  const amendments = await readTargets(evaluation, 'amendment', amendmentIds);
  const names = new Map(amendments.map(({ target }) => [target.id, target.name]));
  return rows.flatMap(({ amendmentId: id, ...row }): Arrived[] => {
    const name = names.get(id);
    const fact = { kind: 'payments' as const, ...single(row) };
    return name ? [{ subject: id, entityId: id, name, fact }] : [];
  });
}

/** Money that comes later the same day joins that day's entry, with no second push. */
async function addToTodaysEntry({ db, today, now }: Evaluation, entry: Entry & Arrived) {
  const { rule, subject } = entry;
  const key = { memberId: rule.memberId, ruleId: rule.id, subject, day: today };
  const { id, fact } = await db
    .selectFrom('alertEvents')
    .select(['id', 'fact'])
    .where(where => where.and(key))
    .executeTakeFirstOrThrow();
  const total = 'totalCents' in fact ? addArrivals(fact, entry.fact) : entry.fact;
  await db
    .updateTable('alertEvents')
    .set({ fact: JSON.stringify(total), firedAt: now.toISOString(), read: false })
    .where('id', '=', id)
    .execute();
}

/** Fires the rules about money that a store has just seen for the first time. */
export async function announceArrivals(
  evaluation: Evaluation,
  allRules: RuleRow[],
  { transferIds = [], amendmentPaymentIds = [] }: Arrivals,
  since: Day,
): Promise<void> {
  const rules = allRules.filter(
    ({ condition }) =>
      (condition === 'new_transfer' && transferIds.length > 0) ||
      (condition === 'payment_received' && amendmentPaymentIds.length > 0),
  );
  if (rules.length === 0) {
    return;
  }
  const [programs, transfers, payments] = await Promise.all([
    programsOfRules(evaluation, rules),
    arrivedTransfers(evaluation, transferIds, since).then(totalled),
    arrivedPayments(evaluation, amendmentPaymentIds, since).then(totalled),
  ]);
  const entries = rules.flatMap(rule => {
    const only = rule.entityId && (programs.get(rule.entityId) ?? rule.entityId);
    return (rule.condition === 'new_transfer' ? transfers : payments)
      .filter(({ subject }) => !only || subject === only)
      .map(arrived => ({ ...arrived, rule }));
  });
  const fired = await fireEntries(evaluation, entries);
  for (const entry of entries.filter(each => !fired.has(each))) {
    await addToTodaysEntry(evaluation, entry);
  }
}

import { Refusal } from '@monitor-fiscal/domain';
import { type PayeeClass, SCOPE_OF_PAYEE_CLASS } from '@monitor-fiscal/domain/payments';
import { sql } from 'kysely';
import { markDataChanged } from '../../database/dataVersion';
import type { Db } from '../../database/transaction';
import type { FndeReading } from '../../sources/fnde';
import { inBatches } from '../changes';

const classInForce = sql<PayeeClass>`coalesce(staff_class, inferred_class)`.as('payeeClass');

const payeesOf = (db: Db, municipalityId: string) =>
  db.selectFrom('fndePayees').where('municipalityId', '=', municipalityId);

/** Moves every year of a payee's money to where its class puts it. */
async function applyClass(db: Db, municipalityId: string, cnpj: string, payeeClass: PayeeClass) {
  const scope = SCOPE_OF_PAYEE_CLASS[payeeClass];
  const { numUpdatedRows } = await db
    .updateTable('transfers')
    .set({ scope })
    .where(where => where.and({ municipalityId, sourceId: 'fnde', payeeCnpj: cnpj }))
    .where('scope', '!=', scope)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

export async function readStaffClasses(db: Db, municipalityId: string) {
  const rows = await payeesOf(db, municipalityId)
    .select(['cnpj', classInForce])
    .where('staffClass', 'is not', null)
    .execute();
  return new Map(rows.map(row => [row.cnpj, row.payeeClass]));
}

/** Resolves to the class in force for each CNPJ, which staff cannot change until the commit. */
export async function storePayees(db: Db, municipalityId: string, payees: FndeReading['payees']) {
  const rows = await payeesOf(db, municipalityId).selectAll().forUpdate().execute();
  const stored = new Map(rows.map(row => [row.cnpj, row]));
  await inBatches(
    payees.filter(payee => !stored.has(payee.cnpj)).map(payee => ({ ...payee, municipalityId })),
    batch => db.insertInto('fndePayees').values(batch).execute(),
  );
  const classes = new Map<string, PayeeClass>();
  for (const { cnpj, name, inferredClass } of payees) {
    const before = stored.get(cnpj);
    const payeeClass = before?.staffClass ?? inferredClass;
    classes.set(cnpj, payeeClass);
    if (before && (before.name !== name || before.inferredClass !== inferredClass)) {
      await db
        .updateTable('fndePayees')
        .set({ name, inferredClass })
        .where(where => where.and({ municipalityId, cnpj }))
        .execute();
      await applyClass(db, municipalityId, cnpj, payeeClass);
    }
  }
  return classes;
}

/** Largest first, with what each was paid over all the years held. */
export function listPayees(db: Db, municipalityId: string) {
  const paid = db
    .selectFrom('transfers')
    .select(['payeeCnpj', sql<number>`sum(amount_cents)`.as('cents')])
    .where(where => where.and({ municipalityId, sourceId: 'fnde', withdrawn: false }))
    .groupBy('payeeCnpj');
  return payeesOf(db, municipalityId)
    .leftJoin(paid.as('paid'), 'paid.payeeCnpj', 'cnpj')
    .select(['cnpj', 'name', 'inferredClass', 'staffClass', classInForce])
    .select(sql<number>`coalesce(paid.cents, 0)`.as('paidCents'))
    .orderBy('paidCents', 'desc')
    .orderBy('cnpj')
    .execute();
}

/** Takes effect at once, on every year. Null goes back to the inferred class. */
export async function setPayeeClass(
  db: Db,
  municipalityId: string,
  cnpj: string,
  staffClass: PayeeClass | null,
) {
  const payee = await db
    .updateTable('fndePayees')
    .set({ staffClass })
    .where(where => where.and({ municipalityId, cnpj }))
    .returning(['name', classInForce])
    .executeTakeFirst();
  if (!payee) {
    throw new Refusal('not_found', `The FNDE lists no payee ${cnpj} in ${municipalityId}.`, 'cnpj');
  }
  const moved = await applyClass(db, municipalityId, cnpj, payee.payeeClass);
  await markDataChanged(db, municipalityId);
  return { ...payee, moved };
}

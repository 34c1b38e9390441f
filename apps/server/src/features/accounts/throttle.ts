import { Refusal } from '@monitor-fiscal/domain';
import { addMinutes } from 'date-fns';
import { sql } from 'kysely';
import type { Db } from '../../database/transaction';
import { hashToken } from './tokens';

const LIMITS = {
  guessesAtOneAccountFromOnePlace: { most: 10, minutes: 15 },
  guessesAtOneAccount: { most: 30, minutes: 15 },
  guessesFromOnePlace: { most: 100, minutes: 15 },
  resetMailsToOneAccount: { most: 3, minutes: 60 },
  invitesFromOneOrganization: { most: 500, minutes: 24 * 60 },
};

export interface Counter {
  limit: keyof typeof LIMITS;
  subject: string;
}

const keyOf = ({ limit, subject }: Counter) => hashToken(`${limit} ${subject}`);

/** Counts one attempt and tells whether it is within the limit. Every process shares the count. */
export async function countAttempt(db: Db, counter: Counter, now: Date): Promise<boolean> {
  const { most, minutes } = LIMITS[counter.limit];
  const isOver = sql`attempt_counts.resets_at <= ${now.toISOString()}`;
  const { count } = await db
    .insertInto('attemptCounts')
    .values({ key: keyOf(counter), count: 1, resetsAt: addMinutes(now, minutes).toISOString() })
    .onConflict(conflict =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${isOver} then 1 else attempt_counts.count + 1 end`,
        resetsAt: sql`case when ${isOver} then excluded.resets_at else attempt_counts.resets_at end`,
      }),
    )
    .returning('count')
    .executeTakeFirstOrThrow();
  return count <= most;
}

export async function uncountAttempt(db: Db, counter: Counter): Promise<void> {
  await db
    .updateTable('attemptCounts')
    .set({ count: sql`greatest(count - 1, 0)` })
    .where('key', '=', keyOf(counter))
    .execute();
}

export async function clearAttempts(db: Db, counter: Counter): Promise<void> {
  await db.deleteFrom('attemptCounts').where('key', '=', keyOf(counter)).execute();
}

export const tooManyAttempts = ({ limit }: Counter): Refusal =>
  new Refusal(
    'too_many_requests',
    `Too many attempts; wait up to ${LIMITS[limit].minutes} minutes`,
  );

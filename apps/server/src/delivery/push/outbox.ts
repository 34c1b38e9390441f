import { randomUUID } from 'node:crypto';
import type { Db } from '../../database/transaction';

/** Part of the caller's transaction. A member who already has a push from this run gets no other. */
export async function queuePushes(db: Db, memberIds: Set<string>, runId: string, now: Date) {
  if (memberIds.size === 0) {
    return;
  }
  const at = now.toISOString();
  await db
    .insertInto('pushOutbox')
    .values(
      [...memberIds].map(memberId => ({
        id: randomUUID(),
        memberId,
        runId,
        createdAt: at,
        dueAt: at,
      })),
    )
    .onConflict(conflict => conflict.constraint('once_a_run').doNothing())
    .execute();
}

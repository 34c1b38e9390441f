import { randomUUID } from 'node:crypto';
import { SESSION_DAYS } from '@monitor-fiscal/domain/accounts';
import { addDays } from 'date-fns';
import type { Db } from '../../database/transaction';
import { hashToken, newToken } from './tokens';
import type { Viewer } from './viewer';

const expiryFrom = (now: Date) => addDays(now, SESSION_DAYS).toISOString();

export async function startSession(db: Db, memberId: string, now: Date) {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({
      id: randomUUID(),
      memberId,
      tokenHash: hashToken(token),
      createdAt: now.toISOString(),
      expiresAt: expiryFrom(now),
    })
    .execute();
  return { token };
}

/** True at most once a day, so that keeping a session alive seldom costs a write. */
export const isDueForExtension = (viewer: Viewer, now: Date): boolean =>
  new Date(viewer.sessionExpiresAt) < addDays(now, SESSION_DAYS - 1);

export async function extendSession(db: Db, id: string, now: Date): Promise<void> {
  await db.updateTable('sessions').set('expiresAt', expiryFrom(now)).where('id', '=', id).execute();
}

export async function endSession(db: Db, id: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', id).execute();
}

export async function endOtherSessions(db: Db, memberId: string, keptId?: string): Promise<void> {
  const all = db.deleteFrom('sessions').where('memberId', '=', memberId);
  await (keptId ? all.where('id', '!=', keptId) : all).execute();
}

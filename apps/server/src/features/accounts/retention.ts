import { RETENTION_DAYS } from '@monitor-fiscal/domain/accounts';
import { subDays } from 'date-fns';
import type { Db } from '../../database/transaction';
import { eraseMailFilesBefore } from '../../delivery/mail/transport';
import type { Services } from '../../services';

/** Erases what the privacy notice says is no longer kept. */
export async function enforceRetention({ database, settings, clock }: Services): Promise<void> {
  const now = clock();
  const instant = now.toISOString();
  const cutOff = (what: keyof typeof RETENTION_DAYS) =>
    subDays(now, RETENTION_DAYS[what]).toISOString();
  const membersPast = (status: 'removed' | 'invited', since: string) => (db: Db) =>
    db.deleteFrom('members').where('status', '=', status).where('statusSince', '<', since);

  const deletions = [
    membersPast('removed', cutOff('removedMember')),
    membersPast('invited', cutOff('unansweredInvite')),
    (db: Db) => db.deleteFrom('sessions').where('expiresAt', '<', instant),
    (db: Db) => db.deleteFrom('accountLinks').where('expiresAt', '<', instant),
    (db: Db) => db.deleteFrom('attemptCounts').where('resetsAt', '<', instant),
    (db: Db) => db.deleteFrom('signInPlaces').where('lastUsedAt', '<', cutOff('signInPlace')),
    (db: Db) => db.deleteFrom('auditEntries').where('at', '<', cutOff('auditEntry')),
  ];
  // One transaction each, so that a sign-in never waits for the whole sweep.
  for (const deletion of deletions) {
    await database.asAccounts<unknown>(db => deletion(db).execute());
  }
  await database.asJobs(db =>
    db
      .deleteFrom('mailOutbox')
      .where('state', '!=', 'queued')
      .where('dedupeKey', 'is', null)
      .where('queuedAt', '<', cutOff('mail'))
      .execute(),
  );
  await eraseMailFilesBefore(settings, cutOff('mail'));
}

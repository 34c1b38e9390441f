import { RETENTION_DAYS } from '@monitor-fiscal/domain/accounts';
import { addDays, addMinutes } from 'date-fns';
import type { Updateable } from 'kysely';
import * as z from 'zod';
import type { Tables } from '../../database/tables';
import type { Db } from '../../database/transaction';
import type { Services } from '../../services';
import { type MailSender, mailSenderFor, type OutgoingMail } from './transport';

/** Longer than any conversation with a mail server. After it, a dead worker's mail is free again. */
const CLAIM_MINUTES = 10;
const LONGEST_WAIT_MINUTES = 60;
const ERASED = { recipient: '', subject: '', body: '' };

const claimNext = (db: Db, now: Date) =>
  db
    .updateTable('mailOutbox')
    .set(row => ({
      dueAt: addMinutes(now, CLAIM_MINUTES).toISOString(),
      attempts: row('attempts', '+', 1),
    }))
    .where('id', '=', query =>
      query
        .selectFrom('mailOutbox')
        .select('id')
        .where('state', '=', 'queued')
        .where('dueAt', '<=', now.toISOString())
        .orderBy('dueAt')
        .limit(1)
        .forUpdate()
        .skipLocked(),
    )
    .returning(['id', 'recipient', 'subject', 'body', 'queuedAt', 'attempts'])
    .executeTakeFirst();

// The codes alone: a mail server's sentence usually quotes the address.
const failureSchema = z
  .object({ code: z.string(), command: z.string().optional(), responseCode: z.number().optional() })
  .catch({ code: 'unknown' });

async function attempt(
  send: MailSender,
  mail: OutgoingMail & { attempts: number },
  { clock, log }: Services,
): Promise<Updateable<Tables['mailOutbox']>> {
  try {
    await send(mail);
    return { state: 'sent', ...ERASED };
  } catch (error) {
    const { code, command, responseCode } = failureSchema.parse(error);
    const lastError = [code, command, responseCode].filter(Boolean).join(' ');
    const retryAt = addMinutes(clock(), Math.min(2 ** (mail.attempts - 1), LONGEST_WAIT_MINUTES));
    // Other permanent refusals, such as a wrong login, are the operator's to mend.
    const noSuchMailbox = command === 'RCPT TO' && responseCode === 550;
    const givenUp = noSuchMailbox || retryAt > addDays(mail.queuedAt, RETENTION_DAYS.mail);
    log.warn(
      { mail: mail.id, attempts: mail.attempts, cause: lastError, givenUp },
      'A mail was not sent',
    );
    return givenUp
      ? { state: 'failed', lastError, ...ERASED }
      : { dueAt: retryAt.toISOString(), lastError };
  }
}

/** Sends what is due. Safe on many workers, and holds no database session while it sends. */
export async function deliverMail(services: Services, signal?: AbortSignal): Promise<void> {
  const { database, settings, clock } = services;
  while (!signal?.aborted) {
    const mail = await database.asJobs(db => claimNext(db, clock()));
    if (!mail) {
      return;
    }
    const outcome = await attempt(mailSenderFor(settings), mail, services);
    await database.asJobs(db =>
      db.updateTable('mailOutbox').set(outcome).where('id', '=', mail.id).execute(),
    );
  }
}

import { randomUUID } from 'node:crypto';
import type { Db } from '../../database/transaction';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** A second mail with the same key is never sent. It is kept for ever, so use ids alone. */
  dedupeKey?: string;
}

/** Part of the caller's transaction, under any role: the mail goes out only if that commits. */
export async function queueMail(db: Db, mail: Mail, now: Date): Promise<void> {
  await db
    .insertInto('mailOutbox')
    .values({
      id: randomUUID(),
      dedupeKey: mail.dedupeKey,
      recipient: mail.to,
      subject: mail.subject,
      body: mail.text,
      queuedAt: now.toISOString(),
      dueAt: now.toISOString(),
    })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

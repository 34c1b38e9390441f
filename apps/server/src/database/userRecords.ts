import { alertTitle } from '@monitor-fiscal/domain/tracking';
import { sql } from 'kysely';
import type { Db } from './transaction';

/** Everything a member wrote or was sent. Call it under the member's role, which picks the rows. */
export async function exportUserRecords(db: Db) {
  const [watchItems, notes, alertRules, events, supportMessages, pushTokens] = await Promise.all([
    db.selectFrom('watchItems').selectAll().orderBy('createdAt').execute(),
    db
      .selectFrom('notes')
      .selectAll()
      .where('memberId', '=', sql<string>`viewer_member_id()`)
      .orderBy('createdAt')
      .execute(),
    db.selectFrom('alertRules').selectAll().orderBy('createdAt').execute(),
    db
      .selectFrom('alertEvents')
      .select(['id', 'ruleId', 'firedAt', 'entityType', 'entityId', 'read', 'name', 'fact'])
      .orderBy('firedAt')
      .execute(),
    db.selectFrom('supportMessages').selectAll().orderBy('sentAt').execute(),
    db.selectFrom('pushTokens').select(['token', 'platform']).execute(),
  ]);
  const alertEvents = events.map(({ name, fact, ...event }) => ({
    ...event,
    title: alertTitle(name, fact),
  }));
  return { watchItems, notes, alertRules, alertEvents, supportMessages, pushTokens };
}

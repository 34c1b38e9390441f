import { randomUUID } from 'node:crypto';
import type { Bilingual } from '@monitor-fiscal/domain';
import type { AlertFact } from '@monitor-fiscal/domain/tracking';
import type { RuleRow } from '../../database/tables/tracking';
import type { TownToday } from '../../database/targets';
import { queuePushes } from '../../delivery/push/outbox';
import { inBatches } from '../changes';

export interface Evaluation extends TownToday {
  now: Date;
  runId: string;
}

/** What one rule has to tell its member about one subject. */
export interface Entry {
  rule: RuleRow;
  subject: string;
  entityId: string;
  name: Bilingual;
  fact: AlertFact;
}

/** Writes the entries with their push, and resolves to those that the once-a-day rule let in. */
export async function fireEntries(evaluation: Evaluation, entries: Entry[]): Promise<Set<Entry>> {
  const { db, today, now, runId } = evaluation;
  const byId = new Map<string, Entry>(entries.map(entry => [randomUUID(), entry]));
  const fired = new Set<Entry>();
  await inBatches([...byId], async batch => {
    const rows = batch.map(([id, { rule, subject, entityId, name, fact }]) => ({
      ...{ id, subject, entityId },
      memberId: rule.memberId,
      ruleId: rule.id,
      entityType: rule.entityType,
      day: today,
      firedAt: now.toISOString(),
      name: JSON.stringify(name),
      fact: JSON.stringify(fact),
    }));
    const inserted = await db
      .insertInto('alertEvents')
      .values(rows)
      .onConflict(conflict => conflict.constraint('once_a_day').doNothing())
      .returning('id')
      .execute();
    inserted.flatMap(({ id }) => byId.get(id) ?? []).forEach(entry => fired.add(entry));
  });
  await queuePushes(db, new Set([...fired].map(({ rule }) => rule.memberId)), runId, now);
  return fired;
}

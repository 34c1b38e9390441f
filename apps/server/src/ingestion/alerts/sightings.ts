import { sql } from 'kysely';
import type { TrackingTables } from '../../database/tables/tracking';
import type { Db } from '../../database/transaction';
import { inBatches } from '../changes';
import { ruleKey } from './activeRules';

export type Sighting = TrackingTables['alertSightings'];
type SightingKey = Omit<Sighting, 'value'>;

const column = <Row>(rows: Row[], name: keyof Row) => rows.map(row => row[name]);

/** For each `ruleKey`, the last value seen of each subject. */
export async function readSightings(db: Db, rules: { memberId: string; id: string }[]) {
  const wanted = sql`unnest(${column(rules, 'memberId')}::uuid[], ${column(rules, 'id')}::uuid[])`;
  const rows = await db
    .selectFrom('alertSightings')
    .selectAll()
    .where(sql<boolean>`(member_id, rule_id) in (select * from ${wanted})`)
    .execute();
  const byRule = new Map<string, Map<string, string>>();
  for (const { memberId, ruleId, subject, value } of rows) {
    const key = ruleKey(memberId, ruleId);
    byRule.set(key, (byRule.get(key) ?? new Map<string, string>()).set(subject, value));
  }
  return byRule;
}

export const saveSightings = (db: Db, sightings: Sighting[]) =>
  inBatches(sightings, batch =>
    db
      .insertInto('alertSightings')
      .values(batch)
      .onConflict(conflict =>
        conflict
          .columns(['memberId', 'ruleId', 'subject'])
          .doUpdateSet(({ ref }) => ({ value: ref('excluded.value') })),
      )
      .execute(),
  );

export const forgetSightings = (db: Db, keys: SightingKey[]) =>
  inBatches(keys, batch =>
    db
      .deleteFrom('alertSightings')
      .where(where => where.or(batch.map(key => where.and(key))))
      .execute(),
  );

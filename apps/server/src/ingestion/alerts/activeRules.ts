import { type EntityType, subscriptionStatusOn } from '@monitor-fiscal/domain';
import type { RuleRow } from '../../database/tables/tracking';
import { readTargets, type TownToday } from '../../database/targets';

/**
 * The enabled rules of the town's active members, in organizations that are not inactive.
 * They stay locked until the commit, so two evaluations, or one and an edit, take turns.
 */
export async function lockActiveRules(
  { db, municipalityId, today }: TownToday,
  entityTypes: readonly EntityType[],
): Promise<RuleRow[]> {
  const rows = await db
    .selectFrom('alertRules as rule')
    .innerJoin('members', 'members.id', 'rule.memberId')
    .innerJoin('organizations', 'organizations.id', 'members.orgId')
    .selectAll('rule')
    .select(['subscriptionEnds', 'suspended'])
    .where('rule.municipalityId', '=', municipalityId)
    .where('rule.entityType', 'in', entityTypes)
    .where(({ ref }) => ref('rule.enabled'))
    .where('members.status', '=', 'active')
    .orderBy('rule.memberId')
    .orderBy('rule.id')
    .forNoKeyUpdate('rule')
    .execute();
  return rows.filter(row => subscriptionStatusOn(today, row) !== 'inactive');
}

/** Rule ids are unique only for one member. */
export const ruleKey = (memberId: string, ruleId: string) => `${memberId} ${ruleId}`;

/** The program of each transfer that an item rule names. */
export async function programsOfRules(town: TownToday, rules: RuleRow[]) {
  const ids = rules.flatMap(rule => (rule.entityType === 'transfer' && rule.entityId) || []);
  const found = await readTargets(town, 'transfer', ids);
  return new Map(
    found.flatMap(({ target }) => ('programId' in target ? [[target.id, target.programId]] : [])),
  );
}

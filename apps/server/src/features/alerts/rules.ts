import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '@monitor-fiscal/domain';
import {
  type AlertRule,
  MAX_ENABLED_RULES,
  MAX_RULES,
  newRuleSchema,
  type RuleFields,
  ruleFieldsSchema,
  type Target,
} from '@monitor-fiscal/domain/tracking';
import { readTargets } from '../../database/targets';
import type { Db } from '../../database/transaction';
import { refuseAtLimit, requireTarget, takeMembersTurn, townOf } from '../ownRecords';
import { orNotFound } from '../paging';
import type { MemberContext } from '../route';

export const selectRules = (db: Db) =>
  db
    .selectFrom('alertRules')
    .select(['id', 'memberId', 'createdAt', ...ruleFieldsSchema.keyof().options]);

/** Waits for an evaluation that is using the rule, and keeps the next one waiting. */
const lockRule = (db: Db, id: string) =>
  selectRules(db).where('id', '=', id).forUpdate().executeTakeFirst();

async function targetOf(context: MemberContext, rule: RuleFields): Promise<Target | null> {
  const { entityType, entityId } = rule;
  const target = entityId ? await requireTarget(context, { entityType, entityId }) : null;
  if (target?.entityType === 'indicator' && target.unit !== 'pct') {
    throw new Refusal('invalid_request', 'condition: Not a percentage indicator', 'condition');
  }
  return target;
}

const refuseOneMoreEnabled = (db: Db) =>
  refuseAtLimit(
    db.selectFrom('alertRules').where('enabled', '=', true),
    MAX_ENABLED_RULES,
    'enabled alert rules',
  );

/** A change of status is a change from what it was when the rule was made or switched on. */
async function startAfresh(context: MemberContext, rule: Omit<AlertRule, 'target'>): Promise<void> {
  const { db } = context;
  const { id: ruleId, memberId, entityId } = rule;
  await db.deleteFrom('alertSightings').where('ruleId', '=', ruleId).execute();
  if (!rule.enabled || rule.condition !== 'status_changed') {
    return;
  }
  const works = await readTargets(townOf(context), 'work', entityId ? [entityId] : undefined);
  const sightings = works.flatMap(({ target }) =>
    'status' in target ? { memberId, ruleId, subject: target.id, value: target.status } : [],
  );
  if (sightings.length > 0) {
    await db.insertInto('alertSightings').values(sightings).execute();
  }
}

export async function addRule(
  context: MemberContext,
  { id = randomUUID(), ...fields }: RuleFields & { id?: string },
): Promise<AlertRule> {
  const { db, viewer, now } = context;
  await takeMembersTurn(context);
  const existing = await lockRule(db, id);
  const target = await targetOf(context, existing ?? fields);
  if (existing) {
    return { ...existing, target };
  }
  await refuseAtLimit(db.selectFrom('alertRules'), MAX_RULES, 'alert rules');
  if (fields.enabled) {
    await refuseOneMoreEnabled(db);
  }
  const rule = { ...fields, id, memberId: viewer.member.id, createdAt: now.toISOString() };
  await db
    .insertInto('alertRules')
    .values({ ...rule, municipalityId: viewer.municipality.id })
    .execute();
  await startAfresh(context, rule);
  return { ...rule, target };
}

export async function changeRule(
  context: MemberContext,
  id: string,
  changes: Partial<RuleFields>,
): Promise<AlertRule> {
  const { db } = context;
  await takeMembersTurn(context);
  const before = orNotFound(await lockRule(db, id), 'alert rule');
  const implied = changes.scope === 'module' && { entityId: null };
  const checked = newRuleSchema.safeParse({ ...before, ...implied, ...changes });
  if (!checked.success) {
    const field = String(checked.error.issues[0]?.path[0]);
    throw new Refusal('invalid_request', `${field}: ${checked.error.issues[0]?.message}`, field);
  }
  const rule = { ...before, ...checked.data };
  const target = await targetOf(context, rule);
  if (!isDeepStrictEqual(rule, { ...before })) {
    if (rule.enabled && !before.enabled) {
      await refuseOneMoreEnabled(db);
    }
    await db.updateTable('alertRules').set(checked.data).where('id', '=', id).execute();
    await startAfresh(context, rule);
  }
  return { ...rule, target };
}

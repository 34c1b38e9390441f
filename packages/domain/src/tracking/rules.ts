import * as z from 'zod';
import {
  defineEndpoint,
  type EntityType,
  entityTypeSchema,
  idParams,
  idSchema,
  instantSchema,
  pageOf,
  pageParameters,
} from '../core';
import { clientId, targetSchema } from './target';

export const MAX_ENABLED_RULES = 50;
/** Counting those that are switched off. */
export const MAX_RULES = 500;

const conditionSchema = z.enum([
  'new_transfer',
  'late_or_short',
  'payment_received',
  'pct_below',
  'status_changed',
  'overdue',
]);
export type AlertCondition = z.infer<typeof conditionSchema>;

/** On a single transfer, a condition applies to that transfer's whole program. */
export const CONDITIONS_FOR: Record<EntityType, readonly [AlertCondition, ...AlertCondition[]]> = {
  transfer: ['new_transfer', 'late_or_short'],
  amendment: ['payment_received', 'pct_below'],
  work: ['status_changed', 'overdue', 'pct_below'],
  indicator: ['pct_below'],
};

const THRESHOLD_RANGE = 'Expected a percentage from 0 to 100';
const thresholdSchema = z.number(THRESHOLD_RANGE).min(0, THRESHOLD_RANGE).max(100, THRESHOLD_RANGE);

/** Reads `50`, `37,5`, `37.5` or `50 %`. Anything else is null. */
export function parseTypedPercentage(text: string): number | null {
  const number = /^(-?\d{1,9}(?:[.,]\d{1,2})?) ?%?$/.exec(text.trim())?.[1];
  return number === undefined ? null : Number(number.replace(',', '.'));
}

export const ruleFieldsSchema = z.object({
  scope: z.enum(['item', 'module']),
  entityType: entityTypeSchema,
  entityId: idSchema.nullable(),
  condition: conditionSchema,
  threshold: thresholdSchema.nullable(),
  enabled: z.boolean(),
});
export type RuleFields = z.infer<typeof ruleFieldsSchema>;

export const newRuleSchema = ruleFieldsSchema
  .extend({
    ...clientId,
    entityId: ruleFieldsSchema.shape.entityId.default(null),
    threshold: ruleFieldsSchema.shape.threshold.default(null),
    enabled: z.boolean().default(true),
  })
  .refine(rule => (rule.scope === 'item') === (rule.entityId !== null), {
    path: ['entityId'],
    error: 'A rule on an item names the item, and a rule on a module names none',
  })
  .refine(rule => CONDITIONS_FOR[rule.entityType].includes(rule.condition), {
    path: ['condition'],
    error: 'Does not apply to this type of item',
  })
  .refine(rule => rule.condition !== 'pct_below' || rule.threshold !== null, {
    path: ['threshold'],
    error: THRESHOLD_RANGE,
  })
  .overwrite(rule => (rule.condition === 'pct_below' ? rule : { ...rule, threshold: null }));

export const ruleChangesSchema = ruleFieldsSchema.partial();

const alertRuleSchema = ruleFieldsSchema.extend({
  id: idSchema,
  memberId: idSchema,
  createdAt: instantSchema,
  /** Null for a rule on a whole module. */
  target: targetSchema.nullable(),
});
export type AlertRule = z.infer<typeof alertRuleSchema>;

export const listAlertRules = defineEndpoint({
  method: 'GET',
  path: '/alert-rules',
  summary: "The member's alert rules, newest first",
  query: z.object(pageParameters),
  reply: pageOf(alertRuleSchema),
});

export const createAlertRule = defineEndpoint({
  method: 'POST',
  path: '/alert-rules',
  summary: 'Create an alert rule',
  body: newRuleSchema,
  reply: alertRuleSchema,
  status: 201,
});

export const updateAlertRule = defineEndpoint({
  method: 'PATCH',
  path: '/alert-rules/:id',
  summary: 'Change a rule, or switch it on or off. The result must be a valid rule',
  params: idParams,
  body: ruleChangesSchema,
  reply: alertRuleSchema,
});

export const deleteAlertRule = defineEndpoint({
  method: 'DELETE',
  path: '/alert-rules/:id',
  summary: 'Delete a rule. What it already fired stays in the inbox',
  params: idParams,
});

import {
  newRuleSchema,
  parseTypedPercentage,
  ruleFieldsSchema,
} from '@monitor-fiscal/domain/tracking';
import * as z from 'zod';

const typedRuleSchema = ruleFieldsSchema.omit({ scope: true }).extend({ threshold: z.string() });
export type TypedRule = z.infer<typeof typedRuleSchema>;

/** What the editor holds, turned into a rule and checked as the server checks it. */
export const ruleFormSchema = typedRuleSchema
  .transform((typed): z.input<typeof newRuleSchema> => ({
    ...typed,
    scope: typed.entityId ? 'item' : 'module',
    threshold: typed.condition === 'pct_below' ? parseTypedPercentage(typed.threshold) : null,
  }))
  .pipe(newRuleSchema);

import * as z from 'zod';
import { type Day, daySchema, pageParameters, typedText } from '../core';

export const FUNDS = ['health', 'education'] as const;
export const fundSchema = z.enum(FUNDS);
export type Fund = z.infer<typeof fundSchema>;

/** `federal` is what the city hall received from the Union. The other two are shown apart. */
export const transferScopeSchema = z.enum(['federal', 'school', 'shared_tax']);
export type TransferScope = z.infer<typeof transferScopeSchema>;

export const MAX_SEARCH_LENGTH = 100;
const MAX_FILTER_PROGRAMS = 100;

/** `?from=&to=` means the same as leaving them out. */
const orBlank = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess(value => (typeof value === 'string' && !value.trim() ? undefined : value), schema);

const centsParameter = z
  .string()
  .regex(/^-?\d{1,15}$/, 'Expected a whole number of cents')
  .transform(Number);

const programValue = typedText(0, 500);
const programParameter = z
  .union([programValue, z.array(programValue).max(MAX_FILTER_PROGRAMS)])
  .transform(given => [given].flat().filter(value => value.trim()))
  .describe('A program id or official name. Repeat it for several, or join ids with commas.');

const filterFields = {
  fund: orBlank(fundSchema.optional()),
  scope: orBlank(transferScopeSchema.default('federal')),
  from: orBlank(daySchema.optional()),
  to: orBlank(daySchema.optional()),
  program: orBlank(programParameter.optional()),
  minCents: orBlank(centsParameter.optional()),
  maxCents: orBlank(centsParameter.optional()),
  q: orBlank(typedText(0, MAX_SEARCH_LENGTH).optional()),
};

interface Bounds {
  from?: Day;
  to?: Day;
  minCents?: number;
  maxCents?: number;
}

/** The upper bounds that are below their lower ones. The filter sheet and the API both ask. */
export function reversedBounds({ from, to, minCents, maxCents }: Bounds): ('to' | 'maxCents')[] {
  return [
    ...(from && to && from > to ? (['to'] as const) : []),
    ...((minCents ?? -Infinity) > (maxCents ?? Infinity) ? (['maxCents'] as const) : []),
  ];
}

function refuseReversedBounds(bounds: Bounds, context: z.RefinementCtx) {
  for (const field of reversedBounds(bounds)) {
    const message = field === 'to' ? 'Cannot be before from' : 'Cannot be below minCents';
    context.addIssue({ code: 'custom', path: [field], message });
  }
}

// All strict: a misspelt filter that was ignored would give a wrong total.
export const transferFilterSchema = z.strictObject(filterFields).superRefine(refuseReversedBounds);
export type TransferFilter = Partial<z.output<typeof transferFilterSchema>>;

export const transferPageQuery = z
  .strictObject({ ...filterFields, ...pageParameters, limit: orBlank(pageParameters.limit) })
  .superRefine(refuseReversedBounds);

export const programChoicesQuery = z.strictObject({
  fund: filterFields.fund,
  scope: filterFields.scope,
});

export const dayRangeQuery = z
  .strictObject({ from: daySchema, to: daySchema })
  .superRefine(refuseReversedBounds);

import * as z from 'zod';
import { centsSchema, daySchema, entityTypeSchema, idSchema } from '../core';
import { indicatorSchema } from '../indicators';
import { workSchema } from '../works';

/** The app makes the id, so sending a record twice creates it once. Without one, the server does. */
export const clientId = { id: idSchema.optional() };

export const bilingualSchema = z.object({ pt: z.string(), en: z.string() });

export const targetRefSchema = z.object({ entityType: entityTypeSchema, entityId: idSchema });
export type TargetRef = z.infer<typeof targetRefSchema>;

const common = z.object({ id: idSchema, name: bilingualSchema, withdrawn: z.boolean() });

/** An official record as it stands now, in brief. */
export const targetSchema = z.discriminatedUnion('entityType', [
  common.extend({
    entityType: z.literal('transfer'),
    programId: z.string(),
    date: daySchema,
    amountCents: centsSchema,
  }),
  common.extend({
    entityType: z.literal('amendment'),
    committedCents: centsSchema,
    paidCents: centsSchema,
    executionPct: z.number().nullable(),
  }),
  common.extend({
    entityType: z.literal('work'),
    ...workSchema.pick({ pctComplete: true, status: true, plannedEnd: true }).shape,
  }),
  common.extend({
    entityType: z.literal('indicator'),
    ...indicatorSchema.pick({
      value: true,
      unit: true,
      year: true,
      throughMonth: true,
      verdict: true,
    }).shape,
  }),
]);
export type Target = z.infer<typeof targetSchema>;

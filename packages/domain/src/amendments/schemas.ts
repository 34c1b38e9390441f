import * as z from 'zod';
import {
  centsSchema,
  daySchema,
  defineEndpoint,
  idParams,
  idSchema,
  municipalityIdSchema,
  pageOf,
  pageParameters,
  yearParameter,
} from '../core';

export const AMENDMENT_TYPES = [
  'individual',
  'caucus',
  'rapporteur',
  'committee',
  'special',
] as const;
const amendmentTypeSchema = z.enum(AMENDMENT_TYPES);
export type AmendmentType = z.infer<typeof amendmentTypeSchema>;

/** The party is today's, so someone who has left Congress has none. */
const affiliationSchema = z.object({ party: z.string().nullable(), state: z.string() });
export type Affiliation = z.infer<typeof affiliationSchema>;

/** The facts of a special transfer's action plan. Statuses are in the source's own words. */
const planFactsSchema = z.object({
  code: z.string(),
  status: z.string(),
  blocked: z.boolean(),
  blockedReason: z.string().nullable(),
  plannedCents: centsSchema,
  workPlanStatus: z.string().nullable(),
  startsOn: daySchema.nullable(),
  endsOn: daySchema.nullable(),
});
export type PlanFacts = z.infer<typeof planFactsSchema>;

/** One municipality's share of an amendment. */
const amendmentSchema = z.object({
  id: idSchema,
  municipalityId: municipalityIdSchema,
  type: amendmentTypeSchema,
  year: z.int(),
  /** The amendment's national 12-digit code. */
  code: z.string(),
  author: z.string(),
  affiliation: affiliationSchema.nullable(),
  object: z.string(),
  committedCents: centsSchema,
  paidCents: centsSchema,
  executionPct: z.number().nullable(),
  /** What a special transfer's money is for. Null for the other types, like `plan`. */
  actionPlan: z.string().nullable(),
  plan: planFactsSchema.nullable(),
  sourceRef: z.string(),
  withdrawn: z.boolean(),
});
export type Amendment = z.infer<typeof amendmentSchema>;

/** A negative amount is a reversal. */
const amendmentPaymentSchema = z.object({
  id: idSchema,
  amendmentId: idSchema,
  date: daySchema,
  amountCents: centsSchema,
  document: z.string(),
});
export type AmendmentPayment = z.infer<typeof amendmentPaymentSchema>;

const amendmentDetailSchema = amendmentSchema.extend({
  /** Newest first. */
  payments: z.array(amendmentPaymentSchema),
});
export type AmendmentDetail = z.infer<typeof amendmentDetailSchema>;

/** The amendments of `fromYear` to `toYear`. The figures are null until there is one to give. */
export const amendmentsOverviewSchema = z.object({
  fromYear: z.int(),
  toYear: z.int(),
  count: z.int().nullable(),
  committedCents: centsSchema.nullable(),
  paidCents: centsSchema.nullable(),
  executionPct: z.number().nullable(),
  /** A source, or one of its years, has not been read: the real figures may be higher. */
  partial: z.boolean(),
});
export type AmendmentsOverview = z.infer<typeof amendmentsOverviewSchema>;

const amendmentFilterSchema = z.object({
  type: amendmentTypeSchema.optional(),
  year: yearParameter.optional(),
});
export type AmendmentFilter = z.infer<typeof amendmentFilterSchema>;

export const listAmendments = defineEndpoint({
  method: 'GET',
  path: '/amendments',
  summary: "The municipality's amendments, newest year and largest commitment first",
  query: amendmentFilterSchema.extend(pageParameters),
  reply: pageOf(amendmentSchema).extend({
    /** On the first page only. With no year, it covers the same years as Home. */
    totals: amendmentsOverviewSchema.optional(),
  }),
  officialOnly: true,
});

export const getAmendment = defineEndpoint({
  method: 'GET',
  path: '/amendments/:id',
  summary: 'One amendment with its payments',
  params: idParams,
  reply: amendmentDetailSchema,
  officialOnly: true,
});

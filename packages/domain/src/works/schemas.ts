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
} from '../core';

export const WORK_SYSTEMS = ['health_works', 'bank_works'] as const;
const workSystemSchema = z.enum(WORK_SYSTEMS);
export type WorkSystem = z.infer<typeof workSystemSchema>;

/** In the order of the list: what needs attention comes first. */
export const WORK_STATUSES = [
  'delayed',
  'paralyzed',
  'in_progress',
  'not_started',
  'completed',
  'cancelled',
] as const;
export const workStatusSchema = z.enum(WORK_STATUSES);
export type WorkStatus = z.infer<typeof workStatusSchema>;
/** What a source can say. `delayed` depends on the day, so it is never stored. */
export type ReportedStatus = Exclude<WorkStatus, 'delayed'>;

const progressSchema = z.number().min(0).max(100).nullable();

/** Null is a figure that the source does not give. */
export const workSchema = z.object({
  id: idSchema,
  municipalityId: municipalityIdSchema,
  system: workSystemSchema,
  name: z.string(),
  pctComplete: progressSchema,
  plannedStart: daySchema.nullable(),
  plannedEnd: daySchema.nullable(),
  /** The earliest end date on record, before any extension. */
  originalEnd: daySchema.nullable(),
  status: workStatusSchema,
  /** The status in the source's own words. */
  sourceStatus: z.string().nullable(),
  /** The source's latest sign of progress: a status change, photo, measurement or percentage. */
  sourceUpdatedOn: daySchema.nullable(),
  valueCents: centsSchema.nullable(),
  sourceRef: z.string(),
  withdrawn: z.boolean(),
});
export type Work = z.infer<typeof workSchema>;

const workStatusEventSchema = z.object({
  id: z.string(),
  workId: idSchema,
  date: daySchema,
  pct: progressSchema,
  status: workStatusSchema,
});
export type WorkStatusEvent = z.infer<typeof workStatusEventSchema>;

const workDetailSchema = workSchema.extend({
  /** Oldest first, from the day the work was first read. */
  history: z.array(workStatusEventSchema),
});
export type WorkDetail = z.infer<typeof workDetailSchema>;

/** The counts are null until there is one to give. */
export const worksOverviewSchema = z.object({
  delayed: z.int().nullable(),
  paralyzed: z.int().nullable(),
  /** Neither completed nor cancelled. It includes the two above. */
  open: z.int().nullable(),
  /** A source has not been read: the real counts may be higher. */
  partial: z.boolean(),
});
export type WorksOverview = z.infer<typeof worksOverviewSchema>;

export const workFilterSchema = z.object({
  system: workSystemSchema.optional(),
  status: workStatusSchema.optional(),
});
export type WorkFilter = z.infer<typeof workFilterSchema>;

export const listWorks = defineEndpoint({
  method: 'GET',
  path: '/works',
  summary: "The municipality's works, those that need attention first",
  query: workFilterSchema.extend(pageParameters),
  reply: pageOf(workSchema),
  officialOnly: true,
});

export const getWork = defineEndpoint({
  method: 'GET',
  path: '/works/:id',
  summary: 'One work with its status history',
  params: idParams,
  reply: workDetailSchema,
  officialOnly: true,
});

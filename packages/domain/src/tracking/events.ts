import * as z from 'zod';
import { defineEndpoint, idParams, idSchema, instantSchema, pageOf, pageParameters } from '../core';
import { alertFactSchema } from './facts';
import { bilingualSchema, targetRefSchema } from './target';

export const INBOX_RETENTION_DAYS = 365;

/** PostgreSQL has no year 0. */
export const storableInstant = instantSchema.refine(at => at >= '1900', 'Expected 1900 or later');

const alertEventSchema = targetRefSchema.extend({
  id: idSchema,
  ruleId: idSchema,
  memberId: idSchema,
  firedAt: instantSchema,
  /** `name` and `fact` as one line of Portuguese. */
  title: z.string(),
  name: bilingualSchema,
  fact: alertFactSchema,
  read: z.boolean(),
});
export type AlertEvent = z.infer<typeof alertEventSchema>;

export const listAlertEvents = defineEndpoint({
  method: 'GET',
  path: '/alert-events',
  summary: "The member's inbox, newest first",
  query: z.object(pageParameters),
  reply: pageOf(alertEventSchema).extend({ unread: z.int() }),
});

export const markAlertEvent = defineEndpoint({
  method: 'PATCH',
  path: '/alert-events/:id',
  summary: 'Mark an alert as read or unread',
  params: idParams,
  body: z.object({ read: z.boolean() }),
  reply: alertEventSchema,
});

export const markInboxRead = defineEndpoint({
  method: 'POST',
  path: '/alert-events/read',
  summary: 'Mark as read every alert fired up to a moment, such as that of the newest one seen',
  /** With `id`, that alert alone. One that has fired again since `upTo` stays unread. */
  body: z.object({ upTo: storableInstant, id: idSchema.optional() }),
});

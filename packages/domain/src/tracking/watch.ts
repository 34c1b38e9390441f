import * as z from 'zod';
import { defineEndpoint, idParams, idSchema, instantSchema, pageOf, pageParameters } from '../core';
import { clientId, targetRefSchema, targetSchema } from './target';

export const MAX_WATCH_ITEMS = 500;

const watchItemSchema = targetRefSchema.extend({
  id: idSchema,
  memberId: idSchema,
  createdAt: instantSchema,
  /** Null if the record is no longer shown to the municipality. */
  target: targetSchema.nullable(),
});
export type WatchItem = z.infer<typeof watchItemSchema>;

export const listWatchItems = defineEndpoint({
  method: 'GET',
  path: '/watch',
  summary: "The member's watched items with their current figures, newest first",
  query: z.object(pageParameters),
  reply: pageOf(watchItemSchema),
});

export const createWatchItem = defineEndpoint({
  method: 'POST',
  path: '/watch',
  summary: 'Watch an item. If it is already watched, the reply is the existing entry',
  body: targetRefSchema.extend(clientId),
  reply: watchItemSchema,
  status: 201,
});

export const updateWatchItem = defineEndpoint({
  method: 'PATCH',
  path: '/watch/:id',
  summary: 'Point an entry at another item',
  params: idParams,
  body: targetRefSchema,
  reply: watchItemSchema,
});

export const deleteWatchItem = defineEndpoint({
  method: 'DELETE',
  path: '/watch/:id',
  summary: 'Remove an entry',
  params: idParams,
});

export const stopWatching = defineEndpoint({
  method: 'DELETE',
  path: '/watch/:entityType/:entityId',
  summary: 'Stop watching an item, whichever device made its entry',
  params: targetRefSchema,
});

import * as z from 'zod';
import {
  defineEndpoint,
  entityTypeSchema,
  idParams,
  idSchema,
  instantSchema,
  pageOf,
  pageParameters,
  typedText,
} from '../core';
import { clientId } from './target';

export const MAX_NOTE_LENGTH = 2000;
export const MAX_NOTES_PER_MEMBER = 10_000;

export const notedTypeSchema = entityTypeSchema.exclude(['indicator']);
export type NotedType = z.infer<typeof notedTypeSchema>;

export const noteTextSchema = z.object({ text: typedText(1, MAX_NOTE_LENGTH) });

const noteSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  orgId: idSchema,
  authorEmail: z.string(),
  entityType: notedTypeSchema,
  entityId: idSchema,
  text: z.string(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type Note = z.infer<typeof noteSchema>;

export const listNotes = defineEndpoint({
  method: 'GET',
  path: '/notes',
  summary: "The organization's notes, newest first",
  query: z.object({
    entityType: notedTypeSchema.optional(),
    entityId: idSchema.optional(),
    ...pageParameters,
  }),
  reply: pageOf(noteSchema),
});

export const createNote = defineEndpoint({
  method: 'POST',
  path: '/notes',
  summary: 'Write a note, which the whole organization can read',
  body: noteTextSchema.extend({ ...clientId, entityType: notedTypeSchema, entityId: idSchema }),
  reply: noteSchema,
  status: 201,
});

export const updateNote = defineEndpoint({
  method: 'PATCH',
  path: '/notes/:id',
  summary: "Change one's own note",
  params: idParams,
  body: noteTextSchema,
  reply: noteSchema,
});

export const deleteNote = defineEndpoint({
  method: 'DELETE',
  path: '/notes/:id',
  summary: "Delete one's own note",
  params: idParams,
});

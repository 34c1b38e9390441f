import * as z from 'zod';
import {
  defineEndpoint,
  idParams,
  idSchema,
  instantSchema,
  pageOf,
  pageParameters,
  typedText,
} from '../core';
import { clientId } from './target';

const MAX_SUBJECT_LENGTH = 120;
const MAX_SUPPORT_BODY_LENGTH = 4000;
export const MAX_SUPPORT_MESSAGES_PER_DAY = 50;

export const supportDraftSchema = z.object({
  subject: typedText(1, MAX_SUBJECT_LENGTH),
  body: typedText(1, MAX_SUPPORT_BODY_LENGTH),
});
export type SupportDraft = z.infer<typeof supportDraftSchema>;

const supportMessageSchema = z.object({
  id: idSchema,
  memberId: idSchema,
  subject: z.string(),
  body: z.string(),
  sentAt: instantSchema,
  /** `queued` exists only on the device: whatever the server holds has been sent. */
  state: z.enum(['queued', 'sent']),
});
export type SupportMessage = z.infer<typeof supportMessageSchema>;

export const listSupportMessages = defineEndpoint({
  method: 'GET',
  path: '/support-messages',
  summary: "The member's messages to support, newest first",
  access: 'signedIn',
  query: z.object(pageParameters),
  reply: pageOf(supportMessageSchema),
});

export const createSupportMessage = defineEndpoint({
  method: 'POST',
  path: '/support-messages',
  summary: 'Write to support',
  access: 'signedIn',
  body: supportDraftSchema.extend(clientId),
  reply: supportMessageSchema,
  status: 201,
});

export const updateSupportMessage = defineEndpoint({
  method: 'PATCH',
  path: '/support-messages/:id',
  summary: 'Correct the stored message. The mail to staff is not sent again',
  access: 'signedIn',
  params: idParams,
  body: supportDraftSchema.partial(),
  reply: supportMessageSchema,
});

export const deleteSupportMessage = defineEndpoint({
  method: 'DELETE',
  path: '/support-messages/:id',
  summary: 'Delete the stored message',
  access: 'signedIn',
  params: idParams,
});

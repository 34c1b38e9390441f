import * as z from 'zod';
import { type Bilingual, defineEndpoint, typedText } from '../core';

const pushTokenSchema = z.object({
  token: typedText(1, 4096),
  platform: z.enum(['ios', 'android']),
});
export type PushToken = z.infer<typeof pushTokenSchema>;

/** The same for everyone, so that neither a gateway nor a lock screen learns anything. */
export const PUSH_TEXT: Bilingual = { pt: 'Você tem novos alertas', en: 'You have new alerts' };

export const savePushToken = defineEndpoint({
  method: 'PUT',
  path: '/push-token',
  summary: "Set this session's push token",
  access: 'signedIn',
  body: pushTokenSchema,
});

export const deletePushToken = defineEndpoint({
  method: 'DELETE',
  path: '/push-token',
  summary: 'Stop pushing to this session',
  access: 'signedIn',
});

import * as z from 'zod';
import { defineEndpoint, typedText } from '../core';
import { linkTokenSchema } from './links';
import { emailSchema, givenPasswordSchema, sessionReplySchema } from './session';

export const MIN_PASSWORD_LENGTH = 8;
const newPasswordSchema = typedText(MIN_PASSWORD_LENGTH, 128);

const linkAndPassword = z.object({ token: linkTokenSchema, password: newPasswordSchema });

export const previewLink = defineEndpoint({
  method: 'POST',
  path: '/auth/link/preview',
  summary: 'Whom an invite or a reset link is for, without using it',
  access: 'public',
  body: z.object({ token: linkTokenSchema }),
  reply: z.object({
    purpose: z.enum(['invite', 'reset']),
    email: z.string(),
    organizationName: z.string(),
  }),
});

export const acceptInvite = defineEndpoint({
  method: 'POST',
  path: '/auth/invite/accept',
  summary: 'Choose a password, join the organization and start a session',
  access: 'public',
  body: linkAndPassword,
  reply: sessionReplySchema,
});

export const forgotPassword = defineEndpoint({
  method: 'POST',
  path: '/auth/password/forgot',
  summary: 'Mail a reset link. The reply is the same whether or not the address has an account',
  access: 'public',
  body: z.object({ email: emailSchema }),
});

export const resetPassword = defineEndpoint({
  method: 'POST',
  path: '/auth/password/reset',
  summary: 'Choose a new password by link, end every session and start a new one',
  access: 'public',
  body: linkAndPassword,
  reply: sessionReplySchema,
});

export const changePassword = defineEndpoint({
  method: 'POST',
  path: '/auth/password/change',
  summary: 'Change your password and end your other sessions',
  access: 'signedIn',
  body: z.object({ currentPassword: givenPasswordSchema, password: newPasswordSchema }),
});

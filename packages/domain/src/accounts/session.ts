import * as z from 'zod';
import {
  daySchema,
  defineEndpoint,
  idSchema,
  instantSchema,
  municipalitySchema,
  subscriptionStatusSchema,
} from '../core';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Expected an e-mail address'));

/** A password being checked. Only a new one has to meet the rules. */
export const givenPasswordSchema = z.string().min(1).max(1024);

/** A session ends after this many days without the app being opened. */
export const SESSION_DAYS = 90;

export const sessionReplySchema = z.object({ token: z.string() });

export const roleSchema = z.enum(['admin', 'member']);
export type Role = z.infer<typeof roleSchema>;

export const memberSchema = z.object({
  id: idSchema,
  /** Null until the invite is accepted. */
  authUserId: idSchema.nullable(),
  orgId: idSchema,
  email: z.string(),
  role: roleSchema,
  status: z.enum(['invited', 'active', 'removed']),
  biometricLock: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

export const organizationSchema = z.object({
  id: idSchema,
  name: z.string(),
  municipalityId: z.string(),
  subscriptionStatus: subscriptionStatusSchema,
  subscriptionEnds: daySchema,
  suspended: z.boolean(),
});

export const signIn = defineEndpoint({
  method: 'POST',
  path: '/auth/sign-in',
  summary: 'Start a session',
  access: 'public',
  body: z.object({ email: emailSchema, password: givenPasswordSchema }),
  reply: sessionReplySchema,
});

export const signOut = defineEndpoint({
  method: 'POST',
  path: '/auth/sign-out',
  summary: 'End this session',
  access: 'signedIn',
});

const meSchema = z.object({
  member: memberSchema,
  organization: organizationSchema,
  municipality: municipalitySchema,
});
export type Me = z.infer<typeof meSchema>;

export const getMe = defineEndpoint({
  method: 'GET',
  path: '/me',
  summary: 'The member, the organization, its subscription and the municipality',
  access: 'signedIn',
  reply: meSchema.extend({ checkedAt: instantSchema }),
});

export const updateProfile = defineEndpoint({
  method: 'PATCH',
  path: '/me',
  summary: 'Change your own preferences',
  access: 'signedIn',
  body: z.strictObject({ biometricLock: z.boolean() }),
  reply: memberSchema,
});

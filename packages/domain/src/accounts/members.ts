import * as z from 'zod';
import { defineEndpoint, idParams, instantSchema, pageOf, pageParameters } from '../core';
import { emailSchema, memberSchema, roleSchema } from './session';

/** Active members and pending invites together. */
export const MAX_MEMBERS = 500;

const listedMemberSchema = memberSchema.extend({
  /** Null unless the member is invited and the link still works. */
  inviteExpiresAt: instantSchema.nullable(),
});
export type ListedMember = z.infer<typeof listedMemberSchema>;

const invitationSchema = listedMemberSchema.extend({
  /** Shown this once: only its hash is kept. */
  inviteToken: z.string(),
  inviteUrl: z.string(),
  /** False when the installation has no mail server, so the admin must pass the link on. */
  mailed: z.boolean(),
});
export type Invitation = z.infer<typeof invitationSchema>;

export const listMembers = defineEndpoint({
  method: 'GET',
  path: '/org/members',
  summary: 'Active and invited members, by e-mail address',
  access: 'admin',
  query: z.object(pageParameters),
  reply: pageOf(listedMemberSchema),
});

export const inviteMember = defineEndpoint({
  method: 'POST',
  path: '/org/members',
  summary: 'Invite an address. Inviting it again replaces the link',
  access: 'admin',
  body: z.object({ email: emailSchema, role: roleSchema.default('member') }),
  reply: invitationSchema,
  status: 201,
});

export const resendInvite = defineEndpoint({
  method: 'POST',
  path: '/org/members/:id/resend',
  summary: 'Replace a pending invite with a new link',
  access: 'admin',
  params: idParams,
  reply: invitationSchema,
});

export const changeRole = defineEndpoint({
  method: 'PATCH',
  path: '/org/members/:id',
  summary: "Change a member's role",
  access: 'admin',
  params: idParams,
  body: z.strictObject({ role: roleSchema }),
  reply: memberSchema,
});

export const removeMember = defineEndpoint({
  method: 'DELETE',
  path: '/org/members/:id',
  summary: 'Remove a member, or revoke an invite',
  access: 'admin',
  params: idParams,
});

export const listAdmins = defineEndpoint({
  method: 'GET',
  path: '/org/admins',
  summary: 'Whom to ask about the subscription',
  access: 'signedIn',
  reply: pageOf(z.object({ email: z.string() })),
});

import * as z from 'zod';
import { defineEndpoint } from '../core';
import { givenPasswordSchema, SESSION_DAYS } from './session';

/** In days. The retention job enforces these, and the privacy notice states them. */
export const RETENTION_DAYS = {
  /** As long as a session, so that every device of theirs is told of the removal. */
  removedMember: SESSION_DAYS,
  unansweredInvite: 90,
  signInPlace: 90,
  mail: 7,
  auditEntry: 5 * 365,
} as const;

export const exportOwnData = defineEndpoint({
  method: 'GET',
  path: '/me/export',
  summary: 'Everything held about you, as a JSON file',
  access: 'signedIn',
  file: 'application/json',
});

export const deleteAccount = defineEndpoint({
  method: 'POST',
  path: '/me/delete',
  summary: 'Erase your account and your records',
  access: 'signedIn',
  body: z.object({ password: givenPasswordSchema }),
});

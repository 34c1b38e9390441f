import { hashPassword, storePassword } from '../src/features/accounts/passwords';

const TEST_PASSWORD = 'uma senha de teste';

/** Lets a member from `addOrganization` or `addMember` sign in. Resolves to it, with `password`. */
export async function withPassword(app, pendingMember, password = TEST_PASSWORD) {
  const member = await pendingMember;
  await storePassword(app.db, member.id, await hashPassword(password));
  return { ...member, password };
}

export const signInAs = (app, { email, password }) =>
  app.call('POST', '/auth/sign-in', { body: { email, password } });

/** Mails still in the outbox for that address, oldest first. */
export const queuedMailsTo = (app, email) =>
  app.db
    .selectFrom('mailOutbox')
    .selectAll()
    .where('recipient', '=', email)
    .orderBy('queuedAt')
    .execute();

export const acceptInviteAs = (app, token, password = TEST_PASSWORD) =>
  app.call('POST', '/auth/invite/accept', { body: { token, password } });

/** `200`, or `401 session_expired`: a reply in a form that is short to compare. */
export const outcomeOf = ({ status, body }) =>
  status < 400 ? `${status}` : `${status} ${body.code}`;

export const sessionOutcome = async (app, token) =>
  outcomeOf(await app.call('GET', '/me', { token }));

import { hashPassword, storePassword } from '../src/features/accounts/passwords';

export const TEST_PASSWORD = 'uma senha de teste';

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

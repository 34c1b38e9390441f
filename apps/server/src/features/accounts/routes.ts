import { Refusal } from '@monitor-fiscal/domain';
import { getMe, signIn, signOut, updateProfile } from '@monitor-fiscal/domain/accounts';
import { accountsRoute } from '../route';
import { withCheckedPassword } from './credentials';
import { passwordRoutes } from './passwordRoutes';
import { privacyRoutes } from './privacyRoutes';
import { endSession, extendSession, isDueForExtension, startSession } from './sessions';

export const accountsRoutes = [
  accountsRoute(signIn, request => {
    const refusal = new Refusal('wrong_credentials', 'Wrong e-mail or password');
    return withCheckedPassword(request, { ...request.body, refusal }, ({ db }, memberId) =>
      startSession(db, memberId, request.now),
    );
  }),

  accountsRoute(signOut, ({ asAccounts, viewer }) =>
    asAccounts(db => endSession(db, viewer.sessionId)),
  ),

  accountsRoute(getMe, async ({ asAccounts, viewer, now }) => {
    if (isDueForExtension(viewer, now)) {
      await asAccounts(db => extendSession(db, viewer.sessionId, now));
    }
    const { member, organization, municipality } = viewer;
    return { member, organization, municipality, checkedAt: now.toISOString() };
  }),

  accountsRoute(updateProfile, async ({ asAccounts, viewer: { member }, body }) => {
    await asAccounts(db =>
      db.updateTable('members').set(body).where('id', '=', member.id).execute(),
    );
    return { ...member, ...body };
  }),

  ...passwordRoutes,
  ...privacyRoutes,
];

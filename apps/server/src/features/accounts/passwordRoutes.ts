import {
  acceptInvite,
  changePassword,
  forgotPassword,
  type LinkPurpose,
  previewLink,
  resetPassword,
} from '@monitor-fiscal/domain/accounts';
import { queueMail } from '../../delivery/mail/outbox';
import { audit, type OrganizationChange } from '../members/audit';
import { activateMember } from '../members/invites';
import { lockOrganization } from '../members/organization';
import { findActiveMember } from '../members/roster';
import { accountsRoute } from '../route';
import { type AccountsRequest, trustPlace, withOwnPassword } from './credentials';
import { passwordChangedLetter, resetLetter } from './letters';
import { cancelLinksFor, findLink, issueLink } from './links';
import { hashPassword, storePassword } from './passwords';
import { endOtherSessions, startSession } from './sessions';
import { countAttempt } from './throttle';

interface Account {
  id: string;
  email: string;
}

async function retireOldPassword(
  change: OrganizationChange,
  account: Account,
  keptSessionId?: string,
) {
  const { db, now } = change;
  await cancelLinksFor(db, account.id);
  await endOtherSessions(db, account.id, keptSessionId);
  await audit(change, 'password_changed', { memberId: account.id });
  await queueMail(db, { to: account.email, ...passwordChangedLetter() }, now);
}

/** Spends a link on a new password and a session. `effect` is what its purpose adds. */
async function redeemLink(
  request: AccountsRequest & { body: { token: string; password: string } },
  purpose: LinkPurpose,
  effect: (change: OrganizationChange, account: Account) => Promise<void>,
) {
  const { asAccounts, body, now } = request;
  const { orgId } = await asAccounts(db => findLink(db, body.token, now, purpose));
  const passwordHash = await hashPassword(body.password);
  return asAccounts(async db => {
    const organization = await lockOrganization(db, orgId);
    // Again, now under the lock: another request may have used or revoked it meanwhile.
    const { memberId: id, email } = await findLink(db, body.token, now, purpose);
    await cancelLinksFor(db, id);
    await effect({ db, organization, actorId: id, now }, { id, email });
    await storePassword(db, id, passwordHash);
    await trustPlace(db, { id, email }, request);
    return startSession(db, id, now);
  });
}

export const passwordRoutes = [
  accountsRoute(previewLink, async ({ asAccounts, body, now }) => {
    const { purpose, email, organizationName } = await asAccounts(db =>
      findLink(db, body.token, now),
    );
    return { purpose, email, organizationName };
  }),

  accountsRoute(acceptInvite, request => redeemLink(request, 'invite', activateMember)),

  accountsRoute(resetPassword, request => redeemLink(request, 'reset', retireOldPassword)),

  accountsRoute(forgotPassword, ({ asAccounts, body: { email }, now, settings: { publicUrl } }) =>
    asAccounts(async db => {
      const allowed = await countAttempt(
        db,
        { limit: 'resetMailsToOneAccount', subject: email },
        now,
      );
      const member = await findActiveMember(db, email);
      if (allowed && member) {
        const link = await issueLink(
          db,
          { memberId: member.id, purpose: 'reset', issuedBy: null, publicUrl },
          now,
        );
        await queueMail(db, { to: email, ...resetLetter(link) }, now);
      }
    }),
  ),

  accountsRoute(changePassword, async request => {
    const { viewer, body } = request;
    const passwordHash = await hashPassword(body.password);
    await withOwnPassword(request, 'currentPassword', body.currentPassword, async change => {
      await storePassword(change.db, viewer.member.id, passwordHash);
      await retireOldPassword(change, viewer.member, viewer.sessionId);
    });
  }),
];

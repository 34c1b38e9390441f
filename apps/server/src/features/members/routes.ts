import { lastDayOfGrace, Refusal } from '@monitor-fiscal/domain';
import {
  changeRole,
  getSubscription,
  inviteMember,
  listAdmins,
  listMembers,
  removeMember,
  resendInvite,
} from '@monitor-fiscal/domain/accounts';
import * as z from 'zod';
import type { AccountsRequest } from '../accounts/credentials';
import { noLongerAMember, type Viewer } from '../accounts/viewer';
import { readCursor, toPage } from '../paging';
import { accountsRoute, memberRoute } from '../route';
import type { OrganizationChange } from './audit';
import { invite, inviteAgain } from './invites';
import { assignRole, dismiss } from './membership';
import { lockOrganization } from './organization';
import { activeAdminsOf, findOnRoster, rosterOf } from './roster';

/** The guard's check is repeated under the lock: another admin may have acted since. */
function asAdmin<T>(
  { asAccounts, viewer: { member }, now }: AccountsRequest & { viewer: Viewer },
  work: (change: OrganizationChange) => Promise<T>,
): Promise<T> {
  return asAccounts(async db => {
    const organization = await lockOrganization(db, member.orgId);
    const actor = await rosterOf(db, member.orgId).where('id', '=', member.id).executeTakeFirst();
    if (!actor) {
      throw noLongerAMember();
    }
    if (actor.role !== 'admin') {
      throw new Refusal('forbidden', 'You are no longer an admin of this organization');
    }
    return work({ db, organization, actorId: actor.id, now });
  });
}

export const membersRoutes = [
  accountsRoute(listMembers, async ({ asAccounts, viewer, query, now }) => {
    const after = readCursor(query.cursor, z.email()) ?? '';
    const rows = await asAccounts(db =>
      rosterOf(db, viewer.organization.id)
        .leftJoin('accountLinks as link', join =>
          join
            .onRef('link.memberId', '=', 'members.id')
            .on('purpose', '=', 'invite')
            .on('expiresAt', '>', now.toISOString()),
        )
        .select('expiresAt as inviteExpiresAt')
        .where('email', '>', after)
        .orderBy('email')
        .limit(query.limit + 1)
        .execute(),
    );
    return toPage(rows, query.limit, member => member.email);
  }),

  accountsRoute(inviteMember, request =>
    asAdmin(request, change => invite(change, request.body, request.settings)),
  ),

  accountsRoute(resendInvite, request =>
    asAdmin(request, async change =>
      inviteAgain(change, await findOnRoster(change, request.params.id), request.settings),
    ),
  ),

  accountsRoute(changeRole, request =>
    asAdmin(request, async change =>
      assignRole(change, await findOnRoster(change, request.params.id), request.body.role),
    ),
  ),

  accountsRoute(removeMember, request =>
    asAdmin(request, async change =>
      dismiss(change, await findOnRoster(change, request.params.id)),
    ),
  ),

  memberRoute(listAdmins, async ({ db, viewer }) => ({
    items: (await activeAdminsOf(db, viewer.organization.id)).map(({ email }) => ({ email })),
    nextCursor: null,
  })),

  accountsRoute(getSubscription, async ({ viewer }) => {
    const { subscriptionStatus, subscriptionEnds, suspended } = viewer.organization;
    const graceEnds = lastDayOfGrace(subscriptionEnds);
    return { subscriptionStatus, subscriptionEnds, suspended, graceEnds };
  }),
];

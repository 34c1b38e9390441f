import { randomUUID } from 'node:crypto';
import { type Day, dayIn, Refusal, subscriptionStatusOn } from '@monitor-fiscal/domain';
import type { Invitation, Member } from '@monitor-fiscal/domain/accounts';
import type { Db } from '../../database/transaction';
import type { Services } from '../../services';
import { issueLink } from '../accounts/links';
import { audit, type OrganizationChange } from './audit';
import { invite } from './invites';
import { assignRole, dismiss } from './membership';
import { lockOrganization } from './organization';
import { activeAdminsOf, findActiveMember, findOnRoster, rosterOf } from './roster';

const beginStaffChange = async (db: Db, orgId: string, now: Date): Promise<OrganizationChange> => ({
  db,
  organization: await lockOrganization(db, orgId),
  actorId: null,
  now,
});

export const asStaff = <T>(
  { database, clock }: Services,
  orgId: string,
  work: (change: OrganizationChange) => Promise<T>,
): Promise<T> => database.asAccounts(async db => work(await beginStaffChange(db, orgId, clock())));

async function onAccount<T>(
  services: Services,
  email: string,
  work: (change: OrganizationChange, member: Member) => Promise<T>,
): Promise<T> {
  const found = await services.database.asAccounts(db => findActiveMember(db, email));
  if (!found) {
    throw new Refusal('not_found', `No active member has the address ${email}`);
  }
  return asStaff(services, found.orgId, async change =>
    work(change, await findOnRoster(change, found.id)),
  );
}

/** The invite could never be accepted, and the staff, unlike an admin, may be told why. */
async function refuseAddressInUse(db: Db, email: string): Promise<void> {
  const member = await findActiveMember(db, email);
  if (member) {
    throw new Refusal(
      'address_in_use',
      `${email} is a member of organization ${member.orgId}. Use another address, or run "member free" first.`,
    );
  }
}

export function createOrganization(
  { database, clock, settings }: Services,
  {
    admin,
    ...details
  }: { name: string; municipalityId: string; subscriptionEnds: Day; admin: string },
): Promise<Invitation> {
  return database.asAccounts(async db => {
    await refuseAddressInUse(db, admin);
    const id = randomUUID();
    await db
      .insertInto('organizations')
      .values({ id, ...details })
      .execute();
    const change = await beginStaffChange(db, id, clock());
    await audit(change, 'organization_created', { detail: `ends ${details.subscriptionEnds}` });
    return invite(change, { email: admin, role: 'admin' }, settings);
  });
}

export async function listOrganizations({ database, clock }: Services) {
  const rows = await database.asAccounts(db =>
    db
      .selectFrom('organizations as org')
      .innerJoin('municipalities as town', 'town.id', 'municipalityId')
      .leftJoin('members', join => join.onRef('orgId', '=', 'org.id').on('status', '=', 'active'))
      .select(['org.id', 'org.name', 'municipalityId', 'town.name as municipalityName', 'state'])
      .select(['subscriptionEnds', 'suspended', 'timeZone'])
      .select(({ fn }) => [
        fn.count<number>('members.id').as('members'),
        fn
          .agg<string[] | null>('json_agg', ['email'])
          .filterWhere('role', '=', 'admin')
          .as('admins'),
      ])
      .groupBy(['org.id', 'town.id'])
      .orderBy('subscriptionEnds')
      .orderBy('org.name')
      .execute(),
  );
  return rows.map(({ timeZone, admins, ...organization }) => ({
    ...organization,
    admins: admins ?? [],
    subscriptionStatus: subscriptionStatusOn(dayIn(timeZone, clock()), organization),
  }));
}

/** Makes `admin` the only admin. Resolves to an invite, unless they were already a member. */
export function handOver(
  services: Services,
  { orgId, admin, removePrevious }: { orgId: string; admin: string; removePrevious: boolean },
): Promise<Invitation | null> {
  return asStaff(services, orgId, async change => {
    const roster = await rosterOf(change.db, orgId).execute();
    for (const previous of roster.filter(
      ({ role, email }) => role === 'admin' && email !== admin,
    )) {
      await (removePrevious || previous.status === 'invited'
        ? dismiss(change, previous)
        : assignRole(change, previous, 'member'));
    }
    const successor = roster.find(({ email, status }) => email === admin && status === 'active');
    if (successor) {
      await assignRole(change, successor, 'admin');
      return null;
    }
    await refuseAddressInUse(change.db, admin);
    return invite(change, { email: admin, role: 'admin' }, services.settings);
  });
}

/** Removes the member who holds an address, so that its owner can accept another invite. */
export const freeAddress = (services: Services, email: string) =>
  onAccount(services, email, async (change, member) => {
    await dismiss(change, member);
    const admins = await activeAdminsOf(change.db, member.orgId);
    return { organization: change.organization, hasAdmin: admins.length > 0 };
  });

export const issueResetLink = (services: Services, email: string) =>
  onAccount(services, email, async (change, { id: memberId }) => {
    const { publicUrl } = services.settings;
    await audit(change, 'reset_link_issued', { memberId });
    return issueLink(
      change.db,
      { memberId, purpose: 'reset', issuedBy: null, publicUrl },
      change.now,
    );
  });

/** A person whose account was erased appears by id alone. */
export const readAuditTrail = (services: Services, orgId: string) =>
  asStaff(services, orgId, async ({ db }) => {
    const entries = await db
      .selectFrom('auditEntries as entry')
      .leftJoin('members as actor', 'actor.id', 'actorId')
      .leftJoin('members as subject', 'subject.id', 'memberId')
      .select(['at', 'action', 'detail', 'actorId', 'memberId'])
      .select(['actor.email as actorEmail', 'subject.email as memberEmail'])
      .where('entry.orgId', '=', orgId)
      .orderBy('entry.id')
      .execute();
    return entries.map(({ at, action, detail, ...who }) => ({
      at,
      by: who.actorEmail ?? who.actorId ?? 'staff',
      action,
      member: who.memberEmail ?? who.memberId,
      detail,
    }));
  });

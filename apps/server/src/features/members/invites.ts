import { randomUUID } from 'node:crypto';
import { Refusal } from '@monitor-fiscal/domain';
import {
  type Invitation,
  MAX_MEMBERS,
  type Member,
  type Role,
} from '@monitor-fiscal/domain/accounts';
import { isUniqueViolation } from '../../database/connection';
import { queueMail } from '../../delivery/mail/outbox';
import type { Settings } from '../../settings';
import { inviteLetter } from '../accounts/letters';
import { issueLink } from '../accounts/links';
import { countAttempt, type Counter, tooManyAttempts } from '../accounts/throttle';
import { audit, type OrganizationChange } from './audit';
import { MEMBER_COLUMNS, rosterOf } from './roster';

/** Mails a new link, which replaces any earlier one. */
async function sendInvite(
  change: OrganizationChange,
  member: Member,
  settings: Settings,
): Promise<Invitation> {
  const { db, organization, actorId, now } = change;
  const counter: Counter = { limit: 'invitesFromOneOrganization', subject: organization.id };
  if (actorId && !(await countAttempt(db, counter, now))) {
    throw tooManyAttempts(counter);
  }
  const link = await issueLink(
    db,
    { memberId: member.id, purpose: 'invite', issuedBy: actorId, publicUrl: settings.publicUrl },
    now,
  );
  await queueMail(db, { to: member.email, ...inviteLetter(organization.name, link) }, now);
  return {
    ...member,
    inviteToken: link.token,
    inviteUrl: link.url,
    inviteExpiresAt: link.expiresAt,
    mailed: settings.smtpUrl !== undefined,
  };
}

export async function inviteAgain(change: OrganizationChange, member: Member, settings: Settings) {
  if (member.status !== 'invited') {
    throw new Refusal('conflict', 'This address already belongs to a member', 'email');
  }
  await change.db
    .updateTable('members')
    .set({ role: member.role, statusSince: change.now.toISOString() })
    .where('id', '=', member.id)
    .execute();
  await audit(change, 'invite_resent', { memberId: member.id, detail: member.role });
  return sendInvite(change, member, settings);
}

/**
 * Looks at this organization alone, and always at a fresh member: an admin sees the link, so it
 * must lead to nothing of an account elsewhere or of one that was removed.
 */
export async function invite(
  change: OrganizationChange,
  { email, role }: { email: string; role: Role },
  settings: Settings,
): Promise<Invitation> {
  const { db, organization, now } = change;
  const roster = await rosterOf(db, organization.id).execute();
  const listed = roster.find(member => member.email === email);
  if (listed) {
    return inviteAgain(change, { ...listed, role }, settings);
  }
  if (change.actorId && roster.length >= MAX_MEMBERS) {
    throw new Refusal('limit_reached', `An organization has at most ${MAX_MEMBERS} members`);
  }
  const member = await db
    .insertInto('members')
    .values({
      id: randomUUID(),
      orgId: organization.id,
      email,
      role,
      status: 'invited',
      statusSince: now.toISOString(),
    })
    .returning(MEMBER_COLUMNS)
    .executeTakeFirstOrThrow();
  await audit(change, 'invited', { memberId: member.id, detail: role });
  return sendInvite(change, member, settings);
}

export async function activateMember(change: OrganizationChange, { id }: { id: string }) {
  try {
    await change.db
      .updateTable('members')
      .set({ status: 'active', authUserId: randomUUID(), statusSince: change.now.toISOString() })
      .where('id', '=', id)
      .execute();
  } catch (error) {
    throw isUniqueViolation(error)
      ? new Refusal('address_in_use', 'This address is a member of another organization')
      : error;
  }
  await audit(change, 'invite_accepted', { memberId: id });
}

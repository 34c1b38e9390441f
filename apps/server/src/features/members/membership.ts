import { Refusal } from '@monitor-fiscal/domain';
import type { Member, Role } from '@monitor-fiscal/domain/accounts';
import { cancelLinksFor, cancelLinksIssuedBy } from '../accounts/links';
import { audit, type OrganizationChange } from './audit';
import { activeAdminsOf } from './roster';

/** The staff may leave an organization without an admin, since they can appoint the next one. */
async function keepAnAdminBesides({ db, organization, actorId }: OrganizationChange, id: string) {
  const admins = await activeAdminsOf(db, organization.id);
  if (actorId && admins.length === 1 && admins[0]?.id === id) {
    throw new Refusal('last_admin', 'Make another member an admin first');
  }
}

export async function assignRole(change: OrganizationChange, member: Member, role: Role) {
  if (role === member.role) {
    return member;
  }
  if (role === 'member') {
    await keepAnAdminBesides(change, member.id);
    await cancelLinksIssuedBy(change.db, member.id);
  }
  await change.db.updateTable('members').set({ role }).where('id', '=', member.id).execute();
  await audit(change, 'role_changed', { memberId: member.id, detail: role });
  return { ...member, role };
}

/** The sessions stay until they expire, so that each device hears why it was signed out. */
export async function dismiss(change: OrganizationChange, { id, status }: Member): Promise<void> {
  const { db, now } = change;
  if (status === 'invited') {
    await db.deleteFrom('members').where('id', '=', id).execute();
    return audit(change, 'invite_revoked', { memberId: id });
  }
  await keepAnAdminBesides(change, id);
  await db
    .updateTable('members')
    .set({ status: 'removed', statusSince: now.toISOString() })
    .where('id', '=', id)
    .execute();
  await db.deleteFrom('passwords').where('memberId', '=', id).execute();
  await cancelLinksFor(db, id);
  await cancelLinksIssuedBy(db, id);
  await audit(change, 'removed', { memberId: id });
}

/** Every table that holds a member's records cascades from this row. */
export async function eraseMember(change: OrganizationChange, id: string): Promise<void> {
  await keepAnAdminBesides(change, id);
  await change.db.deleteFrom('members').where('id', '=', id).execute();
  await audit(change, 'account_deleted', { memberId: id });
}

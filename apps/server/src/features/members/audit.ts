import type { AuditAction } from '../../database/tables/accounts';
import type { Db } from '../../database/transaction';
import type { LockedOrganization } from './organization';

/** A change to one organization's accounts, in progress under its lock. */
export interface OrganizationChange {
  db: Db;
  organization: LockedOrganization;
  /** The member making it, or null for the staff. */
  actorId: string | null;
  now: Date;
}

export async function audit(
  { db, organization, actorId, now }: OrganizationChange,
  action: AuditAction,
  { memberId, detail = '' }: { memberId?: string; detail?: string } = {},
): Promise<void> {
  await db
    .insertInto('auditEntries')
    .values({ orgId: organization.id, at: now.toISOString(), action, actorId, memberId, detail })
    .execute();
}

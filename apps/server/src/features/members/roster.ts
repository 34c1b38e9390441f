import type { Member } from '@monitor-fiscal/domain/accounts';
import type { Db } from '../../database/transaction';
import { orNotFound } from '../paging';
import type { OrganizationChange } from './audit';

export const MEMBER_COLUMNS = [
  'id',
  'authUserId',
  'orgId',
  'email',
  'role',
  'status',
  'biometricLock',
] as const;

/** An organization's active and invited members. */
export const rosterOf = (db: Db, orgId: string) =>
  db
    .selectFrom('members')
    .select(MEMBER_COLUMNS)
    .where('orgId', '=', orgId)
    .where('status', '!=', 'removed');

export const activeAdminsOf = (db: Db, orgId: string): Promise<Member[]> =>
  rosterOf(db, orgId)
    .where('role', '=', 'admin')
    .where('status', '=', 'active')
    .orderBy('email')
    .execute();

export const findOnRoster = async ({ db, organization }: OrganizationChange, id: string) =>
  orNotFound(await rosterOf(db, organization.id).where('id', '=', id).executeTakeFirst(), 'member');

export const findActiveMember = (db: Db, email: string): Promise<Member | undefined> =>
  db
    .selectFrom('members')
    .select(MEMBER_COLUMNS)
    .where('email', '=', email)
    .where('status', '=', 'active')
    .executeTakeFirst();

import { Refusal } from '@monitor-fiscal/domain';
import { LINK_HOURS, type LinkPurpose, webLinkTo } from '@monitor-fiscal/domain/accounts';
import { addHours } from 'date-fns';
import type { Db } from '../../database/transaction';
import { hashToken, newToken } from './tokens';

export interface IssuedLink {
  token: string;
  url: string;
  expiresAt: string;
}

interface LinkOrder {
  memberId: string;
  purpose: LinkPurpose;
  issuedBy: string | null;
  publicUrl: string;
}

/** Replaces the member's earlier link of that purpose. */
export async function issueLink(db: Db, order: LinkOrder, now: Date): Promise<IssuedLink> {
  const { memberId, purpose, issuedBy, publicUrl } = order;
  const token = newToken();
  const expiresAt = addHours(now, LINK_HOURS[purpose]).toISOString();
  const link = { tokenHash: hashToken(token), expiresAt, issuedBy };
  await db
    .insertInto('accountLinks')
    .values({ memberId, purpose, ...link })
    .onConflict(conflict => conflict.columns(['memberId', 'purpose']).doUpdateSet(link))
    .execute();
  return { token, expiresAt, url: webLinkTo(publicUrl, { purpose, token }) };
}

/** A link that is unknown, used, revoked, expired or for something else gets the same refusal. */
export async function findLink(db: Db, token: string, now: Date, purpose?: LinkPurpose) {
  const link = await db
    .selectFrom('accountLinks')
    .innerJoin('members', 'members.id', 'memberId')
    .innerJoin('organizations', 'organizations.id', 'orgId')
    .select(['memberId', 'orgId', 'purpose', 'email', 'name as organizationName'])
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', now.toISOString())
    .executeTakeFirst();
  if (!link || (purpose && link.purpose !== purpose)) {
    throw new Refusal('invalid_token', 'This link has expired or was already used', 'token');
  }
  return link;
}

export async function cancelLinksFor(db: Db, memberId: string): Promise<void> {
  await db.deleteFrom('accountLinks').where('memberId', '=', memberId).execute();
}

/** A former admin could otherwise come back through an invite whose link they kept. */
export async function cancelLinksIssuedBy(db: Db, memberId: string): Promise<void> {
  await db.deleteFrom('accountLinks').where('issuedBy', '=', memberId).execute();
}

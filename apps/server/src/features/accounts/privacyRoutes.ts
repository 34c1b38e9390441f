import { deleteAccount, exportOwnData } from '@monitor-fiscal/domain/accounts';
import type { Db } from '../../database/transaction';
import { exportUserRecords } from '../../database/userRecords';
import { eraseMember } from '../members/membership';
import { accountsRoute, type Download, type Route } from '../route';
import { withOwnPassword } from './credentials';
import { tenantOf, type Viewer } from './viewer';

async function exportAccountRecords(db: Db, { member }: Viewer) {
  const [sessions, accountHistory] = await Promise.all([
    db
      .selectFrom('sessions')
      .select(['createdAt', 'expiresAt'])
      .where('memberId', '=', member.id)
      .orderBy('createdAt')
      .execute(),
    db
      .selectFrom('auditEntries')
      .select(['at', 'action', 'detail'])
      .where('orgId', '=', member.orgId)
      .where('memberId', '=', member.id)
      .orderBy('id')
      .execute(),
  ]);
  return { sessions, accountHistory };
}

/** Written out by hand because it reads under two roles: the accounts' and the member's own. */
const exportRoute: Route = {
  endpoint: exportOwnData,
  async handle({ viewer, now }, { database }): Promise<Download> {
    if (!viewer) {
      throw new Error('An export needs a member');
    }
    const { member, organization, municipality, today } = viewer;
    const data = {
      exportedAt: now.toISOString(),
      member,
      organization,
      municipality,
      ...(await database.asAccounts(db => exportAccountRecords(db, viewer))),
      ...(await database.asMember(tenantOf(viewer), 'read', exportUserRecords)),
    };
    return { name: `monitor-fiscal-meus-dados-${today}.json`, body: JSON.stringify(data, null, 2) };
  },
};

export const privacyRoutes = [
  exportRoute,
  accountsRoute(deleteAccount, request =>
    withOwnPassword(request, 'password', request.body.password, change =>
      eraseMember(change, request.viewer.member.id),
    ),
  ),
];

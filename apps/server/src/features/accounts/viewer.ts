import { type Day, dayIn, Refusal, subscriptionStatusOn } from '@monitor-fiscal/domain';
import type { Me } from '@monitor-fiscal/domain/accounts';
import DataLoader from 'dataloader';
import type { Database, Tenant } from '../../database/database';
import { hashToken } from './tokens';

/** Who is asking. Read afresh on every request, so a change takes effect on the next one. */
export interface Viewer extends Me {
  sessionId: string;
  sessionExpiresAt: string;
  today: Day;
  dataVersion: string | null;
}

export const tenantOf = ({ municipality, member }: Viewer): Tenant => ({
  municipalityId: municipality.id,
  orgId: member.orgId,
  memberId: member.id,
});

type StoredViewer = Omit<Viewer, 'today'>;

// One statement outside any transaction: it runs before every request.
const FIND_VIEWERS = /* sql */ `
  select s.token_hash, json_build_object(
    'sessionId', s.id, 'sessionExpiresAt', s.expires_at, 'dataVersion', v.version,
    'member', json_build_object(
      'id', m.id, 'authUserId', m.auth_user_id, 'orgId', m.org_id, 'email', m.email,
      'role', m.role, 'status', m.status, 'biometricLock', m.biometric_lock),
    'organization', json_build_object(
      'id', o.id, 'name', o.name, 'municipalityId', o.municipality_id,
      'subscriptionEnds', o.subscription_ends, 'suspended', o.suspended),
    'municipality', json_build_object(
      'id', t.id, 'name', t.name, 'state', t.state, 'timeZone', t.time_zone, 'fictional', t.fictional)
  ) as viewer
  from sessions s
  join members m on m.id = s.member_id
  join organizations o on o.id = m.org_id
  join municipalities t on t.id = o.municipality_id
  left join data_versions v on v.municipality_id = t.id
  where s.token_hash = any($1)`;

export const noLongerAMember = (): Refusal =>
  new Refusal('member_removed', 'You are no longer a member of this organization');

function admit(stored: StoredViewer | undefined, now: Date): Viewer {
  if (stored && stored.member.status !== 'active') {
    throw noLongerAMember();
  }
  if (!stored || Date.parse(stored.sessionExpiresAt) <= now.getTime()) {
    throw new Refusal('session_expired', 'Sign in again');
  }
  const today = dayIn(stored.municipality.timeZone, now);
  const subscriptionStatus = subscriptionStatusOn(today, stored.organization);
  return { ...stored, today, organization: { ...stored.organization, subscriptionStatus } };
}

/** Requests that arrive together share one statement. Nothing is remembered between them. */
export function viewerIdentifier(database: Database) {
  async function findViewers(hashes: readonly string[]) {
    const { rows } = await database.execute(FIND_VIEWERS, [hashes]);
    const found = new Map(rows.map(row => [row.token_hash, row.viewer as StoredViewer]));
    return hashes.map(hash => found.get(hash));
  }
  const viewers = new DataLoader(findViewers, { cache: false, batchScheduleFn: setImmediate });

  return async (token: string | undefined, now: Date): Promise<Viewer> =>
    admit(token ? await viewers.load(hashToken(token)) : undefined, now);
}

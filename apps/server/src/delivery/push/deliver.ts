import { dayIn, subscriptionStatusOn } from '@monitor-fiscal/domain';
import { addMilliseconds, differenceInHours } from 'date-fns';
import type { Db } from '../../database/transaction';
import type { Services } from '../../services';
import { GATEWAY_TIMEOUT_MS, postToGateway, type Push } from './gateway';

const BATCH_SIZE = 20;
/** A claim outlasts its request. If the worker dies, the push is due again when the claim ends. */
const CLAIM_MS = 4 * GATEWAY_TIMEOUT_MS;
const LONGEST_WAIT_MS = 30 * 60_000;
const GIVE_UP_AFTER_HOURS = 24;

const dueIn = (now: Date, ms: number) => ({ dueAt: addMilliseconds(now, ms).toISOString() });

/** The devices that may be told now: a live session, in an organization that is not inactive. */
async function reachableDevices(db: Db, memberIds: string[], now: Date) {
  const rows = await db
    .selectFrom('pushTokens')
    .innerJoin('sessions', 'sessions.id', 'pushTokens.sessionId')
    .innerJoin('members', 'members.id', 'pushTokens.memberId')
    .innerJoin('organizations', 'organizations.id', 'members.orgId')
    .innerJoin('municipalities', 'municipalities.id', 'organizations.municipalityId')
    .select(['pushTokens.memberId', 'token', 'platform'])
    .select(['subscriptionEnds', 'suspended', 'timeZone'])
    .distinct()
    .where('pushTokens.memberId', 'in', memberIds)
    .where('members.status', '=', 'active')
    .where('sessions.expiresAt', '>', now.toISOString())
    .execute();
  return rows.filter(row => subscriptionStatusOn(dayIn(row.timeZone, now), row) !== 'inactive');
}

async function claimDue(db: Db, now: Date) {
  const claimed = await db
    .with(
      cte => cte('due').materialized(),
      () =>
        db
          .selectFrom('pushOutbox')
          .select('id')
          .where('dueAt', '<=', now.toISOString())
          .orderBy('dueAt')
          .limit(BATCH_SIZE)
          .forUpdate()
          .skipLocked(),
    )
    .updateTable('pushOutbox')
    .set(row => ({ ...dueIn(now, CLAIM_MS), attempts: row('attempts', '+', 1) }))
    .where('id', 'in', ({ selectFrom }) => selectFrom('due').select('id'))
    .returning(['id', 'memberId', 'createdAt', 'attempts'])
    .execute();
  const memberIds = claimed.map(row => row.memberId);
  const devices = claimed.length > 0 ? await reachableDevices(db, memberIds, now) : [];
  return claimed.map(({ id, memberId, createdAt, attempts }) => {
    const own = devices.filter(device => device.memberId === memberId);
    const push: Push = {
      id,
      memberId,
      devices: own.map(({ token, platform }) => ({ token, platform })),
    };
    return { push, attempts, expired: differenceInHours(now, createdAt) >= GIVE_UP_AFTER_HOURS };
  });
}

/** Sends every push that is due. No database session is held while the gateway is called. */
export async function deliverPushes(services: Services, signal?: AbortSignal): Promise<void> {
  const { database, settings, clock, log } = services;
  let batch;
  do {
    batch = await database.asJobs(db => claimDue(db, clock()));
    await Promise.all(
      batch.map(async ({ push, attempts, expired }) => {
        let next: { dueAt: string | null } = { dueAt: null };
        try {
          if (settings.pushGatewayUrl && push.devices.length > 0 && !expired) {
            await postToGateway(settings.pushGatewayUrl, push, signal);
          }
        } catch (error) {
          log.warn({ err: error, attempts }, 'A push was not delivered, and will be tried again');
          next = dueIn(clock(), Math.min(15_000 * 2 ** attempts, LONGEST_WAIT_MS));
        }
        await database.asJobs(db =>
          db.updateTable('pushOutbox').set(next).where('id', '=', push.id).execute(),
        );
      }),
    );
  } while (batch.length === BATCH_SIZE && !signal?.aborted);
}

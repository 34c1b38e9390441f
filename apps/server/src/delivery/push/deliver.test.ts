import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startInstallation } from '../../../testing/installation';
import { startPushGateway } from '../../../testing/pushGateway';
import { trackedTown } from '../../../testing/tracking';
import { deliverPushes } from './deliver';
import { queuePushes } from './outbox';

const device = { token: 'local', platform: 'android' };
let app;
let gateway;
let here;

beforeAll(async () => {
  gateway = await startPushGateway();
  app = await startInstallation({
    env: { PUSH_GATEWAY_URL: gateway.url.replace('//', '//monitor:s%40nha@') },
  });
});
afterAll(() => Promise.all([app.close(), gateway.close()]));

const queue = (...members) =>
  app.services.database.asJobs(db =>
    queuePushes(db, new Set(members.map(({ id }) => id)), randomUUID(), app.services.clock()),
  );
const deliver = () => deliverPushes(app.services);
const afterMinutes = minutes => app.travel(app.services.clock().getTime() + minutes * 60_000);

beforeEach(async () => {
  Object.assign(gateway, { pushes: [], requests: [], status: 204, beforeReply: undefined });
  await app.db.deleteFrom('pushOutbox').execute();
  here = await trackedTown(app);
  await here.member.put('/push-token', device);
});

test('an alert is pushed once, and the push says nothing about it', async () => {
  await here.rule('work', await here.add('works'), 'pct_below', 90);
  await here.read('sismob');
  await deliver();
  afterMinutes(60);
  await deliver();
  const [{ headers }] = gateway.requests;
  expect(gateway.pushes).toEqual([
    {
      id: headers['idempotency-key'],
      memberId: here.member.id,
      devices: [device],
      title: 'Monitor Fiscal',
      body: 'Você tem novos alertas',
    },
  ]);
  expect(headers.authorization).toBe(`Basic ${btoa('monitor:s@nha')}`);
});

test('several workers send each push once', async () => {
  for (let count = 0; count < 45; count++) {
    await queue(here.member);
  }
  await Promise.all([deliver(), deliver(), deliver()]);
  expect(gateway.pushes).toHaveLength(45);
  expect(new Set(gateway.pushes.map(push => push.id)).size).toBe(45);
});

test('a gateway that was down gets the push when it is back, under the same key', async () => {
  await queue(here.member);
  gateway.status = 503;
  await deliver();
  gateway.status = 204;
  await deliver();
  expect(gateway.pushes).toEqual([]);
  afterMinutes(1);
  await deliver();
  expect(gateway.requests.map(({ body }) => body)).toEqual([gateway.pushes[0], gateway.pushes[0]]);
  expect(app.logLines.join()).not.toContain('nha@');
});

test('a worker that dies after claiming a push does not lose it', async () => {
  await queue(here.member);
  const { database } = app.services;
  const dying = {
    ...database,
    asJobs: work => database.asJobs(work).then(() => Promise.reject(new Error('killed'))),
  };
  await expect(deliverPushes({ ...app.services, database: dying })).rejects.toThrow('killed');
  await deliver();
  expect(gateway.pushes).toHaveLength(0);
  afterMinutes(1);
  await deliver();
  expect(gateway.pushes).toHaveLength(1);
});

test('the database is free while the gateway thinks', async () => {
  await queue(here.member);
  const locks = [];
  gateway.beforeReply = async () => {
    locks.push(
      await app.db.selectFrom('pushOutbox').select('attempts').forUpdate().noWait().execute(),
    );
  };
  await deliver();
  expect(locks).toEqual([[{ attempts: 1 }]]);
});

const change = (table, id, values) =>
  app.db.updateTable(table).set(values).where('id', '=', id).execute();

test.each([
  ['turning push off', member => member.delete('/push-token'), 0],
  ['signing out', member => member.post('/auth/sign-out'), 0],
  ['removal', member => change('members', member.id, { status: 'removed' }), 0],
  [
    'an expired session',
    member => change('sessions', member.sessionId, { expiresAt: '2027-01-01' }),
    1,
  ],
  ['a suspension', member => change('organizations', member.orgId, { suspended: true }), 1],
  ['a day of waiting', () => afterMinutes(24 * 60), 1],
])('nothing is pushed after %s', async (_, happen, tokensLeft) => {
  await queue(here.member);
  await happen(here.member);
  await deliver();
  const tokens = await app.db
    .selectFrom('pushTokens')
    .select('token')
    .where('memberId', '=', here.member.id)
    .execute();
  expect([gateway.requests.length, tokens.length]).toEqual([0, tokensLeft]);
});

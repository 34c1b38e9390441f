import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startInstallation } from '../../testing/installation';
import { ROUTES } from '../features/routes';

// Written out by hand, so that opening a route takes a deliberate change here too.
const PUBLIC = /^POST \/auth\/(sign-in|invite\/accept|link\/preview|password\/(forgot|reset))$/;
const OPEN_WHILE_INACTIVE = /^\w+ \/(auth\/|me\b|org\/|support-messages|push-token)/;
const ADMINS_ONLY = /^\w+ \/org\/(members|subscription)/;

function expectedRefusal(route, state, role) {
  if (PUBLIC.test(route)) {
    return undefined;
  }
  if (state === 'signed out' || state === 'expired') {
    return 'session_expired';
  }
  if (state === 'removed') {
    return 'member_removed';
  }
  if ((state === 'inactive' || state === 'suspended') && !OPEN_WHILE_INACTIVE.test(route)) {
    return 'subscription_inactive';
  }
  return role === 'member' && ADMINS_ONLY.test(route) ? 'forbidden' : undefined;
}

const GUARD_CODES = ['session_expired', 'member_removed', 'subscription_inactive', 'forbidden'];
const STATES = ['active', 'grace', 'inactive', 'suspended', 'removed', 'expired', 'signed out'];
const routes = [
  ...ROUTES.map(({ endpoint }) => `${endpoint.method} ${endpoint.path}`),
  'GET /added-later',
];

let app;
beforeAll(async () => {
  app = await startInstallation();
  app.server.get('/added-later', async () => ({}));
});
afterAll(() => app.close());

async function tokenOf(state, role) {
  const { orgId } = await app.addOrganization(undefined, {
    endsInDays: { grace: -15, inactive: -16 }[state],
  });
  const member = await app.addMember(orgId, { role });
  const change = (table, id, values) =>
    app.db.updateTable(table).set(values).where('id', '=', id).execute();
  const changes = {
    suspended: () => change('organizations', orgId, { suspended: true }),
    removed: () => change('members', member.id, { status: 'removed' }),
    expired: () => change('sessions', member.sessionId, { expiresAt: '2020-01-01' }),
  };
  await changes[state]?.();
  return state === 'signed out' ? undefined : member.token;
}

test('requests that arrive together are each taken for their own member', async () => {
  const members = [await app.addOrganization(), await app.addOrganization()];
  const tokens = [members[0].token, 'unknown', members[1].token, members[0].token];
  const replies = await Promise.all(tokens.map(token => app.call('GET', '/me', { token })));
  expect(replies.map(({ body }) => body.member?.id ?? body.code)).toEqual([
    members[0].id,
    'session_expired',
    members[1].id,
    members[0].id,
  ]);
});

test.each(
  STATES.flatMap(state => [
    [state, 'admin'],
    [state, 'member'],
  ]),
)('every route, when %s, as %s', async (state, role) => {
  const [seen, expected] = [{}, {}];
  for (const route of routes) {
    const [method, path] = route.replace(/:\w+/g, randomUUID()).split(' ');
    const { body } = await app.call(method, path, { token: await tokenOf(state, role) });
    seen[route] = GUARD_CODES.find(code => code === body.code);
    expected[route] = expectedRefusal(route, state, role);
  }
  expect(seen).toEqual(expected);
});

import { afterAll, beforeAll, expect, test } from 'vitest';
import { startInstallation, townOf } from '../../testing/installation';
import { oneOfEachRecord } from '../../testing/records';
import { loadFictionalTown } from '../demo/load';
import { DEMO_TOWN } from '../demo/world';
import { ROUTES } from '../features/routes';

const OWNER_LISTS = [
  '/watch',
  '/notes',
  '/alert-rules',
  '/alert-events',
  '/support-messages',
  '/org/members',
];
const endpoints = ROUTES.map(route => route.endpoint).filter(
  ({ access, path }) => access !== 'public' && path !== '/auth/sign-out',
);
// Ids are the member's own, so once the intruder has created a record under one, it does exist.
const creates = ({ method, path }) => Number(method === 'POST' && !path.includes(':'));
endpoints.sort((a, b) => creates(a) - creates(b));

let app;
let owner;
let records;

beforeAll(async () => {
  app = await startInstallation();
  owner = await app.addOrganization();
  await loadFictionalTown(app.services);
  records = await oneOfEachRecord(app, owner);
});
afterAll(() => app.close());

const ownerSees = () => Promise.all(OWNER_LISTS.map(async url => (await owner.get(url)).body));

/** One body that passes every route's validation, aimed at the given id. */
function bodyFor({ body }, id) {
  const fields = {
    ...{
      id,
      entityType: 'work',
      entityId: records.official.work,
      text: 'x',
      subject: 'x',
      body: 'x',
    },
    ...{ scope: 'item', condition: 'overdue', threshold: null, enabled: false },
    ...{ read: true, role: 'member', upTo: '2100-01-01T00:00:00Z' },
  };
  const keys = Object.keys(body?.shape ?? fields);
  return body && Object.fromEntries(Object.entries(fields).filter(([key]) => keys.includes(key)));
}

test.each([
  ['the same town', DEMO_TOWN, false],
  ['another town', townOf('3100104', 'Outra Cidade', 'MG'), true],
])(
  "an admin of another organization in %s gets nothing with this one's ids",
  async (_, town, elsewhere) => {
    const before = await ownerSees();
    const intruder = await app.addOrganization(town);
    const ids = [
      ...Object.values(records.own),
      ...(elsewhere ? Object.values(records.official) : []),
    ];

    for (const endpoint of endpoints) {
      for (const id of ids) {
        const path = endpoint.path.replace(':entityType', 'work').replace(/:\w+/, id);
        const url = endpoint.query?.shape?.entityId
          ? `${path}?entityId=${records.official.work}`
          : path;
        const reply = await app.call(endpoint.method, url, {
          token: intruder.token,
          body: bodyFor(endpoint, Object.values(records.own).includes(id) ? id : undefined),
        });
        const text = Buffer.isBuffer(reply.body)
          ? reply.body.toString()
          : JSON.stringify(reply.body);
        const where = `${endpoint.method} ${endpoint.path}`;
        expect(reply.status, where).toBeLessThan(500);
        expect(text, where).not.toMatch(new RegExp(`confidencial|${owner.orgId}|${owner.email}`));
        if (elsewhere) {
          expect(text, where).not.toMatch(new RegExp(Object.values(records.official).join('|')));
        }
        if (endpoint.path.includes('/:id')) {
          expect(reply.status, where).toBe(404);
        }
      }
    }
    expect(await ownerSees()).toEqual(before);
  },
);

test('the log holds no token, note or address', () => {
  expect(app.logLines.length).toBeGreaterThan(0);
  expect(app.logLines.join('')).not.toMatch(
    new RegExp(`confidencial|${owner.token}|${owner.email}`),
  );
});

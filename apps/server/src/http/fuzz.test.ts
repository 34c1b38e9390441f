import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import * as z from 'zod';
import { startInstallation } from '../../testing/installation';
import { oneOfEachRecord } from '../../testing/records';
import { loadFictionalTown } from '../demo/load';
import { ROUTES } from '../features/routes';

const cursorOf = key => Buffer.from(JSON.stringify(key)).toString('base64url');
const NIL = '00000000-0000-0000-0000-000000000000';
const AWKWARD = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '%',
    '_',
    '\\',
    "'; --",
    '🏥',
    '9'.repeat(40),
    'x'.repeat(5000),
    '__proto__',
    'constructor',
  ],
  ...[
    '0000-01-01',
    '9999-12-31',
    '2026-02-30',
    '2026-02-28',
    '0000-01-01T00:00:00Z',
    '2026OB99999999999',
  ],
  ...[0, -1, 0.5, 50, 2026, 2 ** 31, 2 ** 53, 1e308, null, true, [], {}, ['a', 'b'], NIL],
  ...[
    [],
    ['2026-01-01', NIL],
    ['0000-01-01T00:00:00Z', NIL],
    [2 ** 40, NIL],
    ['\0', NIL],
    '\0',
  ].map(cursorOf),
];

let app;
let owner;
let knownIds;

beforeAll(async () => {
  app = await startInstallation();
  owner = await app.addOrganization();
  await loadFictionalTown(app.services);
  const { own, official, programId } = await oneOfEachRecord(app, owner);
  const { member, ...harmless } = own;
  knownIds = [...Object.values(harmless), ...Object.values(official), programId];
});
afterAll(() => app.close());

/** Mostly values that the field accepts, so that a request gets past validation and into SQL. */
function inputsFor(schema) {
  const { properties = {}, required = [] } = schema
    ? z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' })
    : {};
  const fields = Object.entries(properties).map(([name, property]) => {
    const candidates = [...AWKWARD, ...knownIds, ...(property.enum ?? [])];
    const accepted = candidates.filter(value => schema.shape?.[name]?.safeParse(value).success);
    const likely = fc.constantFrom(...(accepted.length > 0 ? accepted : candidates));
    return [
      name,
      fc.oneof(
        { arbitrary: likely, weight: 8 },
        fc.constantFrom(...candidates),
        fc.string({ unit: 'binary' }),
      ),
    ];
  });
  return fc.record(Object.fromEntries(fields), { requiredKeys: required });
}

const named = ROUTES.map(({ endpoint }) => [
  `${endpoint.method} ${endpoint.path}`,
  endpoint,
]).filter(([, { params, query, body }]) => params || query || body);

test.each(named)('no input makes %s fail on our side', async (_, endpoint) => {
  const requests = fc.tuple(...[endpoint.params, endpoint.query, endpoint.body].map(inputsFor));
  await fc.assert(
    fc.asyncProperty(requests, async ([params, query, body]) => {
      const path = endpoint.path.replace(/:(\w+)/g, (_match, name) =>
        encodeURIComponent(String(params[name])),
      );
      const reply = await app.call(endpoint.method, `${path}?${new URLSearchParams(query)}`, {
        token: owner.token,
        body: endpoint.body && { ...body },
      });
      expect(reply.status).toBeLessThan(500);
    }),
    { seed: 8, numRuns: Number(process.env.FUZZ_RUNS ?? 40) },
  );
});

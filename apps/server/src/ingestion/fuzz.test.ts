import { SOURCE_IDS } from '@monitor-fiscal/domain';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startInstallation } from '../../testing/installation';
import { startMirror } from '../demo/mirror';

const STRANGE = [
  null,
  '',
  'x',
  'a\0b',
  '\ud800',
  -1,
  0.005,
  2 ** 31,
  1e300,
  '99999999999999999999',
  '31/02/2026',
  [],
  {},
  true,
];

function pathsIn(value, path = []) {
  const children = value && typeof value === 'object' ? Object.entries(value).slice(0, 40) : [];
  return [path, ...children.flatMap(([key, child]) => pathsIn(child, [...path, key]))];
}

/** Replaces one value of a JSON reply; cuts or overwrites a stretch of any other. */
function mangle(body, { where, what }) {
  const bytes = Buffer.from(body);
  if (/^[[{]/.test(bytes.toString('latin1', 0, 1))) {
    const holder = { reply: JSON.parse(bytes.toString()) };
    const paths = pathsIn(holder).slice(1);
    const path = paths[where % paths.length];
    path.slice(0, -1).reduce((parent, key) => parent[key], holder)[path.at(-1)] = what;
    return JSON.stringify(holder.reply);
  }
  const at = where % Math.max(bytes.length, 1);
  return typeof what === 'string'
    ? Buffer.concat([bytes.subarray(0, at), Buffer.from(what), bytes.subarray(at + what.length)])
    : bytes.subarray(0, at);
}

let app;
let mirror;
let damage;
let replies;

beforeAll(async () => {
  app = await startInstallation();
  await app.addOrganization();
  const damaged = handler => async request => {
    const reply = await handler(request);
    return reply && replies++ === damage?.reply
      ? { ...reply, body: mangle(reply.body, damage) }
      : reply;
  };
  mirror = await startMirror(
    Object.fromEntries(
      Object.entries(app.routes).map(([prefix, handler]) => [prefix, damaged(handler)]),
    ),
  );
});
afterAll(() => Promise.all([app.close(), mirror.close()]));

test.each(SOURCE_IDS)('a mangled reply never crashes %s', async sourceId => {
  async function readAfresh(nextDamage) {
    [damage, replies] = [nextDamage, 0];
    app.logLines.length = 0;
    await app.db.deleteFrom('sourceSlices').execute();
    return app.ingest(sourceId, { year: 2026, mirror: mirror.url });
  }

  expect((await readAfresh()).map(outcome => outcome.failure)).toEqual([undefined]);
  const damages = fc.record({
    reply: fc.nat(replies - 1),
    where: fc.noBias(fc.nat()),
    what: fc.constantFrom(...STRANGE),
  });
  await fc.assert(
    fc.asyncProperty(damages, async each => {
      await readAfresh(each);
      expect(app.logLines.filter(line => line.includes('crashed'))).toEqual([]);
    }),
    { seed: 8, numRuns: Number(process.env.FUZZ_RUNS ?? 20), endOnFailure: true },
  );
});

import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startInstallation, townOf } from '../../testing/installation';
import { readSyncStates } from '../database/syncStates';
import { SourceFailure } from '../sources/failure';
import { connectTown } from './connector';
import { isDue } from './due';
import { runSource } from './run';
import { bookHostTurn } from './sourceClient';
import { subscribedTowns } from './towns';

let app;
let town;
let asked;
let count = 0;

beforeAll(async () => {
  app = await startInstallation();
});
afterAll(() => app.close());
beforeEach(async () => {
  app.travel('2027-01-06T15:00:00Z');
  town = townOf(String(3100000 + ++count), 'Cidade de Teste', 'MG');
  await app.addOrganization(town);
  asked = [];
});

function run(read = () => ['row'], { store = async () => {}, ...options } = {}) {
  const source = {
    id: 'fns',
    yearly: true,
    async read(_, { year }) {
      asked.push(year);
      return { records: await read(year) };
    },
  };
  return runSource(app.services, connectTown(source, store), [town], options);
}

const failIn = (badYear, kind) => year => {
  if (year === badYear) {
    throw new SourceFailure(kind, 'It broke');
  }
  return ['row'];
};
const sync = async () => (await readSyncStates(app.db, town.id, app.services.clock()))[0];

test('six years are read newest first, then only the two that still change', async () => {
  await run();
  await run();
  expect(asked).toEqual([2027, 2026, 2025, 2024, 2023, 2022, 2027, 2026]);
});

test('old years are read again after a month', async () => {
  await run();
  app.travel('2027-02-10T15:00:00Z');
  expect(await run()).toHaveLength(6);
});

test('a load that was cut off resumes where it stopped', async () => {
  await run(failIn(2024, 'unreachable'));
  expect(await sync()).toMatchObject({
    state: 'ok',
    yearsRead: [2027, 2026, 2025],
    message: '2024: It broke',
  });
  asked = [];
  await run();
  expect(asked).toEqual([2027, 2026, 2024, 2023, 2022]);
});

test('a recent year that fails is a failed sync, and the other years still load', async () => {
  await run(failIn(2026, 'changed'));
  expect(await sync()).toMatchObject({
    lastSuccessAt: null,
    yearsRead: [2027, 2025, 2024, 2023, 2022],
  });
});

test('a year that is suddenly empty is a failure, and is never stored', async () => {
  await run(undefined, { year: 2026 });
  const stored = [];
  const [outcome] = await run(() => [], {
    year: 2026,
    store: async rows => void stored.push(rows),
  });
  expect(outcome.failure.message).toContain('suddenly empty');
  expect(stored).toEqual([]);
});

test('a store that throws halfway changes nothing', async () => {
  async function store(_, { db }) {
    await db
      .updateTable('municipalities')
      .set({ name: 'Half' })
      .where('id', '=', town.id)
      .execute();
    throw new SourceFailure('inconsistent', 'Totals differ');
  }
  await run(undefined, { year: 2026, store });
  const [stored] = await subscribedTowns(app.db, app.services.clock(), town.id);
  expect([stored.name, (await sync()).yearsRead]).toEqual([town.name, []]);
});

test('a slow reading never overwrites a later one', async () => {
  const stored = [];
  const options = { year: 2026, store: async rows => void stored.push(...rows) };
  await run(async () => {
    app.travel('2027-01-06T15:01:00Z');
    await run(() => ['new'], options);
    return ['old'];
  }, options);
  expect(stored).toEqual(['new']);
});

test('a shutdown is not held against the source', async () => {
  const stopping = new AbortController();
  const stop = () => (stopping.abort(), stopping.signal.throwIfAborted());
  await expect(run(stop, { signal: stopping.signal })).rejects.toThrow('aborted');
  expect((await sync()).lastAttemptAt).toBeNull();
});

test('only towns with an active or grace subscription are read', async () => {
  const [grace, lapsed] = [
    townOf('3190001', 'Em Carência', 'MG'),
    townOf('3190002', 'Vencida', 'MG'),
  ];
  await app.addOrganization(grace, { endsInDays: -15 });
  await app.addOrganization(lapsed, { endsInDays: -16 });
  const ids = (await subscribedTowns(app.db, app.services.clock())).map(each => each.id);
  expect([ids.includes(grace.id), ids.includes(lapsed.id)]).toEqual([true, false]);
});

test.each([
  ['read at 10:30, by 09:59 next day', '2027-01-06T13:30Z', 0, '2027-01-07T12:59Z', false],
  ['read at 10:30, by 10:00 next day', '2027-01-06T13:30Z', 0, '2027-01-07T13:00Z', true],
  ['twice failed, an hour on', '2027-01-06T13:30Z', 2, '2027-01-06T14:30Z', false],
  ['twice failed, two hours on', '2027-01-06T13:30Z', 2, '2027-01-06T15:30Z', true],
])('whether a source is due: %s', (_, at, consecutiveFailures, now, due) => {
  expect(isDue({ lastSuccessAt: at, lastAttemptAt: at, consecutiveFailures }, new Date(now))).toBe(
    due,
  );
});

test("turns at one host queue up, and do not delay another's", async () => {
  const hour = 3_600_000;
  const book = host => bookHostTurn(app.services.database, host, hour);
  const waits = await Promise.all(['a', 'a', 'a', 'b'].map(book));
  expect(waits.map(wait => Math.round(wait / hour)).sort()).toEqual([0, 0, 1, 2]);
});

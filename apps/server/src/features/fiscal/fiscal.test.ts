import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startInstallation, townOf } from '../../../testing/installation';
import { jsonReply } from '../../demo/mirror';
import { DEMO_TOWN } from '../../demo/world';
import { readFiscalOverview } from './overview';

const other = townOf('3100203', 'Outra Cidade', 'MG');
let app;
let member;
let stranger;

beforeAll(async () => {
  app = await startInstallation({ now: '2027-01-06T15:00:00Z' });
  member = await app.addOrganization();
  stranger = await app.addOrganization(other);
  expect((await app.ingest('siconfi')).filter(outcome => outcome.failure)).toEqual([]);
});
afterAll(() => app.close());

const summary = async (query = '', who = member) => (await who.get(`/fiscal/summary${query}`)).body;
const overviewOf = municipality =>
  readFiscalOverview({ db: app.db, viewer: { municipality } }).then(({ latest }) => latest);

test('in January the newest result is last year to November, on Home too', async () => {
  const { year, totals, remarks } = await summary();
  expect([year, totals.throughMonth, totals.missingMonths, remarks]).toEqual([2026, 11, [], []]);
  expect(await overviewOf(DEMO_TOWN)).toEqual({ year, ...totals });
});

test('a year with nothing published is told from one not read', async () => {
  const empty = { year: 2027, totals: null, periods: [], categories: [], remarks: [] };
  expect(await summary('?year=2027')).toEqual({ ...empty, read: true });
  expect(await summary('', stranger)).toEqual({ ...empty, read: false });
  expect(await overviewOf(other)).toBeNull();
});

test('the pages of entries add up to the summary, each entry once', async () => {
  const entries = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await member.get(`/fiscal?year=2025&limit=37&cursor=${cursor}`);
    entries.push(...body.items);
    cursor = body.nextCursor;
  }
  const signed = entries.map(entry => (entry.kind === 'revenue' ? entry.amount : -entry.amount));
  expect(signed.reduce((a, b) => a + b)).toBe((await summary('?year=2025')).totals.resultCents);
  expect(new Set(entries.map(entry => entry.id)).size).toBe(12 * 14);
  expect((await stranger.get('/fiscal')).body.items).toEqual([]);
});

test('the demo has a mismatch, a gap and a year of bimesters', async () => {
  expect((await summary('?year=2024')).remarks).toMatchObject([{ type: 'mismatch', month: 12 }]);
  expect((await summary('?year=2023')).totals.missingMonths).toEqual([5]);
  expect((await summary('?year=2022')).periods.map(each => each.month)).toEqual([
    2, 4, 6, 8, 10, 12,
  ]);
});

test.each(['year=abc', 'year=99999999999', 'kind=x', 'cursor=x'])('%s is refused', async query => {
  const { status, body } = await member.get(`/fiscal?${query}`);
  expect([status, body.field]).toEqual([400, query.split('=')[0]]);
});

const rowVersions = () =>
  Promise.all(
    ['fiscal_entries', 'fiscal_remarks', 'indicator_readings'].map(async table => {
      const query = sql`select xmin::text, ctid::text from ${sql.table(table)} order by ctid`;
      return (await query.execute(app.db)).rows;
    }),
  );

test('reading again writes no row, and neither does a Treasury gone blank', async () => {
  const before = await rowVersions();
  await app.ingest('siconfi', { year: 2024 });
  const working = { ...app.routes };
  for (const prefix of Object.keys(working).filter(each => each.includes('siconfi'))) {
    app.routes[prefix] = () => jsonReply({ items: [], hasMore: false, offset: 0, count: 0 });
  }
  const [{ failure }] = await app.ingest('siconfi', { year: 2026 });
  Object.assign(app.routes, working);
  expect(failure.message).toContain('suddenly empty');
  expect(await rowVersions()).toEqual(before);
});

test('by March the new year takes over', async () => {
  app.travel('2027-03-05T15:00:00Z');
  await app.ingest('siconfi');
  expect(await overviewOf(DEMO_TOWN)).toMatchObject({ year: 2027, throughMonth: 1 });
  expect((await summary('?year=2026')).totals.throughMonth).toBe(12);
});

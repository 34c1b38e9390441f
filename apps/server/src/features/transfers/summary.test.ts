import { afterAll, beforeAll, expect, test } from 'vitest';
import { startInstallation, townOf } from '../../../testing/installation';
import { addTransfers, markYearsRead } from '../../../testing/transferRows';
import { recordAttempt } from '../../ingestion/syncState';
import { readTransfersOverview } from './overview';

let app;
let towns = 0;

beforeAll(async () => {
  app = await startInstallation({ now: '2026-03-15T15:00:00Z' });
});
afterAll(() => app.close());

async function townWith(rows, ...readings) {
  towns += 1;
  const town = townOf(String(3100000 + towns), 'Cidade de Teste', 'MG');
  const member = await app.addOrganization(town);
  await addTransfers(app, town, rows);
  for (const [sources, years, readAt] of readings) {
    await markYearsRead(app, town, sources, years, readAt);
  }
  const tenant = { municipalityId: town.id, orgId: member.orgId, memberId: member.id };
  const context = {
    viewer: { municipality: town },
    today: '2026-03-15',
    now: app.services.clock(),
  };
  return {
    town,
    read: async path => (await member.get(path)).body,
    overview: () =>
      app.services.database.asMember(tenant, 'read', db =>
        readTransfersOverview({ ...context, db }),
      ),
  };
}

const paid = (date, amountCents, more = {}) => ({ date, amountCents, ...more });
const year = (fund, number) =>
  `/transfers/summary?fund=${fund}&from=${number}-01-01&to=${number}-12-31`;
const HEALTH = [paid('2025-01-10', 100), paid('2025-03-20', 900), paid('2026-01-12', 150)];

test('a running year is compared with the same days of the year before', async () => {
  const { read } = await townWith(HEALTH, [['fns'], [2025, 2026]]);
  const { comparison, months } = await read(year('health', 2026));
  expect(comparison).toEqual({ through: '2026-03-15', cents: 150, previousCents: 100 });
  expect(months.slice(1, 4)).toEqual([
    { month: '2026-02', cents: 0, previousCents: 0, open: false },
    { month: '2026-03', cents: 0, previousCents: 900, open: true },
    { month: '2026-04', cents: null, previousCents: 0, open: false },
  ]);
});

test('a year that was not read is unknown, and one that was read can be zero', async () => {
  const { read } = await townWith(HEALTH, [['fns'], [2023, 2025, 2026]]);
  expect(await read(year('health', 2024))).toMatchObject({
    totalCents: null,
    gaps: [{ sourceId: 'fns', years: [2024] }],
  });
  expect(await read(year('health', 2023))).toMatchObject({ totalCents: 0, gaps: [] });
  expect((await read(year('health', 2025))).comparison).toBeNull();
});

test('a period that is only partly read is never a zero', async () => {
  const { read } = await townWith(HEALTH, [['fns', 'fnde'], [2023]]);
  const twoYears = await read('/transfers/summary?fund=health&from=2023-07-01&to=2024-06-30');
  expect(twoYears).toMatchObject({ totalCents: null, gaps: [{ sourceId: 'fns', years: [2024] }] });
  const oneSourceOfTwo = await read(year('education', 2023));
  expect([oneSourceOfTwo.totalCents, oneSourceOfTwo.months[0].cents]).toEqual([null, null]);
});

test('the months after the last reading are unknown, and are not compared', async () => {
  const { read, overview } = await townWith(HEALTH, [
    ['fns'],
    [2025, 2026],
    '2026-01-20T15:00:00Z',
  ]);
  const { comparison, months } = await read(year('health', 2026));
  expect(comparison.through).toBe('2026-01-20');
  expect(months.slice(0, 3).map(month => month.cents)).toEqual([150, null, null]);
  expect((await overview()).last30Days.health).toBeNull();
});

test("the days after a source's own cut-off are unknown, however lately it was read", async () => {
  const { town, read, overview } = await townWith(HEALTH, [['fns'], [2025, 2026]]);
  await recordAttempt(app.db, {
    municipalityId: town.id,
    sourceId: 'fns',
    at: app.services.clock().toISOString(),
    succeeded: true,
    message: '',
    dataUpTo: '2026-02-26',
  });
  const { comparison, months } = await read(year('health', 2026));
  expect(comparison.through).toBe('2026-02-26');
  expect(months.slice(0, 3).map(month => month.cents)).toEqual([150, 0, null]);
  expect((await overview()).thisMonth.health).toBeNull();
});

test('a year with one source is not set against a year with two', async () => {
  const meals = { programId: 'fnde:pnae' };
  const { read } = await townWith(
    [paid('2025-02-10', 70, meals), paid('2026-02-10', 80, meals)],
    [['fnde'], [2025, 2026]],
    [['fundeb'], [2026]],
  );
  const both = await read(year('education', 2026));
  expect(both).toMatchObject({ totalCents: 80, comparison: null });
  expect(both.months[1].previousCents).toBeNull();
  expect((await read(year('education', 2025))).gaps).toEqual([
    { sourceId: 'fundeb', years: [2025] },
  ]);
  const mealsAlone = await read(`${year('education', 2026)}&program=fnde:pnae`);
  expect(mealsAlone.comparison).toMatchObject({ cents: 80, previousCents: 70 });
});

test("Fundeb's running ten days stay out of the comparison", async () => {
  const topUp = { programId: 'fundeb:vaat', period: 2 };
  const { read } = await townWith(
    [paid('2025-03-20', 500, topUp), paid('2026-03-15', 500, topUp)],
    [
      ['fnde', 'fundeb'],
      [2025, 2026],
    ],
  );
  expect(await read(year('education', 2026))).toMatchObject({
    totalCents: 500,
    comparison: { through: '2026-03-10', cents: 0, previousCents: 0 },
  });
});

test('Home has 30 days and this month, and no total while a fund is unknown', async () => {
  const { overview } = await townWith(
    [paid('2026-02-13', 1), paid('2026-02-14', 20), paid('2026-03-01', 300)],
    [['fns', 'fnde'], [2026]],
  );
  expect(await overview()).toMatchObject({
    last30Days: { totalCents: null, health: { totalCents: 320, count: 2 }, education: null },
    thisMonth: { month: '2026-03', health: { totalCents: 300, count: 1 } },
  });
});

test("Home's total names the last day that every source was read for", async () => {
  const { overview } = await townWith(
    [paid('2026-03-01', 300)],
    [['fns', 'fnde', 'fundeb'], [2026], '2026-03-05T15:00:00Z'],
  );
  expect((await overview()).last30Days).toMatchObject({
    totalCents: 300,
    to: '2026-03-15',
    knownThrough: '2026-03-05',
  });
});

test('a program page joins the parts of an instalment, whenever they were paid', async () => {
  const part = (date, cents, instalmentYear, instalmentNumber) =>
    paid(date, cents, { instalmentYear, instalmentNumber, instalmentCount: 12 });
  const { read } = await townWith(
    [
      part('2024-01-10', 90, 2024, 1),
      part('2024-02-10', 91, 2024, 2),
      part('2025-01-05', 7, 2024, 12),
      part('2025-01-10', 60, 2025, 1),
      part('2026-01-11', 40, 2025, 1),
      paid('2025-06-01', 1000),
    ],
    [['fns'], [2024, 2025, 2026]],
  );
  expect(await read('/transfers/programs/62079?year=2025')).toMatchObject({
    paidCents: 1067,
    paidInOtherYearsCents: 40,
    instalments: [
      { number: 1, cents: 100, previous: { cents: 90, date: '2024-01-10' } },
      { number: 2, cents: null, previous: { cents: 91 } },
      { number: 12, cents: null, previous: { cents: 7 } },
    ],
    otherPayments: [{ amountCents: 7 }, { amountCents: 1000 }],
  });
  expect((await read('/transfers/programs/62079?year=2023')).paidCents).toBeNull();
});

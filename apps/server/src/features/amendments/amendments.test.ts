import { sumCents } from '@monitor-fiscal/domain';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startInstallation, townOf } from '../../../testing/installation';
import { describeRecorded, recordedJson, startReplay } from '../../../testing/recordings';
import { jsonReply } from '../../demo/mirror';
import { DEMO_TOWN } from '../../demo/world';
import { readAmendmentsOverview } from './overview';

let app;
let member;

beforeAll(async () => {
  app = await startInstallation();
  member = await app.addOrganization();
  await app.ingest('amendments');
  await app.ingest('transferegov-special');
});
afterAll(() => app.close());

const listed = async (query = '', who = member) =>
  (await who.get(`/amendments?${query}`)).body.items;
const sumOf = items => ({
  count: items.length,
  committedCents: sumCents(items, each => each.committedCents),
  paidCents: sumCents(items, each => each.paidCents),
});
const overviewOf = town =>
  readAmendmentsOverview({ db: app.db, viewer: { municipality: town }, today: '2027-01-06' });

test('the list filters by type and year', async () => {
  expect(await listed('type=special&year=2026')).toMatchObject([
    { committedCents: 750_000_00, executionPct: 60 },
    { committedCents: 0, executionPct: null },
  ]);
  expect(await listed('year=2019')).toEqual([]);
});

test('pages hold every amendment once, in order', async () => {
  const paged = [];
  for (let cursor = ''; cursor !== null;) {
    const { body } = await member.get(`/amendments?limit=7&cursor=${cursor}`);
    paged.push(...body.items);
    cursor = body.nextCursor;
  }
  expect(paged.length).toBeGreaterThan(14);
  expect(paged).toEqual(await listed());
});

test.each(['type=pix', 'year=abc', 'cursor=x'])('%s is refused, naming the field', async query => {
  const { status, body } = await member.get(`/amendments?${query}`);
  expect([status, body.field]).toEqual([400, query.split('=')[0]]);
});

test("the overview is the list's sum", async () => {
  expect(await overviewOf(DEMO_TOWN)).toMatchObject({
    fromYear: 2022,
    ...sumOf(await listed()),
    partial: false,
  });
});

test.each(['', 'type=special', 'year=2025', 'type=individual&year=2026'])(
  'the totals above ?%s are the sum of all its pages',
  async query => {
    const items = await listed(query);
    expect(items.length).toBeGreaterThan(1);
    expect((await member.get(`/amendments?limit=1&${query}`)).body.totals).toMatchObject({
      ...sumOf(items),
      partial: false,
    });
  },
);

test('a year whose files were never read has unknown totals, not zero', async () => {
  const { totals } = (await member.get('/amendments?year=2019')).body;
  expect(totals).toMatchObject({ paidCents: null, partial: true });
});

test('a town that was never read has unknown totals, and cannot open ours', async () => {
  const town = townOf('3100203', 'Outra Cidade', 'MG');
  const stranger = await app.addOrganization(town);
  const [ours] = await listed();
  expect(await listed('', stranger)).toEqual([]);
  expect((await stranger.get(`/amendments/${ours.id}`)).status).toBe(404);
  expect(await overviewOf(town)).toMatchObject({ count: null, paidCents: null, partial: true });
});

test('reading the same data again rewrites no row', async () => {
  const versions = async () => {
    const tables = ['amendments', 'amendment_payments', 'amendment_files'];
    const query = tables.map(table => `select xmin::text from ${table}`).join(' union all ');
    return (await app.services.database.execute(query, [])).rows;
  };
  const before = await versions();
  await app.db.updateTable('sourceSlices').set({ memo: null }).execute();
  const outcomes = [
    ...(await app.ingest('amendments')),
    ...(await app.ingest('transferegov-special')),
  ];
  expect(outcomes.at(-2).recordCount).toBeGreaterThan(0);
  expect(await versions()).toEqual(before);
});

describeRecorded('real special transfers, with the other source never read', () => {
  async function onlyAmendmentOf(town) {
    const replay = await startReplay();
    onTestFinished(replay.close);
    const reader = await app.addOrganization(town);
    await app.ingest('transferegov-special', { towns: [town], mirror: replay.url });
    const items = await listed('', reader);
    expect(items).toHaveLength(1);
    return async () => (await reader.get(`/amendments/${items[0].id}`)).body;
  }

  test('Araújos was paid 51.5%: its draft document is not a payment', async () => {
    const town = townOf('3103900', 'Araújos', 'MG', '18300996000116');
    const open = await onlyAmendmentOf(town);
    expect(await open()).toMatchObject({
      type: 'special',
      year: 2026,
      sourceRef: '91573',
      committedCents: 39800000,
      paidCents: 20506616,
      executionPct: 51.5,
      affiliation: null,
      actionPlan: expect.stringContaining('pavimentação asfáltica'),
      plan: { code: '09032026-091573', status: 'Ciente', endsOn: '2029-06-22' },
      payments: [{ date: '2026-06-22', amountCents: 20506616 }],
    });
    expect(await overviewOf(town)).toMatchObject({ paidCents: 20506616, partial: true });

    const serveDeputies = deputies => {
      app.routes['dadosabertos.camara.leg.br/api/v2/deputados'] = () => jsonReply(deputies);
      return app.ingest('congress', { towns: [town] });
    };
    const deputies = recordedJson('congress/camara-deputados-current-2026-03.json');
    await serveDeputies(deputies);
    expect((await open()).affiliation).toEqual({ party: 'AVANTE', state: 'MG' });
    await serveDeputies({ ...deputies, dados: deputies.dados.slice(0, 1) });
    expect((await open()).affiliation).toEqual({ party: null, state: 'MG' });
  });

  test('Nova Palma was paid in full, through two commitments', async () => {
    const open = await onlyAmendmentOf(townOf('4313102', 'Nova Palma', 'RS', '88488358000156'));
    expect(await open()).toMatchObject({
      year: 2024,
      author: 'Heitor Schuch',
      committedCents: 20000000,
      paidCents: 20000000,
      executionPct: 100,
    });
    const payments = (await open()).payments.map(each => `${each.date} ${each.amountCents}`);
    expect(payments.sort()).toEqual(['2024-06-25 14000000', '2024-06-25 6000000']);
  });
});

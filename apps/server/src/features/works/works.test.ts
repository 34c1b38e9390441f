import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startInstallation, townOf } from '../../../testing/installation';
import { sismobRoutes } from '../../demo/projects/sismob';
import { DEMO_TOWN } from '../../demo/world';
import { readWorksOverview } from './overview';

let app;
let member;

beforeAll(async () => {
  app = await startInstallation();
  member = await app.addOrganization();
  await app.ingest('sismob');
  await app.ingest('caixa-works');
});
afterAll(() => app.close());

const listed = async (query = '', who = member) => (await who.get(`/works?${query}`)).body.items;
const overviewOf = town =>
  readWorksOverview({ db: app.db, viewer: { municipality: town }, today: '2027-01-06' });

test('the list filters by system and by the derived status', async () => {
  expect((await listed('status=delayed')).map(each => each.pctComplete)).toEqual([62.5, 80]);
  expect(await listed('status=in_progress&system=health_works')).toMatchObject([
    { pctComplete: 35 },
  ]);
  expect(await overviewOf(DEMO_TOWN)).toEqual({
    delayed: 2,
    paralyzed: 1,
    open: 7,
    partial: false,
  });
});

test('a page resumes where the last one ended', async () => {
  const first = (await member.get('/works?limit=6')).body;
  const second = (await member.get(`/works?limit=6&cursor=${first.nextCursor}`)).body;
  expect([...first.items, ...second.items]).toEqual(await listed());
  expect([second.items.length, second.nextCursor]).toEqual([4, null]);
});

test.each(['system=caixa', 'status=late', 'cursor=x'])(
  '%s is refused, naming the field',
  async query => {
    const { status, body } = await member.get(`/works?${query}`);
    expect([status, body.field]).toEqual([400, query.split('=')[0]]);
  },
);

describe('a town followed day by day', () => {
  const town = townOf('3100203', 'Outra Cidade', 'MG');
  const other = { id: 2, name: 'CAPS', pct: 10 };
  let reader;
  let id;

  function ingestOn(day, works) {
    app.travel(`${day}T15:00:00Z`);
    Object.assign(
      app.routes,
      sismobRoutes(town, () => works),
    );
    return app.ingest('sismob', { towns: [town] });
  }
  const ubs = (pct, end) => [{ id: 1, name: 'UBS', pct, end, updatedOn: '2026-06-01' }, other];
  const open = async () => (await reader.get(`/works/${id}`)).body;

  test("starts unknown, and cannot open another town's work", async () => {
    reader = await app.addOrganization(town);
    expect(await overviewOf(town)).toMatchObject({ delayed: null, partial: true });
    expect((await reader.get(`/works/${(await listed())[0].id}`)).status).toBe(404);
  });

  test("a work turns delayed at the town's midnight, with no new reading", async () => {
    await ingestOn('2027-01-10', ubs(40, '2027-01-20'));
    [{ id }] = await listed('', reader);
    app.travel('2027-01-21T02:59:00Z');
    expect((await open()).status).toBe('in_progress');
    app.travel('2027-01-21T03:00:00Z');
    expect(await open()).toMatchObject({ status: 'delayed', sourceUpdatedOn: '2026-06-01' });
  });

  test('its history keeps each change, and its first deadline', async () => {
    await ingestOn('2027-01-25', ubs(40, '2027-01-20'));
    await ingestOn('2027-02-01', ubs(50, '2027-09-01'));
    await ingestOn('2027-02-01', ubs(55, '2027-09-01'));
    await ingestOn('2027-02-02', ubs(55, '2027-09-01'));
    expect(await open()).toMatchObject({
      originalEnd: '2027-01-20',
      sourceUpdatedOn: '2027-02-01',
      history: [
        { date: '2027-01-10', pct: 40, status: 'in_progress' },
        { date: '2027-01-21', pct: 40, status: 'delayed' },
        { date: '2027-02-01', pct: 55, status: 'in_progress' },
      ],
    });
  });

  test('an empty list changes nothing, while one missing work is shown as cancelled', async () => {
    const [{ failure }] = await ingestOn('2027-02-03', []);
    expect([failure.kind, (await listed('', reader)).length]).toEqual(['inconsistent', 2]);
    await ingestOn('2027-02-04', [other]);
    expect(await listed('', reader)).toMatchObject([{ name: 'CAPS' }]);
    const { status, withdrawn, history } = await open();
    expect([status, withdrawn, history.at(-1).status]).toEqual(['cancelled', true, 'cancelled']);
  });
});

import { afterAll, beforeAll, expect, test } from 'vitest';
import { startInstallation, townOf } from '../../../testing/installation';
import { DEMO_TOWN } from '../../demo/world';
import { storeIndicators } from '../../ingestion/fiscal/storeIndicators';

let app;
let member;

beforeAll(async () => {
  app = await startInstallation({ now: '2027-01-06T15:00:00Z' });
  member = await app.addOrganization();
  for (const source of ['siconfi', 'siope', 'siops']) {
    expect((await app.ingest(source)).filter(outcome => outcome.failure)).toEqual([]);
  }
});
afterAll(() => app.close());

const list = async (query = '') => (await member.get(`/indicators${query}`)).body;
const find = async (code, query = '') => (await list(query)).items.find(each => each.code === code);

test('each indicator is listed once, with its newest value and limit', async () => {
  const { items } = await list();
  expect(new Set(items.map(each => each.code)).size).toBe(items.length);
  expect(await find('health_minimum')).toMatchObject({
    year: 2026,
    throughMonth: 10,
    legalMin: 15,
    sourceId: 'siops',
  });
  expect(await find('personnel')).toMatchObject({ legalMin: null, legalMax: 54, verdict: 'near' });
});

test('pages and the group filter lose nothing', async () => {
  const first = await list('?group=fiscal&limit=4');
  const second = await list(`?group=fiscal&limit=4&cursor=${first.nextCursor}`);
  const fiscal = (await list()).items.filter(each => each.group === 'fiscal');
  expect([...first.items, ...second.items]).toEqual(fiscal);
  expect(second.nextCursor).toBeNull();
});

test('the id is the same in every year, and opens five of them for its own town only', async () => {
  const { id } = await find('education_minimum');
  expect(await find('education_minimum', '?year=2023')).toMatchObject({ id, year: 2023 });
  const { body } = await member.get(`/indicators/${id}`);
  expect(body.trend.map(each => each.year)).toEqual([2022, 2023, 2024, 2025, 2026]);
  const stranger = await app.addOrganization(townOf('3100203', 'Outra Cidade', 'MG'));
  expect((await stranger.get(`/indicators/${id}`)).status).toBe(404);
});

test('a withdrawn indicator leaves the list and still opens', async () => {
  const { id } = await find('fundeb_full_time');
  await storeIndicators([], { db: app.db, town: DEMO_TOWN, year: 2026, sourceId: 'siope' });
  expect(await find('fundeb_full_time')).toBeUndefined();
  expect((await member.get(`/indicators/${id}`)).body.withdrawn).toBe(true);
  expect(await find('education_minimum')).toMatchObject({ year: 2026, sourceId: 'siconfi' });
});

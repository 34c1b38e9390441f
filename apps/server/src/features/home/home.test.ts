import { afterAll, beforeAll, expect, test } from 'vitest';
import { startInstallation, townOf } from '../../../testing/installation';
import { loadFictionalTown } from '../../demo/load';
import { DEMO_TOWN } from '../../demo/world';

let app;

beforeAll(async () => {
  app = await startInstallation({ now: '2026-09-20T15:00:00Z' });
  await loadFictionalTown(app.services);
});
afterAll(() => app.close());

test('each figure is the one that its module shows', async () => {
  const member = await app.addOrganization(DEMO_TOWN);
  const read = async path => (await member.get(path)).body;
  const home = await read('/home');
  const { from, to, health, education } = home.transfers.last30Days;

  expect(health.totalCents).toBeGreaterThan(0);
  expect(await read(`/transfers?fund=health&from=${from}&to=${to}`)).toMatchObject(health);
  expect(await read(`/transfers?fund=education&from=${from}&to=${to}`)).toMatchObject(education);
  expect((await read('/works?status=delayed')).items).toHaveLength(home.works.delayed);
  expect((await read('/sources')).items).toEqual(home.sources);
});

test('a town that was never read has unknown figures, not zeros or those of its neighbour', async () => {
  const member = await app.addOrganization(townOf('3100104', 'Cidade de Teste', 'MG'));
  const { body } = await member.get('/home');

  expect(body).toMatchObject({
    transfers: { last30Days: { totalCents: null, health: null, education: null }, flags: [] },
    fiscal: { latest: null },
    amendments: { paidCents: null, committedCents: null },
    works: { delayed: null },
    unreadAlerts: 0,
  });
  expect(body.sources.map(source => source.state)).toEqual(Array(11).fill('not_read'));
});

import { afterAll, beforeAll, expect, test } from 'vitest';
import { startInstallation, townOf } from '../../../testing/installation';
import { recordAttempt } from '../../ingestion/syncState';

const town = townOf('3100104', 'Cidade de Teste', 'MG');
let app;
let member;

beforeAll(async () => {
  app = await startInstallation({ now: '2027-01-06T12:00:00Z' });
  member = await app.addOrganization(town);
});
afterAll(() => app.close());

const attempt = (sourceId, at, succeeded) =>
  app.services.database.asJobs(db =>
    recordAttempt(db, {
      municipalityId: town.id,
      sourceId,
      at,
      succeeded,
      message: '',
      dataUpTo: null,
    }),
  );

async function stateOf(sourceId, who = member) {
  const { body } = await who.get('/sources');
  return body.items.find(item => item.sourceId === sourceId).state;
}

test('a source that was never read says so', async () => {
  expect(await stateOf('siops')).toBe('not_read');
});

test('a source turns stale after 48 hours', async () => {
  await attempt('fns', '2027-01-04T12:00:00Z', true);
  await attempt('fnde', '2027-01-04T11:59:00Z', true);
  expect([await stateOf('fns'), await stateOf('fnde')]).toEqual(['ok', 'stale']);
});

test('three failures in a row outrank a recent success, until the next one', async () => {
  const states = [];
  for (const succeeded of [true, false, false, false, true]) {
    await attempt('sismob', '2027-01-06T11:00:00Z', succeeded);
    states.push(await stateOf('sismob'));
  }
  expect(states).toEqual(['ok', 'ok', 'ok', 'failing', 'ok']);
});

test("another town's members see their own state", async () => {
  await attempt('siope', '2027-01-06T11:00:00Z', true);
  const stranger = await app.addOrganization(townOf('3100203', 'Outra Cidade', 'MG'));
  expect(await stateOf('siope', stranger)).toBe('not_read');
});

import { expect, onTestFinished, test } from 'vitest';
import { startInstallation, townOf } from '../../testing/installation';
import { DEMO_TOWN } from '../demo/world';
import { CONNECTORS } from '../ingestion/connectors';
import { ingestionPlanner } from './ingestion';
import { openQueues } from './queues';

test('a new town goes ahead of the daily readings, and no town is queued twice', async () => {
  const app = await startInstallation();
  const { boss } = await openQueues(app.services, new AbortController().signal);
  onTestFinished(() => boss.stop({ close: false }).then(app.close));
  await boss.createQueue('ingest-sismob', { policy: 'exclusive' });
  const planner = ingestionPlanner(
    boss,
    CONNECTORS.filter(connector => connector.id === 'sismob'),
  );

  await app.addOrganization();
  await app.ingest('sismob');
  app.travel('2027-01-07T15:00:00Z');
  await planner.run(app.services);
  await app.addOrganization(townOf('3199999', 'Cidade Nova', 'MG'));
  await planner.run(app.services);

  const next = async () => (await boss.fetch('ingest-sismob'))[0]?.data.townId;
  expect([await next(), await next(), await next()]).toEqual(['3199999', DEMO_TOWN.id, undefined]);
});

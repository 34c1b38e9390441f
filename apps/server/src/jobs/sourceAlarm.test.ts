import { afterEach, beforeEach, expect, test } from 'vitest';
import { queuedMailsTo } from '../../testing/accounts';
import { startInstallation } from '../../testing/installation';
import { SISMOB_API } from '../demo/projects/sismob';
import { sourceAlarm } from './sourceAlarm';

const STAFF_EMAIL = 'equipe@monitor.example';

let app;
beforeEach(async () => {
  app = await startInstallation({ env: { STAFF_EMAIL } });
  await app.addOrganization();
  await app.ingest('sismob');
});
afterEach(() => app.close());

async function mailsAfterAlarm() {
  await sourceAlarm.run(app.services);
  return queuedMailsTo(app, STAFF_EMAIL);
}

test('the third failure in a row is logged each time and mailed once a day, until it mends', async () => {
  const working = app.routes[SISMOB_API];
  app.routes[SISMOB_API] = () => ({ status: 403, body: '' });
  await app.ingest('sismob');
  await app.ingest('sismob');
  expect(await mailsAfterAlarm()).toEqual([]);

  await app.ingest('sismob');
  await mailsAfterAlarm();
  expect(await mailsAfterAlarm()).toMatchObject([
    {
      subject: 'Monitor Fiscal: sismob is failing',
      body: expect.stringMatching(/failing for 3199901.*HTTP 403/),
    },
  ]);
  expect(app.logLines.filter(line => line.includes('sismob is failing'))).toHaveLength(2);

  app.travel('2027-01-07T15:00:00Z');
  expect(await mailsAfterAlarm()).toHaveLength(2);
  app.routes[SISMOB_API] = working;
  await app.ingest('sismob');
  app.travel('2027-01-08T15:00:00Z');
  expect(await mailsAfterAlarm()).toHaveLength(2);
});

test('a source with no success for 49 hours is mailed as stale', async () => {
  app.travel('2027-01-08T16:00:00Z');
  expect(await mailsAfterAlarm()).toMatchObject([{ subject: 'Monitor Fiscal: sismob is stale' }]);
});

test('a town that no longer subscribes raises no alarm', async () => {
  await app.db.updateTable('organizations').set({ suspended: true }).execute();
  app.travel('2027-01-08T16:00:00Z');
  expect(await mailsAfterAlarm()).toEqual([]);
});

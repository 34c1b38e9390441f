import { afterAll, beforeAll, expect, test } from 'vitest';
import { startInstallation } from '../../../testing/installation';
import { rowVersions, writesBetween } from '../../../testing/officialRows';
import { SPECIAL_TRANSFERS_API } from '../../demo/projects/specialTransfers';

const [PART_PAID, BLOCKED, PAID_IN_FULL] = ['202600', '202601', '202402'];

let app;
let serve;
beforeAll(async () => {
  app = await startInstallation();
  await app.addOrganization();
  serve = app.routes[SPECIAL_TRANSFERS_API];
});
afterAll(() => app.close());

/** Reads on that day of January, and resolves to the plans whose money was followed. */
async function plansReadOn(day, edit = body => body) {
  const plans = [];
  app.routes[SPECIAL_TRANSFERS_API] = async request => {
    if (request.route.startsWith('empenhos')) {
      plans.push(request.query.get('id_plano_acao'));
    }
    return { body: edit((await serve(request)).body) };
  };
  app.travel(`2027-01-${day}T15:00:00Z`);
  expect(await app.ingest('transferegov-special')).toMatchObject([{ recordCount: 3 }]);
  return plans;
}

test('an open plan is read daily, and a settled one weekly or when its entry changes', async () => {
  expect(await plansReadOn(10)).toEqual([PART_PAID, BLOCKED, PAID_IN_FULL]);
  const loaded = await rowVersions(app.services.database);
  const week = [];
  for (let day = 11; day <= 17; day++) {
    week.push(...(await plansReadOn(day)));
  }
  expect(week.sort()).toEqual([PAID_IN_FULL, ...Array(7).fill(PART_PAID), BLOCKED]);
  expect(writesBetween(loaded, await rowVersions(app.services.database))).toEqual([]);

  const unblock = body => body.replace('IMPEDIDO', 'CIENTE');
  expect(await plansReadOn(17, unblock)).toEqual([PART_PAID, BLOCKED]);
  expect(await plansReadOn(30)).toHaveLength(3);
});

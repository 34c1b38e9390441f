import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startInstallation } from '../../testing/installation';
import { daysOutOfStep } from '../../testing/transferRows';
import { loadFictionalTown } from '../demo/load';

const CHANGES = [
  'update transfers set amount_cents = amount_cents * -3 + 1',
  'update transfers set withdrawn = not withdrawn',
  'update transfers set date = date + 40, year = year + 1',
  "update transfers set scope = 'school', fund = 'education'",
  'delete from transfers',
];

let app;
beforeAll(async () => {
  app = await startInstallation();
  await loadFictionalTown(app.services);
});
afterAll(() => app.close());

test("the days' totals follow every change to the transfers", async () => {
  const { database } = app.services;
  const change = fc.tuple(fc.constantFrom(...CHANGES), fc.integer({ min: 0, max: 15 }));
  for (const [statement, digit] of fc.sample(change, { numRuns: 25, seed: 8 })) {
    await database.execute(`${statement} where id::text like '${digit.toString(16)}%'`);
    expect(await daysOutOfStep(database), statement).toEqual([]);
  }
});

test('a day whose transfers were all withdrawn leaves the chart', async () => {
  const member = await app.addOrganization();
  await app.services.database.execute("update transfers set date = '1999-12-31'");
  await app.services.database.execute('update transfers set withdrawn = true');
  const { body } = await member.get('/transfers/summary');
  expect(body).toMatchObject({ count: 0, totalCents: 0, from: '2022-01-01' });
});

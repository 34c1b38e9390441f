import { shiftDay } from '@monitor-fiscal/domain';
import { flagInstalments, instalmentFlagSchema } from '@monitor-fiscal/domain/instalments';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startInstallation } from '../../../testing/installation';
import { counted, storedTransfers } from '../../../testing/transferSources';
import { readInstalmentFlags } from '../../database/instalmentFlags';
import { DEMO_TOWN } from '../world';

let app, outcomes;
beforeAll(async () => {
  app = await startInstallation();
  await app.addOrganization();
  outcomes = [
    ...(await app.ingest('fns')),
    ...(await app.ingest('fnde')),
    ...(await app.ingest('fundeb')),
  ];
});
afterAll(() => app.close());

test('six years load, with every kind of row', async () => {
  expect(outcomes.map(outcome => outcome.failure)).toEqual(Array(18).fill(undefined));
  const rows = await app.db.selectFrom('transfers').selectAll().where('year', '=', 2026).execute();
  expect(new Set(rows.map(row => row.scope)).size).toBe(4);
  expect(rows.filter(row => row.withdrawn)).toHaveLength(1);
  expect(counted(rows).filter(row => row.amountCents < 0)).toMatchObject([{ adjustment: true }]);
});

test('a late and a short instalment show on any day', async () => {
  const all = counted(await storedTransfers(app, DEMO_TOWN, 'fns'));
  const lacking = [];
  for (let day = '2023-01-01'; day < '2027'; day = shiftDay(day, 1)) {
    const coverage = { upTo: day, isFresh: true, yearsRead: [2022, 2023, 2024, 2025, 2026] };
    const flags = flagInstalments({ payments: all, withheld: [], coverage }, day);
    if (new Set(flags.map(flag => flag.kind)).size < 2) {
      lacking.push(day);
    }
  }
  expect(lacking).toEqual([]);
});

test('nothing is late once the source is stale, or while last year is unread', async () => {
  async function kindsAt(now) {
    const flags = await readInstalmentFlags(app.db, DEMO_TOWN.id, now.slice(0, 10), new Date(now));
    return flags.map(flag => instalmentFlagSchema.parse(flag).kind);
  }
  expect(await kindsAt('2027-01-08T14:00:00Z')).toEqual(['late', 'short']);
  app.travel('2027-01-08T16:00:00Z');
  await app.ingest('fns', { year: 2022 });
  expect(await kindsAt('2027-01-08T16:00:00Z')).toEqual(['short']);
  await app.db.deleteFrom('sourceSlices').where('year', '=', 2026).execute();
  expect(await kindsAt('2027-01-06T16:00:00Z')).toEqual([]);
});

import { SOURCE_IDS } from '@monitor-fiscal/domain';
import { CONDITIONS_FOR } from '@monitor-fiscal/domain/tracking';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { startInstallation } from '../../../testing/installation';
import { trackedTown } from '../../../testing/tracking';
import { pruneAlerts } from '../../jobs/tracking';
import { checkStandingAlerts } from './periodic';

let app;
let here;
beforeAll(async () => {
  app = await startInstallation();
});
afterAll(() => app.close());

const onDay = (day, time = '15:00') => app.travel(`${day}T${time}:00Z`);
const pushCount = async () =>
  (
    await app.db
      .selectFrom('pushOutbox')
      .select('id')
      .where('memberId', '=', here.member.id)
      .execute()
  ).length;

beforeEach(async () => {
  onDay('2027-01-06');
  here = await trackedTown(app);
});

describe('a standing condition', () => {
  const below = pct => `UBS de Teste: Está em ${pct}%, abaixo de 50%`;
  let work;
  beforeEach(async () => {
    work = await here.add('works');
    await here.read('sismob');
  });

  test('fires once, and again only when its value changes or it returns', async () => {
    await here.rule('work', work, 'pct_below', 50);
    const reports = [50, 40, 40, 42.5, 70, 42.5];
    for (const [index, pctComplete] of reports.entries()) {
      onDay(`2027-01-${10 + index}`);
      await here.report(work, { pctComplete });
    }
    expect(await here.titles()).toEqual([below(40), below('42,5'), below('42,5')]);
  });

  test("a second change waits for the town's next day", async () => {
    await here.rule('work', work, 'pct_below', 50);
    await here.report(work, { pctComplete: 40 });
    onDay('2027-01-07', '02:59');
    await here.report(work, { pctComplete: 30 });
    expect([await here.titles(), await pushCount()]).toEqual([[below(40)], 1]);
    onDay('2027-01-07', '03:00');
    await here.read('sismob');
    expect(await here.titles()).toEqual([below(40), below(30)]);
  });

  test('an unknown percentage and a cancelled work are not below anything', async () => {
    await here.rule('work', null, 'pct_below', 50);
    await here.add('works', { pctComplete: 0, reportedStatus: 'cancelled' });
    await here.report(work, { pctComplete: null });
    expect(await here.titles()).toEqual([]);
  });

  test('a change of status is counted from when the rule was switched on', async () => {
    const rule = await here.rule('work', null, 'status_changed');
    await here.member.patch(`/alert-rules/${rule}`, { enabled: false });
    await here.report(work, { reportedStatus: 'paralyzed' });
    await here.member.patch(`/alert-rules/${rule}`, { enabled: true });
    await here.add('works', { name: 'Obra nova' });
    await here.report(work, { reportedStatus: 'completed' });
    expect(await here.titles()).toEqual(['UBS de Teste: Estava paralisada e agora está concluída']);
  });

  test('a deadline fires with no reading, once, whatever the number of workers', async () => {
    await here.report(work, { plannedEnd: '2027-01-06' });
    await here.rule('work', work, 'overdue');
    for (const day of ['2027-01-06', '2027-01-07', '2027-01-08']) {
      onDay(day);
      await Promise.all([checkStandingAlerts(app.services), checkStandingAlerts(app.services)]);
    }
    const { items } = (await here.member.get('/alert-events')).body;
    expect(items).toMatchObject([{ firedAt: '2027-01-07T15:00:00.000Z', entityId: work }]);
    expect(await pushCount()).toBe(1);
  });

  test('many items at once make one entry', async () => {
    await here.rule('work', null, 'pct_below', 50);
    await Promise.all(Array.from({ length: 11 }, () => here.add('works', { pctComplete: 5 })));
    await here.read('sismob');
    onDay('2027-01-07');
    await here.read('sismob');
    expect(await here.titles()).toEqual([expect.stringContaining('11 itens atendem')]);
  });

  test('amendments and percentage indicators have a threshold too', async () => {
    await here.rule('amendment', await here.add('amendments'), 'pct_below', 30);
    await here.rule('indicator', await here.add('indicatorReadings'), 'pct_below', 20);
    await checkStandingAlerts(app.services);
    expect((await here.titles()).map(title => title.split(': ').pop()).sort()).toEqual([
      'Está em 18%, abaixo de 20%',
      'Está em 25%, abaixo de 30%',
    ]);
  });

  test('a removed member is told nothing', async () => {
    await here.rule('work', work, 'pct_below', 50);
    await app.db
      .updateTable('members')
      .set({ status: 'removed' })
      .where('id', '=', here.member.id)
      .execute();
    await here.report(work, { pctComplete: 40 });
    expect(await pushCount()).toBe(0);
  });
});

describe('money that arrives', () => {
  beforeEach(() => here.read('fns'));

  test("a day's rows of one program make one entry, with the total and one push", async () => {
    await here.rule('transfer', await here.add('transfers'), 'new_transfer');
    await here.pay({ amountCents: 1000_00 }, { amountCents: 234_50 }, { programId: 'outro' });
    const [{ id }] = (await here.member.get('/alert-events')).body.items;
    await here.member.patch(`/alert-events/${id}`, { read: true });
    await here.pay({ amountCents: 6 });
    expect(await here.titles()).toEqual([
      'Programa de teste: 3 novos repasses, no total de R$ 1.234,56',
    ]);
    expect([(await here.member.get('/alert-events')).body.unread, await pushCount()]).toEqual([
      1, 1,
    ]);
  });

  test('reversals and money that is not counted fire nothing', async () => {
    await here.rule('transfer', null, 'new_transfer');
    await here.pay({ amountCents: -5_00 }, { scope: 'school' }, { withdrawn: true });
    expect(await here.titles()).toEqual([]);
  });

  test("an amendment's payment fires, and its reversal does not", async () => {
    const [watched, other] = [await here.add('amendments'), await here.add('amendments')];
    await here.read('amendments');
    await here.rule('amendment', watched, 'payment_received');
    const payments = [
      { amendmentId: watched },
      { amendmentId: watched, amountCents: -1 },
      { amendmentId: other },
    ];
    await here.read('amendments', async db => ({
      amendmentPaymentIds: await Promise.all(
        payments.map(row => here.add('amendmentPayments', row, db)),
      ),
    }));
    expect(await here.titles()).toEqual([
      'Deputada Fictícia A, 2026 · Custeio: Novo pagamento de R$ 10.000,00',
    ]);
  });

  test('a lapse is silent, and the renewal tells only of the last week', async () => {
    await here.rule('transfer', null, 'new_transfer');
    await here.endSubscription('2026-12-01');
    await here.pay({});
    onDay('2027-04-20');
    await here.endSubscription('2028-01-01');
    const missed = Array.from({ length: 30 }, (_, index) => ({
      programId: `p${index}`,
      date: '2027-03-01',
    }));
    await here.pay(...missed, { date: '2027-04-18' });
    expect([await here.titles(), await pushCount()]).toEqual([
      ['Programa de teste: Novo repasse de R$ 100,00'],
      1,
    ]);
  });

  test('marking the inbox read spares what came after, and a year later it is empty', async () => {
    await here.rule('transfer', null, 'new_transfer');
    await here.pay({ programId: 'a' }, { programId: 'b' });
    onDay('2027-01-06', '16:00');
    await here.pay({ programId: 'c' });
    await here.member.post('/alert-events/read', { upTo: '2027-01-06T15:00:00.000Z' });
    expect((await here.member.get('/alert-events')).body.unread).toBe(1);
    await here.pay({ programId: 'd' });
    const [{ id, firedAt }] = (await here.member.get('/alert-events')).body.items;
    const unreadAfter = async (upTo: string) => {
      await here.member.post('/alert-events/read', { id, upTo });
      return (await here.member.get('/alert-events')).body.unread;
    };
    expect([await unreadAfter('2027-01-06T15:00:00.000Z'), await unreadAfter(firedAt)]).toEqual([
      2, 1,
    ]);
    onDay('2028-01-08');
    await pruneAlerts(app.services);
    expect([await here.titles(), await pushCount()]).toEqual([[], 0]);
  });
});

test('the once-a-day rule is kept by the database itself', async () => {
  await here.rule('work', await here.add('works'), 'pct_below', 90);
  await here.read('sismob');
  const copy = `insert into alert_events select gen_random_uuid(), member_id, rule_id, subject, day,
    fired_at, entity_type, entity_id, name, fact from alert_events where member_id = $1`;
  await expect(app.services.database.execute(copy, [here.member.id])).rejects.toThrow('once_a_day');
});

test('a run that stores several years sends one push', async () => {
  await here.read('fns', undefined, { yearly: true });
  await here.rule('transfer', null, 'new_transfer');
  const store = async (db, year) => ({
    transferIds: [await here.add('transfers', { programId: `p${year}` }, db)],
  });
  await here.read('fns', store, { yearly: true });
  expect([(await here.titles()).length, await pushCount()]).toEqual([2, 1]);
});

test("loading the fictional town's six years fires nothing", async () => {
  const member = await app.addOrganization();
  for (const [entityType, conditions] of Object.entries(CONDITIONS_FOR)) {
    for (const condition of conditions) {
      await here.rule(entityType, null, condition, 100, member);
    }
  }
  for (const sourceId of SOURCE_IDS) {
    expect((await app.ingest(sourceId)).filter(outcome => outcome.failure)).toEqual([]);
  }
  expect(await here.titles(member)).toEqual([]);

  // Instalments are judged only on a whole history, and then only today's are told.
  await checkStandingAlerts(app.services);
  onDay('2027-01-07');
  await checkStandingAlerts(app.services);
  const { items } = (await member.get('/alert-events')).body;
  expect(items.map(event => event.fact.kind).sort()).toEqual(['late', 'short']);
});

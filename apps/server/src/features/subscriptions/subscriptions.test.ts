import { shiftDay } from '@monitor-fiscal/domain';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { outcomeOf, queuedMailsTo } from '../../../testing/accounts';
import { startInstallation, townOf } from '../../../testing/installation';
import { asStaff } from '../members/staff';
import { queueSubscriptionReminders } from './reminders';
import { changeTerms } from './terms';

const NOW = '2027-01-06T15:00:00Z';
let app;

beforeAll(async () => {
  app = await startInstallation({ now: NOW });
});
beforeEach(() => app.travel(NOW));
afterAll(() => app.close());

const statusOf = async member => (await member.get('/me')).body.organization.subscriptionStatus;
const setTerms = (member, terms) =>
  asStaff(app.services, member.orgId, change => changeTerms(change, terms));
const remind = () =>
  app.services.database.asJobs(db => queueSubscriptionReminders(db, app.services.clock()));

test.each([
  [0, 'active', '200'],
  [-1, 'grace', '200'],
  [-15, 'grace', '200'],
  [-16, 'inactive', '403 subscription_inactive'],
])('an end date %i days from today is %s', async (endsInDays, status, outcome) => {
  const admin = await app.addOrganization(undefined, { endsInDays });
  expect(await statusOf(admin)).toBe(status);
  expect(outcomeOf(await admin.get('/sources'))).toBe(outcome);
  expect((await admin.get('/org/subscription')).body).toEqual({
    subscriptionStatus: status,
    subscriptionEnds: shiftDay('2027-01-06', endsInDays),
    graceEnds: shiftDay('2027-01-21', endsInDays),
    suspended: false,
  });
});

test.each([
  [townOf('3550308', 'São Paulo', 'SP'), '-03:00'],
  [townOf('1200401', 'Rio Branco', 'AC'), '-05:00'],
])('the status turns at midnight in $name', async (town, offset) => {
  const admin = await app.addOrganization(town, { endsInDays: 0 });
  const statuses = [];
  for (const time of ['06T23:59:59', '07T00:00:00', '21T23:59:59', '22T00:00:00']) {
    app.travel(`2027-01-${time}${offset}`);
    statuses.push(await statusOf(admin));
  }
  expect(statuses).toEqual(['active', 'grace', 'grace', 'inactive']);
});

test('suspension and renewal take effect on the next request of the same session', async () => {
  const admin = await app.addOrganization(undefined, { endsInDays: -40 });
  const statuses = [];
  for (const terms of [
    { subscriptionEnds: '2027-12-31' },
    { suspended: true },
    { subscriptionEnds: '2028-12-31' },
    { suspended: false },
  ]) {
    await setTerms(admin, terms);
    statuses.push(await statusOf(admin));
  }
  expect(statuses).toEqual(['active', 'inactive', 'inactive', 'active']);
  expect((await queuedMailsTo(app, admin.email)).map(mail => mail.subject)).toEqual([
    'A assinatura do Monitor Fiscal foi suspensa',
  ]);
});

test('admins, and only they, are mailed once each at 30 days, 7 days, grace and the stop', async () => {
  const admin = await app.addOrganization(townOf('1200401', 'Rio Branco', 'AC'), {
    endsInDays: 32,
  });
  const second = await app.addMember(admin.orgId, { role: 'admin' });
  const member = await app.addMember(admin.orgId);
  for (let day = 0; day < 52; day++) {
    app.travel(`${shiftDay('2027-01-06', day)}T23:00:00-05:00`);
    await Promise.all([remind(), remind()]);
  }
  const mails = await queuedMailsTo(app, admin.email);
  expect(mails.map(mail => [shiftDay(mail.queuedAt.slice(0, 10), -1), mail.subject])).toEqual([
    ['2027-01-08', 'A assinatura do Monitor Fiscal vence em 07/02/2027'],
    ['2027-01-31', 'Últimos dias: a assinatura do Monitor Fiscal vence em 07/02/2027'],
    ['2027-02-08', 'A assinatura do Monitor Fiscal venceu: acesso até 22/02/2027'],
    ['2027-02-23', 'O acesso ao Monitor Fiscal foi interrompido'],
  ]);
  expect(await queuedMailsTo(app, second.email)).toHaveLength(4);
  expect(await queuedMailsTo(app, member.email)).toEqual([]);
});

test('a missed reminder is not sent late, and a renewal starts the series again', async () => {
  const admin = await app.addOrganization(undefined, { endsInDays: 3 });
  await remind();
  await setTerms(admin, { subscriptionEnds: '2028-01-09' });
  await remind();
  app.travel('2028-01-06T15:00:00Z');
  await remind();
  expect((await queuedMailsTo(app, admin.email)).map(mail => mail.subject.slice(-10))).toEqual([
    '09/01/2027',
    '09/01/2028',
  ]);
});

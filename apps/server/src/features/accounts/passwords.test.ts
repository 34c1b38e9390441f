import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { findPastedToken } from '@monitor-fiscal/domain/accounts';
import {
  acceptInviteAs,
  outcomeOf,
  queuedMailsTo,
  sessionOutcome,
  signInAs,
  withPassword,
} from '../../../testing/accounts';
import { startInstallation } from '../../../testing/installation';
import { deliverMail } from '../../delivery/mail/deliver';

const NOW = '2027-01-06T15:00:00Z';
const NEW_PASSWORD = 'outra senha secreta';
let app;
let admin;
let member;

beforeAll(async () => {
  app = await startInstallation({ now: NOW });
  admin = await app.addOrganization(undefined, { endsInDays: -40 });
});
beforeEach(async () => {
  app.travel(NOW);
  member = await withPassword(app, app.addMember(admin.orgId));
});
afterAll(() => app.close());

const forgot = email => app.call('POST', '/auth/password/forgot', { body: { email } });
const reset = (token, password = NEW_PASSWORD) =>
  app.call('POST', '/auth/password/reset', { body: { token, password } });

async function mailedToken() {
  await forgot(member.email);
  return findPastedToken((await queuedMailsTo(app, member.email)).at(-1).body);
}

test('a reset link works once, replaces the password and ends every other session', async () => {
  const token = await mailedToken();
  const replies = await Promise.all([reset(token), reset(token)]);
  expect(replies.map(outcomeOf).sort()).toEqual(['200', '400 invalid_token']);
  expect(await sessionOutcome(app, replies.find(reply => reply.status === 200).body.token)).toBe(
    '200',
  );
  expect(await sessionOutcome(app, member.token)).toBe('401 session_expired');
  expect(outcomeOf(await signInAs(app, member))).toBe('401 wrong_credentials');
  expect(outcomeOf(await signInAs(app, { ...member, password: NEW_PASSWORD }))).toBe('200');
});

test('a short password is refused without spending the link', async () => {
  const token = await mailedToken();
  expect((await reset(token, 'curta')).body).toMatchObject({
    code: 'invalid_request',
    field: 'password',
  });
  expect(outcomeOf(await reset(token))).toBe('200');
});

test('a reset link expires in two hours, and is no invite', async () => {
  const token = await mailedToken();
  expect(outcomeOf(await acceptInviteAs(app, token))).toBe('400 invalid_token');
  app.travel('2027-01-06T17:00:00Z');
  expect(outcomeOf(await reset(token))).toBe('400 invalid_token');
});

test('removal cancels a reset link already mailed', async () => {
  const token = await mailedToken();
  await admin.delete(`/org/members/${member.id}`);
  expect(outcomeOf(await reset(token))).toBe('400 invalid_token');
});

test('asking for a reset reveals nothing and cannot flood a mailbox', async () => {
  const outcomes = [outcomeOf(await forgot('ninguem@teste.example'))];
  for (let n = 0; n < 5; n++) {
    outcomes.push(outcomeOf(await forgot(member.email)));
  }
  expect(new Set(outcomes)).toEqual(new Set(['204']));
  expect(await queuedMailsTo(app, member.email)).toHaveLength(3);
  expect(await queuedMailsTo(app, 'ninguem@teste.example')).toEqual([]);
});

test('changing the password needs the current one, and keeps only this session', async () => {
  const other = (await signInAs(app, member)).body.token;
  const link = await mailedToken();
  const change = currentPassword =>
    member.post('/auth/password/change', { currentPassword, password: NEW_PASSWORD });

  expect((await change('errada')).body).toMatchObject({
    code: 'wrong_password',
    field: 'currentPassword',
  });
  expect(await sessionOutcome(app, other)).toBe('200');
  expect(outcomeOf(await change(member.password))).toBe('204');

  expect(await sessionOutcome(app, member.token)).toBe('200');
  expect(await sessionOutcome(app, other)).toBe('401 session_expired');
  expect(outcomeOf(await reset(link))).toBe('400 invalid_token');
  const subjects = (await queuedMailsTo(app, member.email)).map(mail => mail.subject);
  expect(subjects).toContain('Sua senha do Monitor Fiscal foi alterada');
});

test('no token or password reaches the log, or stays in the database once mail is sent', async () => {
  const session = (await signInAs(app, member)).body.token;
  const { inviteToken } = (await admin.post('/org/members', { email: 'nova@teste.example' })).body;
  await acceptInviteAs(app, inviteToken, 'senha da convidada');
  const resetToken = await mailedToken();
  await app.call('GET', `/no-such-route?token=${resetToken}`, { token: session });
  await app.call('POST', '/auth/sign-in', {
    body: `{"password": ${member.password}`,
    headers: { 'content-type': 'application/json' },
  });
  await reset(resetToken);
  await deliverMail(app.services);

  const tables = ['sessions', 'passwords', 'accountLinks', 'mailOutbox', 'auditEntries'];
  const rows = await Promise.all(
    tables.map(table => app.db.selectFrom(table).selectAll().execute()),
  );
  const log = app.logLines.join('');
  expect(log).toContain('/auth/password/reset');
  expect(log).not.toContain('@teste.example');
  for (const secret of [
    session,
    inviteToken,
    resetToken,
    member.password,
    NEW_PASSWORD,
    'senha da convidada',
  ]) {
    expect(log + JSON.stringify(rows)).not.toContain(secret);
  }
});

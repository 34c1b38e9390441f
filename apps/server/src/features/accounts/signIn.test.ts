import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { outcomeOf, sessionOutcome, signInAs, withPassword } from '../../../testing/accounts';
import { startInstallation } from '../../../testing/installation';

const NOW = '2027-01-06T15:00:00Z';
let app;
let admin;

beforeAll(async () => {
  app = await startInstallation({ now: NOW });
  admin = await app.addOrganization();
});
beforeEach(() => app.travel(NOW));
afterAll(() => app.close());

const newMember = (password = undefined) => withPassword(app, app.addMember(admin.orgId), password);

test('an address is recognised whatever its case and stray spaces', async () => {
  const member = await newMember();
  const { body } = await signInAs(app, { ...member, email: ` ${member.email.toUpperCase()}\n` });
  expect((await app.call('GET', '/me', body)).body.member.id).toBe(member.id);
});

test('a password is the same however the keyboard composes its accents', async () => {
  const member = await newMember('coração de mãe');
  const typed = { ...member, password: member.password.normalize('NFD') };
  expect(outcomeOf(await signInAs(app, typed))).toBe('200');
});

test('a wrong password and an unknown address get the same reply', async () => {
  const wrong = await signInAs(app, { ...(await newMember()), password: 'outra coisa' });
  const unknown = await signInAs(app, { email: 'ninguem@teste.example', password: 'outra coisa' });
  expect(outcomeOf(wrong)).toBe('401 wrong_credentials');
  expect(unknown.body).toEqual(wrong.body);
});

test('signing out ends that session and no other', async () => {
  const member = await newMember();
  const { token } = (await signInAs(app, member)).body;
  await app.call('POST', '/auth/sign-out', { token });
  expect(await sessionOutcome(app, token)).toBe('401 session_expired');
  expect(await sessionOutcome(app, member.token)).toBe('200');
});

test('a session lasts while it is used, and expires after 90 idle days', async () => {
  const member = await newMember();
  const used = (await signInAs(app, member)).body.token;
  const idle = (await signInAs(app, member)).body.token;
  app.travel('2027-03-01T15:00:00Z');
  await sessionOutcome(app, used);
  app.travel('2027-04-06T15:00:00Z');
  expect(await sessionOutcome(app, used)).toBe('200');
  expect(await sessionOutcome(app, idle)).toBe('401 session_expired');
});

test('a member may change the biometric lock and nothing else of the profile', async () => {
  const member = await newMember();
  await member.patch('/me', { biometricLock: true });
  const promoted = await member.patch('/me', { biometricLock: false, role: 'admin' });
  expect(outcomeOf(promoted)).toBe('400 invalid_request');
  expect((await member.get('/me')).body.member).toMatchObject({
    biometricLock: true,
    role: 'member',
  });
});

describe('guessing', () => {
  // The addresses only label injected requests: nothing is sent over a network.
  async function tryFrom(remoteAddress, { email, password }) {
    const request = { method: 'POST', url: '/auth/sign-in', body: { email, password } };
    return (await app.server.inject({ ...request, remoteAddress })).statusCode;
  }
  const guess = (count, from, email) =>
    Promise.all(
      Array.from({ length: count }, (_, n) =>
        tryFrom(from(n), { email: email(n), password: 'errada' }),
      ),
    );

  test('ten guesses are checked, even when more arrive at once, and then none for 15 minutes', async () => {
    const member = await newMember();
    const statuses = await guess(
      14,
      () => '192.0.2.1',
      () => member.email,
    );
    expect(statuses.filter(status => status === 401)).toHaveLength(10);
    expect(await tryFrom('192.0.2.1', member)).toBe(429);
    app.travel('2027-01-06T15:15:00Z');
    expect(await tryFrom('192.0.2.1', member)).toBe(200);
  });

  test('guesses spread over many places close the account to new places, not to its usual one', async () => {
    const member = await newMember();
    await tryFrom('192.0.2.2', member);
    await guess(
      30,
      n => `198.51.100.${n}`,
      () => member.email,
    );
    expect(await tryFrom('198.51.100.200', member)).toBe(429);
    expect(await tryFrom('192.0.2.2', member)).toBe(200);
  });

  test('someone guessing inside the city hall is stopped, and colleagues still sign in there', async () => {
    const colleague = await newMember();
    await tryFrom('192.0.2.3', colleague);
    const statuses = await guess(
      102,
      () => '192.0.2.3',
      n => `alvo${n}@teste.example`,
    );
    expect(statuses.filter(status => status === 429)).toHaveLength(2);
    expect(await tryFrom('192.0.2.3', { ...colleague, password: 'errada' })).toBe(429);
    expect(await tryFrom('192.0.2.3', colleague)).toBe(200);
  });

  test('right passwords count against no limit', async () => {
    const member = await newMember();
    for (let n = 0; n < 32; n++) {
      expect(await tryFrom(`203.0.113.${n % 2 ? n : 0}`, member)).toBe(200);
    }
  });
});

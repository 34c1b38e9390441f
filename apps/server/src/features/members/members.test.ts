import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import {
  acceptInviteAs,
  outcomeOf,
  queuedMailsTo,
  sessionOutcome,
  signInAs,
  withPassword,
} from '../../../testing/accounts';
import { startInstallation } from '../../../testing/installation';
import { readAuditTrail } from './staff';

const NOW = '2027-01-06T15:00:00Z';
let app;
let admin;

beforeAll(async () => {
  app = await startInstallation({ now: NOW, env: { PUBLIC_URL: 'https://monitor.example' } });
});
beforeEach(async () => {
  app.travel(NOW);
  admin = await app.addOrganization();
});
afterAll(() => app.close());

const invite = async (email = `${randomUUID()}@teste.example`, role = 'member', by = admin) =>
  (await by.post('/org/members', { email, role })).body;
const roster = async () => (await admin.get('/org/members')).body.items;
const accept = async (invitation, password = undefined) =>
  outcomeOf(await acceptInviteAs(app, invitation.inviteToken, password));

describe('invites', () => {
  test('an invite is listed, mailed, previewed and accepted once', async () => {
    const invitation = await invite(' Maria@Teste.Example ');
    const { inviteToken: token, inviteUrl, email } = invitation;
    expect(invitation).toMatchObject({
      email: 'maria@teste.example',
      status: 'invited',
      mailed: false,
    });
    expect(inviteUrl).toBe(`https://monitor.example/app/invite#${token}`);
    expect((await queuedMailsTo(app, email))[0].body).toContain(inviteUrl);
    expect((await app.call('POST', '/auth/link/preview', { body: { token } })).body).toEqual({
      purpose: 'invite',
      email,
      organizationName: 'Prefeitura de Vale do Ipê',
    });

    const outcomes = await Promise.all([accept(invitation), accept(invitation)]);
    expect(outcomes.sort()).toEqual(['200', '400 invalid_token']);
    expect(await roster()).toContainEqual(
      expect.objectContaining({ email, status: 'active', inviteExpiresAt: null }),
    );
  });

  test('an invite lasts seven days, and resending replaces its link', async () => {
    const first = await invite();
    const second = (await admin.post(`/org/members/${first.id}/resend`)).body;
    expect(await accept(first)).toBe('400 invalid_token');
    app.travel('2027-01-13T15:00:00Z');
    expect(await accept(second)).toBe('400 invalid_token');
    expect((await roster()).find(({ id }) => id === first.id).inviteExpiresAt).toBeNull();
    expect(await accept(await invite(first.email))).toBe('200');
    expect(await roster()).toHaveLength(2);
  });

  test('a revoked invite stops working and leaves the list', async () => {
    const invitation = await invite();
    await admin.delete(`/org/members/${invitation.id}`);
    expect(await accept(invitation)).toBe('400 invalid_token');
    expect(await roster()).toHaveLength(1);
  });

  test('no link can be had for an active colleague', async () => {
    const colleague = await app.addMember(admin.orgId);
    expect((await invite(colleague.email)).code).toBe('conflict');
    expect(outcomeOf(await admin.post(`/org/members/${colleague.id}/resend`))).toBe('409 conflict');
  });

  test("opening an invite made for another organization's member gains nothing", async () => {
    const target = await withPassword(app, app.addOrganization());
    const invitation = await invite(target.email);
    expect(invitation).toMatchObject({ status: 'invited', authUserId: null, orgId: admin.orgId });
    expect(await accept(invitation, 'senha do intruso')).toBe('409 address_in_use');
    expect((await signInAs(app, { ...target, password: 'senha do intruso' })).status).toBe(401);
    const { body } = await signInAs(app, target);
    expect((await app.call('GET', '/me', body)).body.member.id).toBe(target.id);
  });

  test('a removed member who is invited again starts afresh', async () => {
    const former = await withPassword(app, app.addMember(admin.orgId));
    const message = { id: randomUUID(), subject: 'Particular', body: 'Texto particular' };
    expect((await former.post('/support-messages', message)).status).toBeLessThan(300);
    await admin.delete(`/org/members/${former.id}`);

    const { body } = await acceptInviteAs(
      app,
      (await invite(former.email)).inviteToken,
      'senha novinha',
    );
    const exported = JSON.stringify((await app.call('GET', '/me/export', body)).body);
    expect(exported).toContain(former.email);
    expect(exported).not.toMatch(new RegExp(`Particular|${former.id}`));
    expect(await sessionOutcome(app, former.token)).toBe('401 member_removed');
  });

  test('a pending invite reserves nothing: of two organizations, the first accepted wins', async () => {
    const ours = await invite();
    const theirs = await invite(ours.email, 'member', await app.addOrganization());
    expect((await Promise.all([accept(ours), accept(theirs)])).sort()).toEqual([
      '200',
      '409 address_in_use',
    ]);
  });

  test.each([
    ['removed', id => admin.delete(`/org/members/${id}`)],
    ['demoted', id => admin.patch(`/org/members/${id}`, { role: 'member' })],
  ])('an admin who is %s cannot return through a link they kept', async (_, stepDown) => {
    const leaving = await app.addMember(admin.orgId, { role: 'admin' });
    const kept = await invite(undefined, 'admin', leaving);
    await stepDown(leaving.id);
    expect(await accept(kept)).toBe('400 invalid_token');
  });
});

describe('membership', () => {
  test('a removed member is told so on the next request, and cannot sign in', async () => {
    const member = await withPassword(app, app.addMember(admin.orgId));
    await admin.delete(`/org/members/${member.id}`);
    expect(outcomeOf(await member.get('/sources'))).toBe('401 member_removed');
    expect(outcomeOf(await signInAs(app, member))).toBe('401 wrong_credentials');
  });

  test('the last admin cannot leave or step down, and an invited admin does not count', async () => {
    await invite(undefined, 'admin');
    const url = `/org/members/${admin.id}`;
    expect(outcomeOf(await admin.delete(url))).toBe('409 last_admin');
    expect(outcomeOf(await admin.patch(url, { role: 'member' }))).toBe('409 last_admin');
  });

  test.each([
    ['remove each other', (by, other) => by.delete(`/org/members/${other.id}`)],
    ['demote each other', (by, other) => by.patch(`/org/members/${other.id}`, { role: 'member' })],
    ['both leave', by => by.delete(`/org/members/${by.id}`)],
  ])('two admins who %s at once leave one', async (_, act) => {
    for (let round = 0; round < 5; round++) {
      const first = await app.addOrganization();
      const second = await app.addMember(first.orgId, { role: 'admin' });
      const witness = await app.addMember(first.orgId);
      const replies = await Promise.all([act(first, second), act(second, first)]);
      expect(replies.filter(reply => reply.status < 300)).toHaveLength(1);
      expect((await witness.get('/org/admins')).body.items).toHaveLength(1);
    }
  });

  test("another organization's members do not exist, even in the same town", async () => {
    const stranger = await app.addOrganization();
    const url = `/org/members/${(await invite(undefined, 'member', stranger)).id}`;
    const replies = [
      await admin.patch(url, { role: 'admin' }),
      await admin.post(`${url}/resend`),
      await admin.delete(url),
    ];
    expect(replies.map(outcomeOf)).toEqual(Array(3).fill('404 not_found'));
    expect((await admin.get('/org/admins')).body.items).toEqual([{ email: admin.email }]);
  });

  test('the list pages without gaps', async () => {
    await Promise.all([invite(), invite(), invite()]);
    const first = (await admin.get('/org/members?limit=3')).body;
    const second = (await admin.get(`/org/members?limit=3&cursor=${first.nextCursor}`)).body;
    expect([...first.items, ...second.items]).toEqual(await roster());
    expect([second.items.length, second.nextCursor]).toEqual([1, null]);
  });

  test('each change leaves an audit row, and a refused one none', async () => {
    const { id, email, ...invitation } = await invite();
    await accept(invitation);
    await admin.delete(`/org/members/${admin.id}`);
    await admin.patch(`/org/members/${id}`, { role: 'admin' });
    await admin.delete(`/org/members/${id}`);
    const trail = await readAuditTrail(app.services, admin.orgId);
    expect(trail.map(({ by, action, member }) => [by, action, member])).toEqual([
      [admin.email, 'invited', email],
      [email, 'invite_accepted', email],
      [admin.email, 'role_changed', email],
      [admin.email, 'removed', email],
    ]);
  });
});

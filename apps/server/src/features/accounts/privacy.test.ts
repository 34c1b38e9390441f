import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { outcomeOf, sessionOutcome, signInAs, withPassword } from '../../../testing/accounts';
import { startInstallation } from '../../../testing/installation';
import { enforceRetention } from './retention';

let app;
beforeAll(async () => {
  app = await startInstallation();
});
afterAll(() => app.close());

const writeToSupport = (member, body) =>
  member.post('/support-messages', { id: randomUUID(), subject: 'Dúvida', body });

async function tablesThatMention(text) {
  const { rows } = await app.services.database.execute(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const found = [];
  for (const { tablename } of rows) {
    const query = `select from "${tablename}" t where strpos(t::text, $1) > 0`;
    if ((await app.services.database.execute(query, [text])).rows.length > 0) {
      found.push(tablename);
    }
  }
  return found;
}

test("the export holds one's own records and nobody else's, even while inactive", async () => {
  const admin = await app.addOrganization(undefined, { endsInDays: -40 });
  const member = await withPassword(app, app.addMember(admin.orgId));
  await writeToSupport(member, 'Texto do gestor');
  await writeToSupport(admin, 'Texto da administradora');

  const { body, headers } = await member.get('/me/export');
  expect(headers['content-disposition']).toContain('meus-dados-2027-01-06.json');
  expect(body.member.email).toBe(member.email);
  expect(body.sessions).toHaveLength(1);
  expect(JSON.stringify(body)).toContain('Texto do gestor');
  expect(JSON.stringify(body)).not.toMatch(/administradora|argon2|hash/i);
});

test('deleting an account needs its password, and leaves no trace but an id in the audit trail', async () => {
  const admin = await app.addOrganization();
  const member = await withPassword(app, app.addMember(admin.orgId));
  await signInAs(app, member);
  await writeToSupport(member, 'Texto a apagar');
  expect(await tablesThatMention('Texto a apagar')).not.toEqual([]);

  expect(outcomeOf(await member.post('/me/delete', { password: 'errada' }))).toBe(
    '400 wrong_password',
  );
  expect(outcomeOf(await member.post('/me/delete', { password: member.password }))).toBe('204');

  expect(await sessionOutcome(app, member.token)).toBe('401 session_expired');
  expect(await tablesThatMention(member.email)).toEqual([]);
  expect(await tablesThatMention('Texto a apagar')).toEqual([]);
  expect(await tablesThatMention(member.id)).toEqual(['audit_entries']);
});

test('the last admin cannot delete their account', async () => {
  const admin = await withPassword(app, app.addOrganization());
  expect(outcomeOf(await admin.post('/me/delete', { password: admin.password }))).toBe(
    '409 last_admin',
  );
});

test('removed members and unanswered invites are erased after 90 days, and nobody else', async () => {
  const admin = await app.addOrganization();
  const removed = await app.addMember(admin.orgId);
  await admin.delete(`/org/members/${removed.id}`);
  await admin.post('/org/members', { email: 'calada@teste.example' });

  async function addressesAt(instant) {
    app.travel(instant);
    await enforceRetention(app.services);
    const rows = await app.db
      .selectFrom('members')
      .select('email')
      .where('orgId', '=', admin.orgId)
      .execute();
    return rows.map(row => row.email);
  }
  expect(await addressesAt('2027-04-06T14:00:00Z')).toHaveLength(3);
  expect(await addressesAt('2027-04-06T16:00:00Z')).toEqual([admin.email]);
});

import { randomUUID } from 'node:crypto';
import { Command } from 'commander';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { acceptInviteAs, outcomeOf, sessionOutcome } from '../../../testing/accounts';
import { startInstallation } from '../../../testing/installation';
import { DEMO_TOWN } from '../../demo/world';
import { staffCommands } from './index';

let app;
vi.mock('../withServices', () => ({ withServices: work => work(app.services) }));

beforeAll(async () => {
  app = await startInstallation();
});
afterAll(() => app.close());

function throwInsteadOfExiting(command) {
  command.exitOverride().configureOutput({ writeErr: () => undefined });
  command.commands.forEach(throwInsteadOfExiting);
  return command;
}

async function run(line, ...more) {
  const program = new Command();
  staffCommands.forEach(command => program.addCommand(command));
  const print = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  try {
    await throwInsteadOfExiting(program).parseAsync([...line.split(' '), ...more], {
      from: 'user',
    });
    return print.mock.calls.join('\n');
  } finally {
    print.mockRestore();
  }
}
const json = async (line, ...more) => JSON.parse(await run(line, ...more, '--json'));
const create = (admin, ends = '2027-12-31') =>
  json(
    `org create --municipality ${DEMO_TOWN.id} --admin ${admin} --ends ${ends}`,
    '--name',
    'Prefeitura de Teste',
  );
const roleOf = async member => (await member.get('/me')).body.member.role;

test('org create looks the town up and invites an admin, whose changes org audit shows', async () => {
  const { id, inviteToken, inviteUrl } = await create('Prefeita@Teste.example', '31/12/2027');
  expect(inviteUrl).toContain(inviteToken);
  const { body } = await acceptInviteAs(app, inviteToken);
  expect((await app.call('GET', '/me', body)).body).toMatchObject({
    member: { email: 'prefeita@teste.example', role: 'admin' },
    organization: { id, subscriptionEnds: '2027-12-31', subscriptionStatus: 'active' },
    municipality: { name: DEMO_TOWN.name },
  });

  expect(await run(`subscription set --org ${id} --ends 5/1/2027`)).toContain('is in grace');
  expect(await run(`subscription set --org ${id} --suspend`)).toContain('--resume');
  await run(`subscription set --org ${id} --resume --ends 2028-06-30`);
  expect(await json('org list')).toMatchObject([
    { id, subscriptionStatus: 'active', members: 1, admins: ['prefeita@teste.example'] },
  ]);
  expect(await run('org list')).toMatch(
    /Prefeitura de Teste +3199901 Vale do Ipê\/MG +active +2028-06-30/,
  );
  expect((await json(`org audit --org ${id}`)).map(entry => entry.action)).toEqual([
    ...['organization_created', 'invited', 'invite_accepted'],
    ...['end_date_changed', 'suspended', 'end_date_changed', 'resumed'],
  ]);
});

test.each([
  ['--ends 31/02/2027', 'Expected a real day'],
  ['--ends 12/31/2027', 'Expected a real day'],
  ['--suspend --resume', 'cannot be used with'],
  ['--json', 'Nothing to set'],
  ['--suspend', 'No organization has the id'],
])('subscription set %s says what is wrong', async (options, message) => {
  await expect(run(`subscription set --org ${randomUUID()} ${options}`)).rejects.toThrow(message);
});

test('hand-over to a member demotes the previous admin, who can sign in still', async () => {
  const previous = await app.addOrganization();
  const successor = await app.addMember(previous.orgId);
  await run(`org hand-over --org ${previous.orgId} --admin ${successor.email}`);
  expect([await roleOf(previous), await roleOf(successor)]).toEqual(['member', 'admin']);
});

test('hand-over to a newcomer shuts out the previous admin and the links they held', async () => {
  const previous = await app.addOrganization();
  const kept = (await previous.post('/org/members', { email: 'disfarce@teste.example' })).body;
  const { inviteToken } = await json(
    `org hand-over --org ${previous.orgId} --admin eleita@teste.example --remove-previous`,
  );
  expect(await sessionOutcome(app, previous.token)).toBe('401 member_removed');
  expect(outcomeOf(await acceptInviteAs(app, kept.inviteToken))).toBe('400 invalid_token');
  const { body } = await acceptInviteAs(app, inviteToken);
  expect(outcomeOf(await app.call('GET', '/org/members', body))).toBe('200');
});

test('an address held elsewhere is refused, changing nothing, until it is freed', async () => {
  const [holder, other] = [await app.addOrganization(), await app.addOrganization()];
  await expect(create(holder.email)).rejects.toThrow('member free');
  await expect(run(`org hand-over --org ${other.orgId} --admin ${holder.email}`)).rejects.toThrow(
    'member free',
  );
  expect(await roleOf(other)).toBe('admin');

  expect(await run(`member free --email ${holder.email}`)).toContain('now has no admin');
  expect(outcomeOf(await acceptInviteAs(app, (await create(holder.email)).inviteToken))).toBe(
    '200',
  );
});

test('member reset-link prints a link that sets a password', async () => {
  const member = await app.addOrganization();
  const { resetToken: token } = await json(`member reset-link --email ${member.email}`);
  const reply = await app.call('POST', '/auth/password/reset', {
    body: { token, password: 'senha nova' },
  });
  expect(outcomeOf(reply)).toBe('200');
  await expect(run('member reset-link --email ninguem@teste.example')).rejects.toThrow(
    'No active member',
  );
});

test("with the registry unreachable, org create needs the town's details", async () => {
  vi.spyOn(app.services.settings, 'sourcesMirror', 'get').mockReturnValue(
    `${app.services.settings.sourcesMirror}/nothing-here`,
  );
  const line =
    'org create --name Teste --municipality 1200401 --admin acre@teste.example --ends 2027-12-31';
  await expect(run(line)).rejects.toThrow("give the town's name, state and CNPJ");
  const { inviteToken } = await json(
    `${line} --state ac --cnpj 99.999.901/0001-00 --town-name`,
    'Rio Branco',
  );
  const { body } = await acceptInviteAs(app, inviteToken);
  expect((await app.call('GET', '/me', body)).body.municipality.timeZone).toBe(
    'America/Rio_Branco',
  );
});

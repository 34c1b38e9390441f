import { afterAll, beforeAll, expect, test } from 'vitest';
import { signInAs } from '../../testing/accounts';
import { startInstallation } from '../../testing/installation';
import { seedDemoAccounts } from './accounts';
import { DEMO_TOWN } from './world';

let app;
beforeAll(async () => {
  app = await startInstallation();
});
afterAll(() => app.close());

async function expectEachSignInToMatchItsLabel() {
  const signIns = await seedDemoAccounts(app.services, DEMO_TOWN);
  expect(signIns).toHaveLength(6);
  for (const signIn of signIns) {
    const { token } = (await signInAs(app, signIn)).body;
    const { organization, member } = (await app.call('GET', '/me', { token })).body;
    expect(`${organization.subscriptionStatus} subscription, ${member.role}`).toBe(signIn.label);
  }
}

test('each printed sign-in opens the state and role it names', expectEachSignInToMatchItsLabel);

test('and still does a year later, after visitors changed the accounts', async () => {
  app.travel('2028-01-06T15:00:00Z');
  await app.db
    .updateTable('members')
    .set({ status: 'removed' })
    .where('role', '=', 'member')
    .execute();
  await app.db.updateTable('members').set({ role: 'member' }).execute();
  await expectEachSignInToMatchItsLabel();
});

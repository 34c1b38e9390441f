import { Refusal } from '@monitor-fiscal/domain';
import type { Database } from '../../database/database';
import type { Db } from '../../database/transaction';
import type { OrganizationChange } from '../members/audit';
import { lockOrganization } from '../members/organization';
import { passwordMatches } from './passwords';
import {
  clearAttempts,
  countAttempt,
  type Counter,
  tooManyAttempts,
  uncountAttempt,
} from './throttle';
import { hashToken } from './tokens';
import type { Viewer } from './viewer';

/** Where and when a request was made. */
interface Origin {
  clientAddress: string;
  now: Date;
}

export interface AccountsRequest extends Origin {
  asAccounts: Database['asAccounts'];
}

const placeOf = (email: string, { clientAddress }: Origin) =>
  hashToken(`${email} ${clientAddress}`);

const ownGuesses = (email: string, origin: Origin): Counter => ({
  limit: 'guessesAtOneAccountFromOnePlace',
  subject: placeOf(email, origin),
});

const sharedGuesses = (email: string, { clientAddress }: Origin): Counter[] => [
  { limit: 'guessesAtOneAccount', subject: email },
  { limit: 'guessesFromOnePlace', subject: clientAddress },
];

const activeAccount = (db: Db, email: string) =>
  db
    .selectFrom('members')
    .innerJoin('passwords', 'passwords.memberId', 'members.id')
    .select(['members.id', 'orgId', 'hash'])
    .where('email', '=', email)
    .where('status', '=', 'active');

/** After a member has proved who they are, by password or by link. */
export async function trustPlace(db: Db, member: { id: string; email: string }, origin: Origin) {
  const lastUsedAt = origin.now.toISOString();
  await clearAttempts(db, ownGuesses(member.email, origin));
  await db
    .insertInto('signInPlaces')
    .values({ memberId: member.id, place: placeOf(member.email, origin), lastUsedAt })
    .onConflict(conflict => conflict.columns(['memberId', 'place']).doUpdateSet({ lastUsedAt }))
    .execute();
}

/**
 * Counts the guess before it is checked, so that parallel guesses cannot outrun the limit.
 * The shared limits spare a place the member has signed in from: neither a stranger's guessing
 * nor a colleague's, behind the city hall's one address, locks them out.
 */
async function admitGuess(db: Db, email: string, origin: Origin) {
  const own = ownGuesses(email, origin);
  if (!(await countAttempt(db, own, origin.now))) {
    throw tooManyAttempts(own);
  }
  let exceeded: Counter | undefined;
  for (const counter of sharedGuesses(email, origin)) {
    exceeded = (await countAttempt(db, counter, origin.now)) ? exceeded : counter;
  }
  const account = await activeAccount(db, email)
    .leftJoin('signInPlaces', join =>
      join
        .onRef('signInPlaces.memberId', '=', 'members.id')
        .on('place', '=', placeOf(email, origin)),
    )
    .select('place')
    .executeTakeFirst();
  if (exceeded && !account?.place) {
    throw tooManyAttempts(exceeded);
  }
  return { account, exceeded };
}

/** Runs `work` in a transaction only if the password is right, and still is at that moment. */
export async function withCheckedPassword<T>(
  request: AccountsRequest,
  { email, password, refusal }: { email: string; password: string; refusal: Refusal },
  work: (change: OrganizationChange, memberId: string) => Promise<T>,
): Promise<T> {
  const { account, exceeded } = await request.asAccounts(db => admitGuess(db, email, request));
  if (!(await passwordMatches(account?.hash, password)) || !account) {
    // Past a shared limit every failure reads alike, whether or not the account exists.
    throw exceeded ? tooManyAttempts(exceeded) : refusal;
  }
  return request.asAccounts(async db => {
    const organization = await lockOrganization(db, account.orgId);
    const current = await activeAccount(db, email).executeTakeFirst();
    if (current?.hash !== account.hash) {
      throw refusal;
    }
    await trustPlace(db, { id: account.id, email }, request);
    for (const counter of sharedGuesses(email, request)) {
      await uncountAttempt(db, counter);
    }
    return work({ db, organization, actorId: account.id, now: request.now }, account.id);
  });
}

/** For a signed-in member's gravest actions. A wrong password here does not end the session. */
export function withOwnPassword(
  request: AccountsRequest & { viewer: Viewer },
  field: string,
  password: string,
  work: (change: OrganizationChange) => Promise<void>,
): Promise<void> {
  const refusal = new Refusal('wrong_password', 'Wrong password', field);
  return withCheckedPassword(
    request,
    { email: request.viewer.member.email, password, refusal },
    work,
  );
}

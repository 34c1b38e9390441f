import { eraseCache } from '../api/cache';
import { connectSession } from '../api/transport';
import { eraseToken, hasBiometrics, readToken, storeToken } from '../device/keychain';
import { resetBrowserAddress } from '../device/browserAddress';
import { i18n } from '../locales';
import { accountRepository } from '../repositories/account';
import { useConfirmation } from '../stores/confirmation';
import { unregisterPush } from '../stores/push';
import { type Farewell, useSession } from '../stores/session';
import { eraseWrites } from '../stores/writeQueue';
import { eraseSavedMe, readLockChoice, readSavedMe } from './saved';
import { applyStanding, askServer, closeOnRefusal } from './standing';

/** A dead network must not keep someone from signing out of the phone. */
const SIGN_OUT_WAIT_MS = 3000;

export const unlockPrompt = () => ({
  title: i18n.t('accounts:lock.prompt'),
  cancel: i18n.t('cancel'),
});

/** Clears the device. Unsent writes stay only for a member who is expected back. */
export async function forgetSession(farewell: Farewell | null, writes: 'keep' | 'erase') {
  const member = useSession.getState().me?.member;
  useConfirmation.getState().asked?.answer(false);
  if (farewell !== 'session_expired') {
    resetBrowserAddress();
  }
  const lastEmail = writes === 'keep' ? (member?.email ?? '') : '';
  useSession.setState({ ...useSession.getInitialState(), restored: true, farewell, lastEmail });
  await Promise.allSettled([
    eraseToken(),
    eraseSavedMe(),
    eraseCache(),
    member && writes === 'erase' && eraseWrites(member.id),
  ]);
}

connectSession({
  token: () => useSession.getState().token,
  onRefusal: code =>
    code === 'subscription_inactive'
      ? closeOnRefusal()
      : void forgetSession(code, code === 'session_expired' ? 'keep' : 'erase'),
});

async function endOnServer(): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  await Promise.race([
    Promise.allSettled([unregisterPush(), accountRepository.signOut()]),
    new Promise(resolve => (timer = setTimeout(() => resolve(null), SIGN_OUT_WAIT_MS))),
  ]);
  clearTimeout(timer);
}

export async function signOutOfDevice(writes: 'keep' | 'erase' = 'erase'): Promise<void> {
  const member = useSession.getState().me?.member;
  if (useSession.getState().token) {
    await endOnServer();
  }
  await forgetSession(null, writes);
  // The server may have answered 401 meanwhile, which ends the session but keeps the writes.
  if (member && writes === 'erase') {
    await eraseWrites(member.id);
  }
}

/** Takes up a token from a sign-in, an invite or a reset. */
export async function beginSession(token: string): Promise<void> {
  const previousToken = useSession.getState().token;
  useSession.setState({ token });
  const me = await askServer().catch((error: unknown) => {
    useSession.setState(state => (state.token === token ? { token: previousToken } : {}));
    throw error;
  });
  const [choice, available] = await Promise.all([readLockChoice(me.member.id), hasBiometrics()]);
  const lockEnabled = available && choice === true;
  // If the keychain refuses, the session lasts until the app closes, and then needs the password.
  await storeToken(token, lockEnabled ? unlockPrompt() : undefined).catch(eraseToken);
  useSession.setState({
    lockEnabled,
    locked: false,
    offeringLock: available && choice === null,
    farewell: null,
  });
  await applyStanding(me);
}

/** Opens on what the device holds, without waiting for the network. */
export async function restoreSession(): Promise<void> {
  try {
    const me = await readSavedMe();
    const lockEnabled = me !== null && (await readLockChoice(me.member.id)) === true;
    const token = lockEnabled ? null : await readToken(unlockPrompt());
    if (me && (token || lockEnabled)) {
      useSession.setState({ token, lockEnabled, locked: lockEnabled });
      void applyStanding(me);
    } else if (token) {
      await beginSession(token);
    }
  } catch {
    // An unreadable keychain, or a token with nothing saved beside it and no network: sign in.
  } finally {
    useSession.setState({ restored: true });
  }
}

export async function signInWith(credentials: { email: string; password: string }): Promise<void> {
  const { token } = await accountRepository.signIn(credentials);
  await beginSession(token);
}

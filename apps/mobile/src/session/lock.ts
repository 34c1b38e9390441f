import { hasBiometrics, readToken, storeToken } from '../device/keychain';
import { accountRepository } from '../repositories/account';
import { useConfirmation } from '../stores/confirmation';
import { useSession } from '../stores/session';
import { hideToast } from '../stores/toast';
import { beginSession, forgetSession, unlockPrompt } from './lifecycle';
import { saveLockChoice } from './saved';

/** Long enough to copy something from another app without being asked again. */
const LOCK_AFTER_MS = 60_000;

export function lockAfterAbsence(awayMs: number): void {
  // A negative absence means that the clock was turned back.
  if (useSession.getState().lockEnabled && (awayMs >= LOCK_AFTER_MS || awayMs < 0)) {
    useConfirmation.getState().asked?.answer(false);
    hideToast();
    useSession.setState({ locked: true });
  }
}

/** False if the person cancelled or was not recognised. */
export async function unlockWithBiometrics(): Promise<boolean> {
  const token = await readToken(unlockPrompt()).catch(() => null);
  const unlocked = token !== null && useSession.getState().me !== null;
  if (unlocked) {
    useSession.setState({ token, locked: false });
  }
  return unlocked;
}

export async function unlockWithPassword(email: string, password: string): Promise<void> {
  const { me, token: held } = useSession.getState();
  const { token } = await accountRepository.signIn({ email, password });
  if (held) {
    await accountRepository.signOut().catch(() => undefined);
  }
  if (me && !(await hasBiometrics())) {
    await saveLockChoice(me.member.id, false);
  }
  await beginSession(token);
}

/** For someone who can pass the lock in neither way. Their unsent writes wait for them. */
export const leaveLock = (): Promise<void> => forgetSession(null, 'keep');

/** Throws if the phone refuses, leaving the lock as it was. */
export async function chooseLock(enabled: boolean): Promise<void> {
  const { token, me, lockEnabled } = useSession.getState();
  if (!token || !me) {
    return;
  }
  if (enabled !== lockEnabled) {
    await storeToken(token, enabled ? unlockPrompt() : undefined).catch(async (error: unknown) => {
      if (!lockEnabled) {
        await storeToken(token);
      }
      throw error;
    });
  }
  await saveLockChoice(me.member.id, enabled);
  useSession.setState({ lockEnabled: enabled, offeringLock: false });
  // The server's copy only records the preference: the lock itself is this device's.
  accountRepository.recordLock(enabled).catch(() => undefined);
}

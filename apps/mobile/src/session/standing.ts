import { dataAccessAt, latestMoment } from '@monitor-fiscal/domain/accounts';
import { eraseCache } from '../api/cache';
import { accountRepository } from '../repositories/account';
import { useSession } from '../stores/session';
import { type SavedMe, saveMe } from './saved';

/** From the last answer since launch, so that a phone with a wrong clock is not shut out. */
let serverAheadMs = 0;
let latestQuestion = 0;

/** Applies the gate to what is known, at this moment, and remembers the moment. */
export function applyStanding(known: SavedMe): Promise<void> {
  const now = latestMoment(known, new Date(Date.now() + serverAheadMs));
  const { me: shown } = useSession.getState();
  const me = { ...known, latestSeenAt: now.toISOString() };
  useSession.setState({ me, ...dataAccessAt(me, now) });

  const isInactive = (one: SavedMe | null) => one?.organization.subscriptionStatus === 'inactive';
  const justClosed = isInactive(me) && shown !== null && !isInactive(shown);
  return Promise.allSettled([saveMe(me), justClosed && eraseCache()]).then(() => undefined);
}

/** Needs no network: the cached end date still applies. */
export function reapplyStanding(): void {
  const { me } = useSession.getState();
  if (me) {
    void applyStanding(me);
  }
}

export async function askServer(): Promise<SavedMe> {
  const reply = await accountRepository.me();
  serverAheadMs = Date.parse(reply.checkedAt) - Date.now();
  return { ...reply, latestSeenAt: reply.checkedAt };
}

/** Throws `ApiFailure` if the server does not answer, and then changes nothing. */
export async function checkStanding(): Promise<void> {
  const { token, me } = useSession.getState();
  if (!token || !me) {
    return;
  }
  const question = ++latestQuestion;
  const known = await askServer();
  if (question === latestQuestion && token === useSession.getState().token) {
    await applyStanding(known);
  }
}

export const checkStandingQuietly = (): void => void checkStanding().catch(() => undefined);

/** A data request was refused. The gate closes at once, and the details are fetched after. */
export function closeOnRefusal(): void {
  const { me, access } = useSession.getState();
  if (me && access !== 'inactive') {
    void applyStanding({
      ...me,
      organization: { ...me.organization, subscriptionStatus: 'inactive' },
    });
    checkStandingQuietly();
  }
}

import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { isOnline, onConnectionChange } from '../../api/connection';
import { lockAfterAbsence } from '../../session/lock';
import { checkStandingQuietly, reapplyStanding } from '../../session/standing';
import { useSession } from '../../stores/session';

const TICK_MS = 30_000;
const TICKS_BETWEEN_CHECKS = 10;

/** Keeps the gate and the lock current. Returns whether the app is out of sight. */
export function useSessionWatch(): boolean {
  const signedIn = useSession(state => state.token !== null && state.me !== null);
  const open = useSession(state => state.access === 'open');
  const [away, setAway] = useState(false);

  useEffect(() => {
    if (!signedIn) {
      return;
    }
    checkStandingQuietly();
    let ticks = 0;
    const timer = setInterval(() => {
      reapplyStanding();
      // A blocked phone asks on every tick, so that a renewal opens it by itself.
      const due = !open || ++ticks % TICKS_BETWEEN_CHECKS === 0;
      if (due && isOnline() && AppState.currentState !== 'background') {
        checkStandingQuietly();
      }
    }, TICK_MS);
    const stopListening = onConnectionChange(online => online && checkStandingQuietly());
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [signedIn, open]);

  useEffect(() => {
    let leftAt: number | undefined;
    const listener = AppState.addEventListener('change', state => {
      setAway(state !== 'active');
      if (state === 'background') {
        leftAt ??= Date.now();
      } else if (state === 'active') {
        lockAfterAbsence(leftAt === undefined ? 0 : Date.now() - leftAt);
        leftAt = undefined;
        reapplyStanding();
        checkStandingQuietly();
      }
    });
    return () => listener?.remove();
  }, []);

  return away;
}

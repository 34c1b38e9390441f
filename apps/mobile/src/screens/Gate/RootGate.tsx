import { useEffect } from 'react';
import { View } from 'react-native';
import { MemberCache } from '../../api/cache';
import { Navigation } from '../../navigation/Navigation';
import { restoreSession } from '../../session/lifecycle';
import { useAccountLink, useAccountLinkWatch } from '../../session/links';
import { useSession } from '../../stores/session';
import { TrackingEffects } from '../Alerts/components/TrackingEffects';
import { AccountLinkPage } from '../SignIn/AccountLinkPage';
import { LockPage } from '../SignIn/LockPage';
import { LockOffer } from './components/LockOffer';
import { styles } from './Gate.styles';
import { useSessionWatch } from './useSessionWatch';

function SignedIn({ memberId }: { memberId: string }) {
  const token = useSession(state => state.token);
  const locked = useSession(state => state.locked);
  const open = useSession(state => state.access === 'open');
  const offeringLock = useSession(state => state.offeringLock);
  return (
    <>
      {locked && <LockPage />}
      {token !== null && (
        // Hidden rather than unmounted, so that a half-written note outlives the lock.
        <View style={locked ? styles.hidden : styles.fill}>
          <MemberCache memberId={memberId}>
            <Navigation stage={open ? 'open' : 'blocked'} />
            <TrackingEffects key={token} />
            {offeringLock && open && <LockOffer />}
          </MemberCache>
        </View>
      )}
    </>
  );
}

/** Chooses among a link, sign-in, the lock, the blocked screens and the app itself. */
export function RootGate() {
  const restored = useSession(state => state.restored);
  const memberId = useSession(state => state.me?.member.id);
  const lockEnabled = useSession(state => state.lockEnabled);
  const { link } = useAccountLink();
  const away = useSessionWatch();
  useAccountLinkWatch();
  useEffect(() => void restoreSession(), []);

  if (!restored || link === undefined) {
    return null;
  }
  if (link) {
    return <AccountLinkPage key={link.token} link={link} />;
  }
  if (!memberId) {
    return <Navigation stage="signedOut" />;
  }
  return (
    <>
      <SignedIn key={memberId} memberId={memberId} />
      {/* Keeps figures out of the app switcher's picture. */}
      {away && lockEnabled && <View style={styles.curtain} />}
    </>
  );
}

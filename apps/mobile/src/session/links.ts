import { type AccountLink, parseAccountLink } from '@monitor-fiscal/domain/accounts';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { create } from 'zustand';
import { resetBrowserAddress, watchBrowserAddress } from '../device/browserAddress';
import { accountRepository } from '../repositories/account';
import { useSession } from '../stores/session';
import { showToast } from '../stores/toast';
import { i18n } from '../locales';
import { beginSession, signOutOfDevice } from './lifecycle';

/** `undefined` until the link that launched the app has been read. */
export const useAccountLink = create<{ link?: AccountLink | null }>(() => ({}));

export const openAccountLink = (link: AccountLink | null): void =>
  useAccountLink.setState({ link });

export function closeAccountLink(): void {
  resetBrowserAddress();
  openAccountLink(null);
}

/** Invite and reset links bypass navigation, so a token never becomes a route's parameter. */
export function useAccountLinkWatch(): void {
  useEffect(() => {
    Promise.resolve(Linking.getInitialURL()).then(
      url => openAccountLink(parseAccountLink(url ?? '')),
      () => openAccountLink(null),
    );
    function follow(url: string) {
      const link = parseAccountLink(url);
      if (link) {
        openAccountLink(link);
      }
    }
    const listener = Linking.addEventListener('url', ({ url }) => follow(url));
    const stopWatching = watchBrowserAddress(follow);
    return () => {
      listener?.remove();
      stopWatching();
    };
  }, []);
}

export async function redeemAccountLink(link: AccountLink, email: string, password: string) {
  const { token } = await accountRepository.redeem(link, password);
  if (useSession.getState().me) {
    await signOutOfDevice('keep');
  }
  // The link is spent by now, so if the network drops here the way in is the new password.
  await beginSession(token).catch(() => {
    useSession.setState({ lastEmail: email });
    showToast(i18n.t('accounts:link.savedSignIn'));
  });
  closeAccountLink();
}

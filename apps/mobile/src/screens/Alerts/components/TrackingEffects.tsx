import { describeFact } from '@monitor-fiscal/domain/tracking';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { onConnectionChange } from '../../../api/connection';
import { useAlertArrivals } from '../../../hooks/useAlertInbox';
import { useMe } from '../../../hooks/useMe';
import { currentLanguage } from '../../../locales';
import { openRoute } from '../../../navigation/open';
import type { QueuedWrite } from '../../../queue/writes';
import { syncPush } from '../../../stores/push';
import { showToast } from '../../../stores/toast';
import { flushWrites, openWriteQueue } from '../../../stores/writeQueue';

const CATCH_UP_GAP_MS = 2000;
let caughtUpAt = 0;

/** A network that passes reads but drops writes flips on and off, and must not set off a storm. */
function catchUp(possible: boolean) {
  if (possible && Math.abs(Date.now() - caughtUpAt) > CATCH_UP_GAP_MS) {
    caughtUpAt = Date.now();
    flushWrites();
    void syncPush();
  }
}

/** Runs the write queue, push and the inbox's poll for as long as a member is signed in. */
export function TrackingEffects() {
  const { t } = useTranslation(['alerts', 'watchlist']);
  const { member, organization } = useMe();

  const tellRefusal = useEffectEvent(({ write }: QueuedWrite) =>
    showToast(t('watchlist:refused.toast'), {
      label: t('see'),
      onPress: () => openRoute(write.kind === 'support' ? 'Support' : 'Watchlist'),
    }),
  );
  const openQueue = useEffectEvent(() => openWriteQueue(member, entry => tellRefusal(entry)));

  useEffect(() => {
    const stops = [openQueue(), onConnectionChange(catchUp), focusManager.subscribe(catchUp)];
    void syncPush();
    return () => stops.forEach(stop => stop());
  }, [member.id]);

  useEffect(flushWrites, [organization.subscriptionStatus]);

  useAlertArrivals(({ name, fact }) => {
    const language = currentLanguage();
    showToast(`${name[language]}: ${describeFact(fact)[language]}`, {
      label: t('see'),
      onPress: () => openRoute('Alerts'),
    });
  });

  return null;
}

import type { AlertEvent } from '@monitor-fiscal/domain/tracking';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { isOnline } from '../api/connection';
import { pushService } from '../device/push';
import {
  holdReadMark,
  inbox,
  newestAlert,
  type ReadMark,
  reloadInbox,
} from '../repositories/tracking';
import { queueOrTell } from '../stores/writeQueue';
import { useMe } from './useMe';
import { usePagedReading } from './usePagedReading';
import { useReading } from './useReading';

const POLL_EVERY_MS = 20_000;

function useNewestAlert() {
  const enabled = useMe().organization.subscriptionStatus !== 'inactive';
  return { enabled, ...useReading(newestAlert, { enabled, quiet: true }) };
}

export const useUnreadAlertCount = (): number | undefined => useNewestAlert().data?.unread;

async function markAsRead(mark: ReadMark, count: number, name: string) {
  if (await queueOrTell({ kind: 'readAlerts', name, ...mark })) {
    holdReadMark(mark, count);
  }
}

export function useAlertInbox() {
  const reading = usePagedReading(inbox);
  const [newest] = reading.items;
  return {
    reading,
    markRead: ({ id, firedAt, read, title }: AlertEvent) =>
      void (read || markAsRead({ id, upTo: firedAt }, 1, title)),
    markAllRead: () =>
      newest && markAsRead({ upTo: newest.firedAt }, reading.data?.unread ?? 0, newest.title),
  };
}

/** Mounted once. Calls back when an alert arrives while the app is open, by push or by polling. */
export function useAlertArrivals(onArrival: (alert: AlertEvent) => void): void {
  const { data, refresh, enabled } = useNewestAlert();
  const look = useEffectEvent(() => void (enabled && isOnline() && refresh()));
  useEffect(() => {
    const timer = setInterval(() => focusManager.isFocused() && look(), POLL_EVERY_MS);
    const stopListening = pushService.onMessage(() => look());
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, []);

  const newest = data?.items[0];
  const stamp = data && `${newest?.id} ${newest?.firedAt}`;
  const lastStamp = useRef(stamp);
  const announce = useEffectEvent(() => {
    if (newest && !newest.read) {
      onArrival(newest);
      void reloadInbox();
    }
  });
  useEffect(() => {
    if (lastStamp.current && lastStamp.current !== stamp) {
      announce();
    }
    lastStamp.current = stamp;
  }, [stamp]);
}

import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { watchNetwork } from '../device/network';
import { http } from './transport';

const PROBE_EVERY_MS = 10_000;

/** False from the moment the network drops or a request gets no answer, until the server is back. */
export const isOnline = (): boolean => onlineManager.isOnline();

export const onConnectionChange = (listener: (online: boolean) => void): (() => void) =>
  onlineManager.subscribe(listener);

export const useOnline = (): boolean => useSyncExternalStore(onConnectionChange, isOnline);

function probeServer() {
  http.get('/health').then(
    () => onlineManager.setOnline(true),
    () => undefined,
  );
}

/** Mounted once. Notices the network and the app coming and going. */
export function useConnectionWatch(): void {
  const online = useOnline();

  useEffect(() => {
    const stopWatching = watchNetwork(connected => onlineManager.setOnline(connected));
    const appState = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    return () => {
      stopWatching();
      appState.remove();
    };
  }, []);

  useEffect(() => {
    const timer = online ? undefined : setInterval(probeServer, PROBE_EVERY_MS);
    return () => clearInterval(timer);
  }, [online]);
}

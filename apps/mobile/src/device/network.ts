import NetInfo from '@react-native-community/netinfo';

// The library would otherwise probe a Google address. We ask our own server instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls back at once and on every change. Returns the way to stop. */
export const watchNetwork = (onChange: (connected: boolean) => void): (() => void) =>
  NetInfo.addEventListener(state => onChange(state.isConnected !== false));

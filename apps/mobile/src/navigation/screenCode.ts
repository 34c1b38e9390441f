import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { ApiFailure } from '../api/failure';
import { ROUTE_NAMES, type RouteName, ROUTES } from './routes';

const loaded = new Map<RouteName, unknown>();

async function load(name: RouteName) {
  loaded.set(name, await ROUTES[name].load());
}

/** A browser fetches the other screens once the first is up, so that they open offline too. */
export function preloadScreens(): void {
  if (Platform.OS === 'web') {
    void Promise.allSettled(ROUTE_NAMES.map(load));
  }
}

export function useScreenCode(name: RouteName) {
  const [outcome, setOutcome] = useState<{ error?: unknown }>();

  useEffect(() => {
    if (!outcome) {
      load(name).then(
        () => setOutcome({}),
        (error: unknown) => {
          console.error(error);
          setOutcome({ error: new ApiFailure('unreachable') });
        },
      );
    }
  }, [name, outcome]);

  return {
    code: loaded.get(name),
    error: outcome?.error,
    // A browser remembers a failed import until the page is loaded again.
    retry: () => (Platform.OS === 'web' ? location.reload() : setOutcome(undefined)),
  };
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClientProvider } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import { type ReactNode, useEffect, useState } from 'react';
import { eraseSharedFiles } from '../device/share';
import { parseStored, serializeWithinLimits } from './cacheLimits';
import { queryClient } from './queryClient';

export const CACHE_KEY = 'readings';

/** Raise it when a stored reply changes meaning but keeps its shape. */
const CACHE_VERSION = 1;

let owner: string | undefined;
/** Counts erasures and changes of owner, so that a delayed read or write can tell it is too late. */
let era = 0;

function forgetInMemory() {
  era += 1;
  queryClient.clear();
}

/** Removes every held reply from memory and from the device. */
export async function eraseCache(): Promise<void> {
  forgetInMemory();
  await Promise.all([AsyncStorage.removeItem(CACHE_KEY), eraseSharedFiles()]);
}

function persistFor(memberId: string) {
  if (owner !== memberId) {
    forgetInMemory();
    owner = memberId;
  }
  const startedIn = era;
  const persister = createAsyncStoragePersister({
    key: CACHE_KEY,
    throttleTime: 250,
    serialize: client => {
      const held = client.clientState.queries.filter(query =>
        queryClient.getQueryCache().get(query.queryHash),
      );
      const clientState = { mutations: [], queries: held };
      return owner === memberId ? serializeWithinLimits({ ...client, clientState }) : '';
    },
    deserialize: parseStored,
    storage: {
      getItem: async key => {
        const text = await AsyncStorage.getItem(key);
        return era === startedIn ? text : null;
      },
      setItem: async (key, text) => {
        if (text && queryClient.getQueryCache().getAll().length > 0) {
          await AsyncStorage.setItem(key, text);
        }
      },
      removeItem: key => AsyncStorage.removeItem(key),
    },
  });
  return persistQueryClient({
    queryClient,
    // A cache that cannot be read is dropped, and the app starts with an empty one.
    persister: {
      ...persister,
      restoreClient: async () => {
        try {
          return await persister.restoreClient();
        } catch {
          await persister.removeClient();
        }
      },
    },
    buster: `${CACHE_VERSION}:${memberId}`,
    maxAge: Infinity,
    dehydrateOptions: { shouldDehydrateQuery: query => query.state.data !== undefined },
  });
}

/** Shows its children once that member's replies are back from the device. */
export function MemberCache({ memberId, children }: { memberId: string; children: ReactNode }) {
  const [restoredFor, setRestoredFor] = useState<string>();

  useEffect(() => {
    const [stop, restoring] = persistFor(memberId);
    const show = () => setRestoredFor(memberId);
    restoring.then(show, show);
    return stop;
  }, [memberId]);

  return restoredFor === memberId ? (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  ) : null;
}

import type { Endpoint, ReplyOf } from '@monitor-fiscal/domain';
import { QueryCache, QueryClient } from '@tanstack/react-query';
import { i18n } from '../locales';
import { showToast } from '../stores/toast';
import { isOnline } from './connection';
import { ApiFailure } from './failure';
import { isSoundCopy, keyOf, type Read } from './reads';

/** The gate answers these with a screen of its own. */
const concernsSession = (error: Error) =>
  error instanceof ApiFailure && (error.status === 401 || error.code === 'subscription_inactive');

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      if (query.state.data !== undefined && !query.meta?.quiet && !concernsSession(error)) {
        showToast(i18n.t('refreshFailed'));
      }
    },
  }),
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      gcTime: Infinity,
      retry: false,
      // A request without a network fails at once instead of waiting, so the screen can say so.
      networkMode: 'always',
      refetchOnMount: isOnline,
      refetchOnWindowFocus: isOnline,
      refetchOnReconnect: 'always',
    },
  },
});

/** After a write: reloads what is on screen from these endpoints, and the rest when next shown. */
export async function reloadReadings(...endpoints: Endpoint[]): Promise<void> {
  await Promise.all(
    endpoints.map(async ({ path }) => {
      // A reply already on its way predates the write.
      await queryClient.cancelQueries({ queryKey: [path] });
      await queryClient.invalidateQueries({ queryKey: [path] });
    }),
  );
}

/** Changes the held copy of one reply, to show a write before the server is asked again. */
export function amendReading<E extends Endpoint>(
  read: Read<E>,
  amend: (reply: ReplyOf<E>) => ReplyOf<E>,
): void {
  const queryKey = keyOf(read, 'reply');
  const state = queryClient.getQueryState(queryKey);
  if (state && isSoundCopy(read.endpoint, state.data)) {
    void queryClient.cancelQueries({ queryKey }, { revert: false });
    queryClient.setQueryData(
      queryKey,
      { reply: amend(state.data.reply) },
      { updatedAt: state.dataUpdatedAt },
    );
  }
}

/** Joins the requests already on their way, and starts the others. */
export const reloadShownReadings = (): Promise<void> =>
  queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false });

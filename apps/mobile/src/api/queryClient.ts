import type { Endpoint, ReplyOf } from '@monitor-fiscal/domain';
import { type InfiniteData, QueryCache, QueryClient } from '@tanstack/react-query';
import { i18n } from '../locales';
import { showToast } from '../stores/toast';
import { forgetSurplus } from './cacheLimits';
import { isOnline } from './connection';
import { ApiFailure } from './failure';
import { isSoundCopy, keyOf, type Read } from './reads';

/** The gate answers these with a screen of its own. */
const concernsSession = (error: Error) =>
  error instanceof ApiFailure && (error.status === 401 || error.code === 'subscription_inactive');

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      if (query.state.data !== undefined && !query.meta?.quiet && !concernsSession(error)) {
        showToast(i18n.t('refreshFailed'));
      }
    },
    onSettled: () => forgetSurplus(queryClient.getQueryCache()),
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

function amendHeld<Held>(queryKey: unknown[], amend: (held: Held) => Held) {
  const state = queryClient.getQueryState<Held>(queryKey);
  if (state?.data !== undefined) {
    void queryClient.cancelQueries({ queryKey }, { revert: false });
    queryClient.setQueryData(queryKey, amend(state.data), { updatedAt: state.dataUpdatedAt });
  }
}

/** Changes the held reply, or each held page, to show a write before the server is asked again. */
export function amendReading<E extends Endpoint>(
  read: Read<E>,
  amend: (reply: ReplyOf<E>) => ReplyOf<E>,
): void {
  const amendCopy = (copy: unknown) =>
    isSoundCopy(read.endpoint, copy) ? { reply: amend(copy.reply) } : copy;
  amendHeld(keyOf(read, 'reply'), amendCopy);
  amendHeld<InfiniteData<unknown>>(keyOf(read, 'pages'), list => ({
    ...list,
    pages: list.pages.map(amendCopy),
  }));
}

/** Joins the requests already on their way, and starts the others. */
export const reloadShownReadings = (): Promise<void> =>
  queryClient.refetchQueries({ type: 'active' }, { cancelRefetch: false });

/** What was asked of a list for each copy of it that is held, the latest first. */
export const heldQueriesOf = ({ path }: Endpoint): unknown[] =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: [path, 'pages'], predicate: query => query.state.data !== undefined })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map(({ queryKey: [, , , query] }) => query);

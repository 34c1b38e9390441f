import type { Endpoint, ReplyOf } from '@monitor-fiscal/domain';
import { useQuery } from '@tanstack/react-query';
import { queryClient } from '../api/queryClient';
import { fetchCopy, isSoundCopy, keyOf, type Read } from '../api/reads';
import { useOnScreen } from '../navigation/context';

/** What every screen knows about its data. Page frames turn it into the shared states. */
export interface Reading<Data> {
  /** Stays in place when a refresh fails. */
  data: Data | undefined;
  error: Error | null;
  /** When the server last confirmed `data`, in milliseconds. */
  updatedAt: number | null;
  refreshing: boolean;
  refresh: () => Promise<unknown>;
}

export interface ReadingOptions {
  enabled?: boolean;
  /** For data that a screen can do without: a failed refresh shows no toast. */
  quiet?: boolean;
}

export function useReading<E extends Endpoint>(
  read: Read<E>,
  { enabled, quiet }: ReadingOptions = {},
): Reading<ReplyOf<E>> {
  const queryKey = keyOf(read, 'reply');
  const query = useQuery({
    queryKey,
    queryFn: () => fetchCopy(read, queryClient.getQueryData(queryKey)),
    enabled,
    meta: { quiet },
    subscribed: useOnScreen(),
  });
  const copy = isSoundCopy(read.endpoint, query.data) ? query.data : undefined;
  return {
    data: copy?.reply,
    error: query.error,
    updatedAt: copy ? query.dataUpdatedAt : null,
    refreshing: query.isFetching,
    refresh: () => query.refetch(),
  };
}

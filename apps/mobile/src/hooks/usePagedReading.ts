import type { Endpoint, Page, ReplyOf } from '@monitor-fiscal/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type * as z from 'zod';
import { pagesSchema } from '../api/cacheLimits';
import { queryClient } from '../api/queryClient';
import { type Copy, fetchCopy, isSoundCopy, keyOf, type Read } from '../api/reads';
import { useOnScreen } from '../navigation/context';
import type { Reading, ReadingOptions } from './useReading';

type ListEndpoint = Endpoint & { reply: z.ZodType<Page<unknown>> };
type ItemOf<E extends ListEndpoint> = z.output<E['reply']>['items'][number];

const pageIn = <Item>(copy: Copy<unknown>) => copy.reply as Page<Item>;

export interface Paging {
  hasMore: boolean;
  loadingMore: boolean;
  loadMore: () => void;
}

/** `data` is the first page, which carries the totals of the whole list. */
interface PagedReading<FirstPage, Item> extends Reading<FirstPage>, Paging {
  items: Item[];
}

export function usePagedReading<E extends ListEndpoint>(
  read: Read<E>,
  { enabled, quiet }: ReadingOptions = {},
): PagedReading<ReplyOf<E>, ItemOf<E>> {
  const { endpoint, parts } = read;
  const queryKey = keyOf(read, 'pages');

  const query = useInfiniteQuery({
    queryKey,
    initialPageParam: null as string | null,
    queryFn: ({ pageParam }) => {
      const held = pagesSchema.safeParse(queryClient.getQueryData(queryKey)).data;
      const cursor = pageParam ?? undefined;
      return fetchCopy(
        { endpoint, parts: { ...parts, query: Object.assign({}, parts.query, { cursor }) } },
        held?.pages[held.pageParams.indexOf(pageParam)],
      );
    },
    getNextPageParam: copy => (isSoundCopy(endpoint, copy) ? pageIn(copy).nextCursor : null),
    enabled,
    meta: { quiet },
    subscribed: useOnScreen(),
  });

  const held = query.data?.pages;
  const pages = held?.every(copy => isSoundCopy(endpoint, copy)) ? held : undefined;
  const items = useMemo(() => pages?.flatMap(copy => pageIn<ItemOf<E>>(copy).items) ?? [], [pages]);

  return {
    data: pages?.[0]?.reply,
    items,
    error: query.error,
    updatedAt: pages ? query.dataUpdatedAt : null,
    refreshing: query.isFetching && !query.isFetchingNextPage,
    refresh: () => query.refetch(),
    hasMore: query.hasNextPage,
    loadingMore: query.isFetchingNextPage,
    // Never cancels a refresh, which would join new pages to old totals.
    loadMore: () => void query.fetchNextPage({ cancelRefetch: false }),
  };
}

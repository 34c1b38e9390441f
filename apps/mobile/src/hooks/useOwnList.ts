import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { isSoundCopy, keyOf } from '../api/reads';
import { useOnScreen } from '../navigation/context';
import { type Shown, withWaitingWrites } from '../queue/overlays';
import { fetchWholeList, type OwnList, readOfList } from '../repositories/tracking';
import { useQueuedWrites } from '../stores/writeQueue';
import { useMe } from './useMe';
import type { Reading, ReadingOptions } from './useReading';

interface OwnReading<Item> extends Reading<unknown> {
  /** With the waiting writes applied, even if the server's list has never loaded. */
  items: Shown<Item>[];
}

export function useOwnList<Item>(list: OwnList<Item>, options?: ReadingOptions): OwnReading<Item> {
  const { member } = useMe();
  const { entries } = useQueuedWrites();
  const read = readOfList(list);
  const { data, error, dataUpdatedAt, isFetching, refetch } = useQuery({
    queryKey: keyOf(read, 'reply'),
    queryFn: () => fetchWholeList(list),
    meta: { quiet: options?.quiet },
    subscribed: useOnScreen(),
  });
  const held = isSoundCopy(read.endpoint, data) ? (data.reply.items as Shown<Item>[]) : undefined;
  const items = useMemo(
    () => withWaitingWrites(held ?? [], entries, list.overlay, member),
    [held, entries, list, member],
  );
  const updatedAt = held ? dataUpdatedAt : null;
  return { data: held, items, error, updatedAt, refreshing: isFetching, refresh: () => refetch() };
}

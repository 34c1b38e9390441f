import { type Endpoint, MAX_PAGE_SIZE, type Page } from '@monitor-fiscal/domain';
import type { Member } from '@monitor-fiscal/domain/accounts';
import { getHome } from '@monitor-fiscal/domain/home';
import * as tracking from '@monitor-fiscal/domain/tracking';
import type * as z from 'zod';
import { callApi } from '../api/client';
import { amendReading, reloadReadings } from '../api/queryClient';
import { type Copy, fetchCopy, type Read, readOf } from '../api/reads';
import * as overlays from '../queue/overlays';
import type { QueuedWrite } from '../queue/writes';

/** A list that the user writes to. It is held whole, so that it can be changed offline. */
export interface OwnList<Item> {
  endpoint: Endpoint & { reply: z.ZodType<Page<Item>> };
  filter?: object;
  overlay: overlays.Overlay<Item>;
}

export const watchItems: OwnList<tracking.WatchItem> = {
  endpoint: tracking.listWatchItems,
  overlay: overlays.overlayWatchItems,
};

export const alertRules: OwnList<tracking.AlertRule> = {
  endpoint: tracking.listAlertRules,
  overlay: overlays.overlayRules,
};

export const supportMessages: OwnList<tracking.SupportMessage> = {
  endpoint: tracking.listSupportMessages,
  overlay: overlays.overlaySupportMessages,
};

export const notesOn = (entityId: string): OwnList<tracking.Note> => ({
  endpoint: tracking.listNotes,
  filter: { entityId },
  overlay: overlays.overlayNotesOn(entityId),
});

export const readOfList = <Item>(
  { endpoint, filter }: OwnList<Item>,
  cursor?: string,
): Read<Endpoint & { reply: z.ZodType<Page<unknown>> }> => ({
  endpoint,
  parts: { query: { ...filter, cursor, limit: MAX_PAGE_SIZE } },
});

export async function fetchWholeList<Item>(list: OwnList<Item>): Promise<Copy<Page<unknown>>> {
  const items: unknown[] = [];
  let cursor: string | undefined;
  do {
    const { reply } = await fetchCopy(readOfList(list, cursor), undefined);
    items.push(...reply.items);
    cursor = reply.nextCursor ?? undefined;
  } while (cursor);
  return { reply: { items, nextCursor: null } };
}

/** Puts a write that the server has accepted into the held list, then asks for the list again. */
export function holdSentWrite(entry: QueuedWrite, author: Member): Promise<void> {
  function holdIn<Item>(list: OwnList<Item>) {
    amendReading(readOfList(list), page => ({
      ...page,
      items: list
        .overlay(page.items as overlays.Shown<Item>[], entry, author)
        .map(item => ({ ...item, waiting: false })),
    }));
    return reloadReadings(list.endpoint);
  }
  const { write } = entry;
  switch (write.kind) {
    case 'watch':
    case 'unwatch':
      return holdIn(watchItems);
    case 'addNote':
    case 'editNote':
    case 'deleteNote':
      return holdIn(notesOn(write.entityId));
    case 'readAlerts':
      return reloadInbox();
    case 'support':
      return holdIn(supportMessages);
    default:
      return holdIn(alertRules);
  }
}

export const inbox = readOf(tracking.listAlertEvents);
export const newestAlert = readOf(tracking.listAlertEvents, { query: { limit: 1 } });

export type ReadMark = z.infer<typeof tracking.markInboxRead.body>;

/** Shows `count` alerts as read in the held inbox and on the bell, whatever the connection. */
export function holdReadMark({ upTo, id }: ReadMark, count: number): void {
  const covers = (alert: tracking.AlertEvent) =>
    alert.firedAt <= upTo && alert.id === (id ?? alert.id);
  for (const read of [inbox, newestAlert]) {
    amendReading(read, page => ({
      ...page,
      items: page.items.map(alert => (covers(alert) ? { ...alert, read: true } : alert)),
      unread: Math.max(0, page.unread - count),
    }));
  }
}

export const reloadInbox = () => reloadReadings(tracking.listAlertEvents, getHome);

export const savePushToken = (body: tracking.PushToken) =>
  callApi(tracking.savePushToken, { body });
export const deletePushToken = () => callApi(tracking.deletePushToken);

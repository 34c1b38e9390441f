import { Refusal } from '@monitor-fiscal/domain';
import * as api from '@monitor-fiscal/domain/tracking';
import type { StandInPart } from './server';

const pageOf = <Item>(items: Item[]) => ({ items, nextCursor: null });

/** One kind of user record, newest first. */
function recordsOf<Item extends { id: string }>() {
  const items: Item[] = [];
  function find(matches: (item: Item) => boolean) {
    const found = items.find(matches);
    if (!found) {
      throw new Refusal('not_found', 'No such record');
    }
    return found;
  }
  return {
    items,
    add(item: Item) {
      if (!items.some(({ id }) => id === item.id)) {
        items.unshift(item);
      }
      return item;
    },
    change: (id: string, changes: Partial<Item>) =>
      Object.assign(
        find(item => item.id === id),
        changes,
      ),
    remove: (matches: (item: Item) => boolean) =>
      void items.splice(items.indexOf(find(matches)), 1),
  };
}

export const trackingPart: StandInPart = ({ serve, me, today }) => {
  const now = `${today}T12:00:00.000Z`;
  const own = ({ id = crypto.randomUUID() }: { id?: string }) => ({ id, memberId: me.member.id });

  const watched = recordsOf<api.WatchItem>();
  serve(api.listWatchItems, () => pageOf(watched.items));
  serve(api.createWatchItem, ({ body }) =>
    watched.add({ ...body, ...own(body), createdAt: now, target: null }),
  );
  serve(api.stopWatching, ({ params }) =>
    watched.remove(item => item.entityId === params.entityId),
  );

  const notes = recordsOf<api.Note>();
  const byMe = {
    orgId: me.member.orgId,
    authorEmail: me.member.email,
    createdAt: now,
    updatedAt: now,
  };
  serve(api.listNotes, ({ query }) =>
    pageOf(notes.items.filter(note => note.entityId === query.entityId)),
  );
  serve(api.createNote, ({ body }) => notes.add({ ...body, ...own(body), ...byMe }));
  serve(api.updateNote, ({ params, body }) => notes.change(params.id, body));
  serve(api.deleteNote, ({ params }) => notes.remove(({ id }) => id === params.id));

  const rules = recordsOf<api.AlertRule>();
  serve(api.listAlertRules, () => pageOf(rules.items));
  serve(api.createAlertRule, ({ body }) =>
    rules.add({ ...body, ...own(body), createdAt: now, target: null }),
  );
  serve(api.updateAlertRule, ({ params, body }) => rules.change(params.id, body));
  serve(api.deleteAlertRule, ({ params }) => rules.remove(({ id }) => id === params.id));

  const messages = recordsOf<api.SupportMessage>();
  serve(api.listSupportMessages, () => pageOf(messages.items));
  serve(api.createSupportMessage, ({ body }) =>
    messages.add({ ...body, ...own(body), sentAt: now, state: 'sent' }),
  );

  serve(api.listAlertEvents, () => ({ ...pageOf([]), unread: 0 }));
  serve(api.savePushToken, () => undefined);
  serve(api.deletePushToken, () => undefined);
};

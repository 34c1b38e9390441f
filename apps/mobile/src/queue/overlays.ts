import type { Member } from '@monitor-fiscal/domain/accounts';
import type { AlertRule, Note, SupportMessage, WatchItem } from '@monitor-fiscal/domain/tracking';
import type { QueuedWrite } from './writes';

/** A record as the user should see it, with what only the device knows about it yet. */
export type Shown<Item> = Item & {
  waiting?: boolean;
  /** The item's title, until the server supplies `target`. */
  localName?: string;
  localProgramId?: string;
};

/** One list after one write. Applying a write that the list already holds changes nothing. */
export type Overlay<Item> = (
  items: Shown<Item>[],
  entry: QueuedWrite,
  author: Member,
) => Shown<Item>[];

const added = <Item extends { id: string }>(items: Shown<Item>[], item: Shown<Item>) =>
  items.some(({ id }) => id === item.id) ? items : [{ ...item, waiting: true }, ...items];

const changed = <Item extends { id: string }>(
  items: Shown<Item>[],
  id: string,
  changes: Partial<Item>,
) => items.map(item => (item.id === id ? { ...item, ...changes, waiting: true } : item));

export const overlayWatchItems: Overlay<WatchItem> = (items, { write, madeAt }, author) => {
  if (write.kind === 'unwatch') {
    return items.filter(item => item.entityId !== write.entityId);
  }
  if (write.kind !== 'watch' || items.some(item => item.entityId === write.entityId)) {
    return items;
  }
  const { id, entityType, entityId, name: localName } = write;
  const owned = { memberId: author.id, createdAt: madeAt };
  return added<WatchItem>(items, { id, entityType, entityId, localName, target: null, ...owned });
};

export const overlayNotesOn =
  (noted: string): Overlay<Note> =>
  (items, { write, madeAt }, { id: memberId, orgId, email: authorEmail }) => {
    if (write.kind === 'deleteNote') {
      return items.filter(({ id }) => id !== write.id);
    }
    if (write.kind === 'editNote') {
      return changed<Note>(items, write.id, { text: write.text, updatedAt: madeAt });
    }
    if (write.kind !== 'addNote' || write.entityId !== noted) {
      return items;
    }
    const { id, entityType, entityId, text } = write;
    const owned = { memberId, orgId, authorEmail, createdAt: madeAt, updatedAt: madeAt };
    return added<Note>(items, { id, entityType, entityId, text, ...owned });
  };

export const overlayRules: Overlay<AlertRule> = (items, { write, madeAt }, author) => {
  switch (write.kind) {
    case 'addRule':
      return added<AlertRule>(items, {
        ...write.rule,
        id: write.id,
        memberId: author.id,
        createdAt: madeAt,
        target: null,
        localName: write.name,
        localProgramId: write.programId,
      });
    case 'editRule': {
      const retargeted = 'entityId' in write.changes && { target: null, localName: write.name };
      return changed<AlertRule>(items, write.id, { ...write.changes, ...retargeted });
    }
    case 'deleteRule':
      return items.filter(({ id }) => id !== write.id);
    default:
      return items;
  }
};

export const overlaySupportMessages: Overlay<SupportMessage> = (items, entry, author) => {
  if (entry.write.kind !== 'support') {
    return items;
  }
  const { id, subject, body } = entry.write;
  const owned = { memberId: author.id, sentAt: entry.madeAt };
  return added<SupportMessage>(items, { id, subject, body, state: 'queued', ...owned });
};

/** The server's list with every waiting write on top of it. */
export const withWaitingWrites = <Item>(
  items: Shown<Item>[],
  entries: QueuedWrite[],
  overlay: Overlay<Item>,
  author: Member,
): Shown<Item>[] =>
  entries.reduce((list, entry) => (entry.refusal ? list : overlay(list, entry, author)), items);

import { randomUUID } from 'node:crypto';
import { Refusal } from '@monitor-fiscal/domain';
import {
  createWatchItem,
  deleteWatchItem,
  listWatchItems,
  MAX_WATCH_ITEMS,
  stopWatching,
  type TargetRef,
  updateWatchItem,
} from '@monitor-fiscal/domain/tracking';
import type { Db } from '../../database/transaction';
import {
  pageNewestFirst,
  refuseAtLimit,
  requireTarget,
  takeMembersTurn,
  withTargets,
} from '../ownRecords';
import { orNotFound } from '../paging';
import { memberRoute } from '../route';

type Match = { id: string } | TargetRef;

const find = (db: Db, match: Match) =>
  db
    .selectFrom('watchItems')
    .selectAll()
    .where(where => where.and(match))
    .executeTakeFirst();

async function remove(db: Db, match: Match): Promise<void> {
  const removed = await db
    .deleteFrom('watchItems')
    .where(where => where.and(match))
    .returning('id')
    .executeTakeFirst();
  orNotFound(removed, 'watch item');
}

export const watchRoutes = [
  memberRoute(listWatchItems, async context => {
    const rows = context.db.selectFrom('watchItems').selectAll();
    const page = await pageNewestFirst(rows, 'createdAt', context.query);
    return { ...page, items: await withTargets(context, page.items) };
  }),

  memberRoute(createWatchItem, async context => {
    const { db, viewer, now } = context;
    const { id = randomUUID(), ...ref } = context.body;
    await takeMembersTurn(context);
    const existing = (await find(db, { id })) ?? (await find(db, ref));
    const target = await requireTarget(context, existing ?? ref);
    if (existing) {
      return { ...existing, target };
    }
    await refuseAtLimit(db.selectFrom('watchItems'), MAX_WATCH_ITEMS, 'watch items');
    const created = await db
      .insertInto('watchItems')
      .values({ ...ref, id, memberId: viewer.member.id, createdAt: now.toISOString() })
      .returningAll()
      .executeTakeFirstOrThrow();
    return { ...created, target };
  }),

  memberRoute(updateWatchItem, async context => {
    const { db, params, body } = context;
    await takeMembersTurn(context);
    const item = orNotFound(await find(db, params), 'watch item');
    const [target, other] = await Promise.all([requireTarget(context, body), find(db, body)]);
    if (other && other.id !== item.id) {
      throw new Refusal('conflict', 'That item is already watched', 'entityId');
    }
    await db.updateTable('watchItems').set(body).where('id', '=', item.id).execute();
    return { ...item, ...body, target };
  }),

  memberRoute(deleteWatchItem, ({ db, params }) => remove(db, params)),
  memberRoute(stopWatching, ({ db, params }) => remove(db, params)),
];

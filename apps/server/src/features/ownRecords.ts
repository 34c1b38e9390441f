import { ENTITY_TYPES, type EntityType, idSchema, Refusal } from '@monitor-fiscal/domain';
import { storableInstant, type Target, type TargetRef } from '@monitor-fiscal/domain/tracking';
import { type SelectQueryBuilder, sql } from 'kysely';
import * as z from 'zod';
import { readTargets, type TownToday } from '../database/targets';
import { orNotFound, readCursor, toPage } from './paging';
import type { MemberContext } from './route';

/** Makes one member's writes take turns, so that a count stays true until the commit. */
export async function takeMembersTurn({ db, viewer }: MemberContext): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext(${`records ${viewer.member.id}`}))`.execute(db);
}

export async function refuseAtLimit<Tables, Table extends keyof Tables>(
  rows: SelectQueryBuilder<Tables, Table, object>,
  limit: number,
  what: string,
): Promise<void> {
  const lastAllowed = rows
    .select(sql.lit(1).as('present'))
    .offset(limit - 1)
    .limit(1);
  if (await lastAllowed.executeTakeFirst()) {
    throw new Refusal('limit_reached', `A member may have at most ${limit} ${what}`);
  }
}

const newestFirstKey = z.tuple([storableInstant, idSchema]);

export async function pageNewestFirst<
  Tables,
  Table extends keyof Tables,
  Column extends string,
  Row extends Record<Column | 'id', string>,
>(
  rows: SelectQueryBuilder<Tables, Table, Row>,
  column: Column,
  { limit, cursor }: { limit: number; cursor?: string },
) {
  const after = readCursor(cursor, newestFirstKey);
  const [instant, id] = [sql.ref(column), sql.ref('id')];
  const remaining = after
    ? rows.where(sql<boolean>`(${instant}, ${id}) < (${after[0]}::timestamptz, ${after[1]}::uuid)`)
    : rows;
  const found = await remaining
    .orderBy(instant, 'desc')
    .orderBy(id, 'desc')
    .limit(limit + 1)
    .execute();
  return toPage<Row>(found, limit, row => [row[column], row.id]);
}

export const townOf = ({ db, viewer, today }: MemberContext): TownToday => ({
  db,
  today,
  municipalityId: viewer.municipality.id,
});

/** Another town's record gets the same answer as one that never existed. */
export async function requireTarget(context: MemberContext, ref: TargetRef): Promise<Target> {
  const [found] = await readTargets(townOf(context), ref.entityType, [ref.entityId.toLowerCase()]);
  return orNotFound(found, ref.entityType).target;
}

export async function withTargets<Row extends { entityType: EntityType; entityId: string | null }>(
  context: MemberContext,
  rows: Row[],
): Promise<(Row & { target: Target | null })[]> {
  const found = await Promise.all(
    ENTITY_TYPES.map(type => {
      const ids = rows.flatMap(row => (row.entityType === type && row.entityId) || []);
      return readTargets(townOf(context), type, ids);
    }),
  );
  const targets = new Map(found.flat().map(({ target }) => [target.id, target]));
  return rows.map(row => ({ ...row, target: targets.get(row.entityId ?? '') ?? null }));
}

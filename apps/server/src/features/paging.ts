import { type Page, Refusal } from '@monitor-fiscal/domain';
import type * as z from 'zod';
import type { JsonText } from '../database/json';

/** The sort key that the previous page ended on, or undefined for the first page. */
export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  if (!cursor) {
    return undefined;
  }
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal('invalid_request', 'cursor: Not a cursor of this list', 'cursor');
  }
}

/** Query `limit + 1` rows after the cursor: the extra one tells whether another page exists. */
export function toPage<Item>(
  rows: Item[],
  limit: number,
  keyOf: (item: Item) => unknown,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}

/** The same for rows that the database wrote as JSON, with any other fields beside them. */
export function toJsonPage<Item, Others extends object>(
  rows: JsonText<Item>[],
  limit: number,
  keyOf: (item: Item) => unknown,
  others: Others,
): JsonText<Page<Item> & Others> {
  const { items, nextCursor } = toPage(rows, limit, text => keyOf(JSON.parse(text) as Item));
  return `{"items":[${items.join()}],${JSON.stringify({ nextCursor, ...others }).slice(1)}`;
}

/** Another tenant's row is invisible, so it gets the same answer as one that never existed. */
export function orNotFound<T>(row: T | undefined, what: string): T {
  if (row === undefined) {
    throw new Refusal('not_found', `No such ${what}`);
  }
  return row;
}

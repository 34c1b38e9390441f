import { type Expression, sql } from 'kysely';
import { columnOf } from './naming';

/** A value as JSON text. */
export type JsonText<Value> = string & { readonly holds?: Value };
/** One value as JSON on each line. Null for none. */
export type JsonLines<Value> = (string & { readonly eachHolds?: Value }) | null;

type Selection<Field extends string> = Field | `${string} as ${Field}`;

/**
 * Has the database write its rows as JSON, so that their cells are not parsed here only to be
 * written out again. The selections go into the statement as they are: never pass input.
 */
export function rowsAsJson<Value>(
  selections: readonly Selection<keyof Value & string>[],
  order: Expression<unknown>,
) {
  const list = selections.map(selection => {
    const [source = '', field = source] = selection.split(' as ');
    return `${columnOf(source)} as "${field}"`;
  });
  const row = sql.raw(`select row_to_json(fields)::text from (select ${list.join(', ')}) fields`);
  return sql<JsonLines<Value>>`string_agg((${row}), chr(10) order by ${order})`;
}

import { sql } from 'kysely';
import { columnOf } from './naming';

/** A value as JSON text. */
export type JsonText<Value> = string & { readonly holds?: Value };

type Selection<Field extends string> = Field | `${string} as ${Field}`;

/**
 * Has the database write a row as JSON, so that its cells are not parsed here only to be
 * written out again. The selections go into the statement as they are: never pass input.
 */
export function rowAsJson<Value>(selections: readonly Selection<keyof Value & string>[]) {
  const list = selections.map(selection => {
    const [source = '', field = source] = selection.split(' as ');
    return `${columnOf(source)} as "${field}"`;
  });
  return sql.raw<JsonText<Value>>(
    `(select row_to_json(fields)::text from (select ${list.join(', ')}) fields)`,
  );
}

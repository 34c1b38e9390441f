import { isDeepStrictEqual } from 'node:util';

export interface Changes<Stored, Incoming> {
  added: Incoming[];
  changed: { before: Stored; after: Incoming }[];
  missing: Stored[];
}

/** Compares a reading with what is stored, on the incoming record's own fields. */
export function compareById<Incoming extends { id: string }, Stored extends Incoming>(
  stored: Stored[],
  incoming: Incoming[],
): Changes<Stored, Incoming> {
  const unmatched = new Map(stored.map(row => [row.id, row]));
  const added: Incoming[] = [];
  const changed: Changes<Stored, Incoming>['changed'] = [];
  for (const after of incoming) {
    const before = unmatched.get(after.id);
    unmatched.delete(after.id);
    const fields = Object.keys(after) as (keyof Incoming)[];
    if (!before) {
      added.push(after);
    } else if (fields.some(field => !isDeepStrictEqual(before[field], after[field]))) {
      changed.push({ before, after });
    }
  }
  return { added, changed, missing: [...unmatched.values()] };
}

/** Keeps each statement well under PostgreSQL's limit on parameters. Does nothing for no rows. */
export async function inBatches<T>(rows: T[], write: (batch: T[]) => Promise<unknown>) {
  const size = 500;
  for (let start = 0; start < rows.length; start += size) {
    await write(rows.slice(start, start + size));
  }
}

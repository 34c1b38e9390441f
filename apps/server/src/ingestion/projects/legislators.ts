import type { Legislator } from '@monitor-fiscal/domain/amendments';
import { sql } from 'kysely';
import type { Db } from '../../database/transaction';
import { compareById, inBatches } from '../changes';

const withId = (person: Legislator) => ({
  ...person,
  id: `${person.house} ${person.code} ${person.nameKey}`,
});

/** Nobody is deleted, since their amendments outlive their term. They only lose their party. */
export async function storeLegislators(records: Legislator[], db: Db): Promise<void> {
  const stored = await db.selectFrom('legislators').selectAll().execute();
  const { added, changed, missing } = compareById(stored.map(withId), records.map(withId));
  const departed = missing.filter(person => person.party !== null);
  const rows = [
    ...added,
    ...changed.map(({ after }) => after),
    ...departed.map(person => ({ ...person, party: null })),
  ].map(({ id, ...person }) => person);
  await inBatches(rows, batch =>
    db
      .insertInto('legislators')
      .values(batch)
      .onConflict(conflict =>
        conflict.columns(['nameKey', 'house', 'code']).doUpdateSet({
          party: sql`excluded.party`,
          state: sql`excluded.state`,
          legislature: sql`excluded.legislature`,
        }),
      )
      .execute(),
  );
}

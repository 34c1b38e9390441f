import type { Day } from '@monitor-fiscal/domain';
import type { WorkState, WorkSystem } from '@monitor-fiscal/domain/works';
import { sql } from 'kysely';
import type { WorkRow } from '../../database/tables/projects';
import { latestDay, type WorkRecord } from '../../sources/projectRecords';
import { compareById, inBatches } from '../changes';
import type { Store, StoreContext } from '../connector';

const STATE_FIELDS = ['reportedStatus', 'pctComplete', 'plannedEnd'] satisfies (keyof WorkState)[];

const STATUSES_OF_SITE: WorkState['reportedStatus'][] = ['paralyzed', 'completed', 'cancelled'];

/**
 * Adds what only our own earlier readings know: the first deadline, when progress moved, and the
 * state of a site that could not be asked about.
 */
function withMemory(
  { siteUnknown, ...record }: WorkRecord,
  before: WorkRow | undefined,
  today: Day,
) {
  const keepsStatus = siteUnknown && before && STATUSES_OF_SITE.includes(before.reportedStatus);
  const moved = before && record.pctComplete !== null && record.pctComplete !== before.pctComplete;
  const signs = [record.sourceUpdatedOn, before?.sourceUpdatedOn, moved ? today : null];
  return {
    ...record,
    reportedStatus: keepsStatus ? before.reportedStatus : record.reportedStatus,
    originalEnd: record.originalEnd ?? before?.originalEnd ?? record.plannedEnd,
    sourceUpdatedOn: latestDay(signs.filter(day => day && day <= today)),
  };
}

/** A second change on the same day replaces the first. */
async function recordSightings(works: WorkRow[], { db, today }: StoreContext) {
  const sightings = works.map(
    ({ id, municipalityId, reportedStatus, pctComplete, plannedEnd }) => ({
      workId: id,
      date: today,
      municipalityId,
      reportedStatus,
      pctComplete,
      plannedEnd,
    }),
  );
  await inBatches(sightings, batch =>
    db
      .insertInto('workSightings')
      .values(batch)
      .onConflict(conflict =>
        conflict.columns(['municipalityId', 'workId', 'date']).doUpdateSet({
          reportedStatus: sql`excluded.reported_status`,
          pctComplete: sql`excluded.pct_complete`,
          plannedEnd: sql`excluded.planned_end`,
        }),
      )
      .execute(),
  );
}

export const storeWorksOf =
  (system: WorkSystem): Store<WorkRecord> =>
  async (records, context) => {
    const { db, town, today } = context;
    const scope = { municipalityId: town.id, system };
    const stored = await db
      .selectFrom('works')
      .selectAll()
      .where(where => where.and(scope))
      .execute();
    const storedById = new Map(stored.map(row => [row.id, row]));
    const incoming = records.map((record): WorkRow => ({
      ...withMemory(record, storedById.get(record.id), today),
      ...scope,
      withdrawn: false,
    }));
    const { added, changed, missing } = compareById(stored, incoming);
    const withdrawn = missing.filter(row => !row.withdrawn);

    await inBatches(added, batch => db.insertInto('works').values(batch).execute());
    const updates = [
      ...changed.map(({ after }) => after),
      ...withdrawn.map(row => ({ ...row, withdrawn: true })),
    ];
    for (const row of updates) {
      await db.updateTable('works').set(row).where('id', '=', row.id).execute();
    }

    const moved = changed.filter(
      ({ before, after }) =>
        before.withdrawn || STATE_FIELDS.some(field => before[field] !== after[field]),
    );
    await recordSightings(
      [
        ...added,
        ...moved.map(({ after }) => after),
        ...withdrawn.map((row): WorkRow => ({ ...row, reportedStatus: 'cancelled' })),
      ],
      context,
    );
  };

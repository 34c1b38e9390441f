import { randomUUID } from 'node:crypto';
import { dayIn, ENTITY_TYPES } from '@monitor-fiscal/domain';
import type { Services } from '../../services';
import { lockActiveRules } from './activeRules';
import { announceStanding } from './standing';

/** Finds what no reading reports: a deadline that passed, or an instalment that did not come. */
export async function checkStandingAlerts(
  { database, clock, log }: Services,
  signal?: AbortSignal,
): Promise<void> {
  const runId = randomUUID();
  const towns = await database.asJobs(db =>
    db
      .selectFrom('municipalities')
      .select(['id', 'timeZone'])
      .where(
        'id',
        'in',
        db.selectFrom('alertRules').select('municipalityId').where('enabled', '=', true),
      )
      .execute(),
  );
  for (const { id: municipalityId, timeZone } of towns) {
    signal?.throwIfAborted();
    const now = clock();
    await database
      .asJobs(async db => {
        const evaluation = { db, municipalityId, now, runId, today: dayIn(timeZone, now) };
        await announceStanding(evaluation, await lockActiveRules(evaluation, ENTITY_TYPES));
      })
      .catch((error: unknown) => {
        log.error({ err: error, municipalityId }, "A town's alerts could not be checked");
      });
  }
}

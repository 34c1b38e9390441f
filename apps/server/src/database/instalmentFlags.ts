import { BRASILIA_TIME_ZONE, type Day, makeDay, syncStateAt, yearOf } from '@monitor-fiscal/domain';
import {
  byMissingAmount,
  firstYearJudged,
  flagInstalments,
  type InstalmentFlag,
} from '@monitor-fiscal/domain/instalments';
import { lastDayCovered } from '@monitor-fiscal/domain/transfers';
import { sql } from 'kysely';
import type { Db } from './transaction';

const INSTALMENT_COLUMNS = [
  ...(['programId', 'program'] as const),
  ...(['instalmentYear', 'instalmentNumber', 'instalmentCount'] as const),
];

/** The source's sync state, dated by when the current year was last read: an old year says nothing of today. */
function readCoverage(db: Db, municipalityId: string, year: number) {
  const readAt = sql<string | null>`max(read_at) filter (where year = ${year})`;
  return db
    .selectFrom('sourceSyncs as sync')
    .innerJoin('sourceSlices as slice', join =>
      join
        .onRef('slice.municipalityId', '=', 'sync.municipalityId')
        .onRef('slice.sourceId', '=', 'sync.sourceId'),
    )
    .select(['sync.sourceId', 'dataUpTo', 'lastSuccessAt', 'consecutiveFailures'])
    .select([readAt.as('readAt'), sql<number[]>`array_agg(year)`.as('yearsRead')])
    .where('sync.municipalityId', '=', municipalityId)
    .where('sync.sourceId', 'in', ['fns', 'fnde', 'fundeb'])
    .groupBy(['sync.municipalityId', 'sync.sourceId'])
    .execute();
}

/** Works under the member's role and the jobs' alike. */
export async function readInstalmentFlags(
  db: Db,
  municipalityId: string,
  today: Day,
  now: Date,
): Promise<InstalmentFlag[]> {
  const firstYear = firstYearJudged(today);
  const [syncs, payments, withheld] = await Promise.all([
    readCoverage(db, municipalityId, yearOf(today)),
    db
      .selectFrom('transfers')
      .select(['id', 'sourceId', 'fund', 'date', 'amountCents', ...INSTALMENT_COLUMNS])
      .where('municipalityId', '=', municipalityId)
      .where('fund', 'in', ['health', 'education'])
      .where('scope', '=', 'federal')
      .where(sql<boolean>`not withdrawn`)
      .where('date', '>=', makeDay(firstYear, 1, 1))
      .where('instalmentNumber', 'is not', null)
      .execute(),
    db
      .selectFrom('withheldAmounts')
      .select(['instalment', ...INSTALMENT_COLUMNS])
      .where('municipalityId', '=', municipalityId)
      .where('year', '>=', firstYear)
      .execute(),
  ]);

  return syncs
    .flatMap(({ sourceId, readAt, dataUpTo, yearsRead, ...sync }) => {
      if (readAt === null) {
        return [];
      }
      const upTo = lastDayCovered(readAt, dataUpTo, BRASILIA_TIME_ZONE);
      const isFresh = [sync, { ...sync, lastSuccessAt: readAt }].every(
        each => syncStateAt(now, each) === 'ok',
      );
      const own = payments.filter(payment => payment.sourceId === sourceId);
      return flagInstalments(
        { payments: own, withheld, coverage: { upTo, isFresh, yearsRead } },
        today,
      );
    })
    .sort(byMissingAmount);
}

import { historyYears, MODULE_SOURCES, type SourceId } from '@monitor-fiscal/domain';
import {
  type AmendmentFilter,
  type AmendmentsOverview,
  executionPct,
  firstWholeYear,
  sourceOfAmendment,
} from '@monitor-fiscal/domain/amendments';
import { sql } from 'kysely';
import { readStoredSlices } from '../../database/storedSlices';
import type { MemberContext } from '../route';
import { townAmendments } from './queries';

const UNKNOWN = { count: null, committedCents: null, paidCents: null, executionPct: null };

export async function readAmendmentsOverview(
  context: MemberContext,
  { type, year }: AmendmentFilter = {},
): Promise<AmendmentsOverview> {
  const { db, viewer, today } = context;
  const years = year ? [year] : historyYears(today);
  const period = { fromYear: Math.min(...years), toYear: Math.max(...years) };
  const [totals, slices] = await Promise.all([
    townAmendments(context)
      .select([
        sql<number>`count(*)`.as('count'),
        sql<number>`coalesce(sum(committed_cents), 0)`.as('committedCents'),
        sql<number>`coalesce(sum(paid_cents), 0)`.as('paidCents'),
      ])
      .where(where => where.and({ withdrawn: false, type }))
      .where(where => where.between('year', period.fromYear, period.toYear))
      .executeTakeFirstOrThrow(),
    readStoredSlices(db, viewer.municipality.id, MODULE_SOURCES.amendments),
  ]);
  function lacks(sourceId: SourceId) {
    const read = slices.filter(each => each.sourceId === sourceId).map(each => each.year);
    return sourceId === 'amendments'
      ? firstWholeYear(read, today) > period.fromYear
      : read.length === 0;
  }
  const partial = type ? lacks(sourceOfAmendment(type)) : MODULE_SOURCES.amendments.some(lacks);
  const figures =
    partial && totals.count === 0 ? UNKNOWN : { ...totals, executionPct: executionPct(totals) };
  return { ...period, ...figures, partial };
}

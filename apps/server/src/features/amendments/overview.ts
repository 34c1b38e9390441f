import { historyYears, MODULE_SOURCES, yearOf } from '@monitor-fiscal/domain';
import {
  type AmendmentsOverview,
  executionPct,
  firstWholeYear,
} from '@monitor-fiscal/domain/amendments';
import { sql } from 'kysely';
import { readStoredSlices } from '../../database/storedSlices';
import type { MemberContext } from '../route';
import { townAmendments } from './queries';

const UNKNOWN = { count: null, committedCents: null, paidCents: null, executionPct: null };

export async function readAmendmentsOverview(context: MemberContext): Promise<AmendmentsOverview> {
  const { db, viewer, today } = context;
  const period = { fromYear: Math.min(...historyYears(today)), toYear: yearOf(today) };
  const [totals, slices] = await Promise.all([
    townAmendments(context)
      .select([
        sql<number>`count(*)`.as('count'),
        sql<number>`coalesce(sum(committed_cents), 0)`.as('committedCents'),
        sql<number>`coalesce(sum(paid_cents), 0)`.as('paidCents'),
      ])
      .where('withdrawn', '=', false)
      .where(where => where.between('year', period.fromYear, period.toYear))
      .executeTakeFirstOrThrow(),
    readStoredSlices(db, viewer.municipality.id, MODULE_SOURCES.amendments),
  ]);
  const filesRead = slices.filter(each => each.sourceId === 'amendments').map(each => each.year);
  const partial =
    firstWholeYear(filesRead, today) > period.fromYear ||
    !slices.some(each => each.sourceId === 'transferegov-special');
  const figures =
    partial && totals.count === 0 ? UNKNOWN : { ...totals, executionPct: executionPct(totals) };
  return { ...period, ...figures, partial };
}

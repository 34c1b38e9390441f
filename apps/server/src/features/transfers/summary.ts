import { type Day, yearOf } from '@monitor-fiscal/domain';
import {
  type DayRange,
  type MoneyApart,
  summarizeTransfers,
  type TransferFilter,
  type TransfersSummary,
  yearEarlier,
  yearRange,
} from '@monitor-fiscal/domain/transfers';
import { sql, type SqlBool } from 'kysely';
import type { MemberContext } from '../route';
import { readCoverage } from './coverage';
import { amountsMatching, NET_TOTAL, transfersMatching } from './matching';

const LAST_DAY = '2199-12-31';

const readDays = (context: MemberContext, filter: TransferFilter) =>
  amountsMatching(context, filter)
    .select(['date', NET_TOTAL.as('cents')])
    .groupBy('date')
    .execute();

export function readProgramTotals(context: MemberContext, filter: TransferFilter) {
  const totals = transfersMatching(context, filter)
    .select(['programId', 'fund', sql<Day>`max(date)`.as('lastPaidOn')])
    .select([NET_TOTAL.as('cents'), sql<number>`count(*)`.as('count')])
    .groupBy(['programId', 'fund']);
  // A program's official name can change, so its newest payment has the say.
  const name = transfersMatching(context, { scope: filter.scope })
    .select('program')
    .where(sql<SqlBool>`(fund, date, program_id) = (totals.fund, last_paid_on, totals.program_id)`)
    .orderBy('id', 'desc')
    .limit(1);
  return context.db
    .selectFrom(totals.as('totals'))
    .select(['programId', 'fund', name.$asScalar().as('program'), 'cents', 'count'])
    .$narrowType<{ program: string }>()
    .execute();
}

export async function readTransfersSummary(
  context: MemberContext,
  filter: TransferFilter,
): Promise<TransfersSummary> {
  const { from, to = LAST_DAY } = filter;
  const before = yearEarlier({ from: from ?? to, to });
  const [bothYears, programs, coverageOf] = await Promise.all([
    readDays(context, { ...filter, from: from && before.from }),
    readProgramTotals(context, filter),
    readCoverage(context),
  ]);
  const days = bothYears.filter(day => !from || day.date >= from);
  const daysBefore = bothYears.filter(day => day.date <= before.to);
  return summarizeTransfers(filter, { days, daysBefore, programs }, coverageOf(filter));
}

export async function readMoneyApart(context: MemberContext, range: DayRange): Promise<MoneyApart> {
  const school: TransferFilter = { ...range, fund: 'education', scope: 'school' };
  const sharedTax: TransferFilter = { ...range, fund: 'education', scope: 'shared_tax' };
  const health: TransferFilter = { ...range, fund: 'health' };
  const sumOf = (filter: TransferFilter, sum = NET_TOTAL) =>
    transfersMatching(context, filter).select(sum.as('cents')).executeTakeFirstOrThrow();

  const [coverageOf, schools, sharedTaxes, discounts, withheld] = await Promise.all([
    readCoverage(context),
    sumOf(school),
    sumOf(sharedTax),
    sumOf(health, sql<number>`coalesce(sum(discount_cents), 0)::bigint`),
    context.db
      .selectFrom('withheldAmounts')
      .select(NET_TOTAL.as('cents'))
      .where('municipalityId', '=', context.viewer.municipality.id)
      .where('year', '>=', yearOf(range.from))
      .where('year', '<=', yearOf(range.to))
      .executeTakeFirstOrThrow(),
  ]);
  const ifKnown = (filter: TransferFilter, { cents }: { cents: number }) =>
    coverageOf(filter).knowsAllOf(range) ? cents : null;
  const isWholeYears =
    range.from === yearRange(yearOf(range.from)).from &&
    range.to === yearRange(yearOf(range.to)).to;
  return {
    schoolCents: ifKnown(school, schools),
    sharedTaxCents: ifKnown(sharedTax, sharedTaxes),
    discountCents: ifKnown(health, discounts),
    withheldCents: isWholeYears ? ifKnown(health, withheld) : null,
  };
}

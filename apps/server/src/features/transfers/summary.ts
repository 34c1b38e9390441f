import { yearOf } from '@monitor-fiscal/domain';
import {
  type DayRange,
  type MoneyApart,
  summarizeTransfers,
  type TransferFilter,
  type TransfersSummary,
  yearEarlier,
  yearRange,
} from '@monitor-fiscal/domain/transfers';
import { sql } from 'kysely';
import type { MemberContext } from '../route';
import { readCoverage } from './coverage';
import { NET_TOTAL, NEWEST_PROGRAM_NAME, ROW_COUNT, transfersMatching } from './matching';

const LAST_DAY = '2199-12-31';

const readDays = (context: MemberContext, filter: TransferFilter) =>
  transfersMatching(context, filter)
    .select(['date', NET_TOTAL.as('cents')])
    .groupBy('date')
    .execute();

export const readProgramTotals = (context: MemberContext, filter: TransferFilter) =>
  transfersMatching(context, filter)
    .select(['programId', 'fund', NEWEST_PROGRAM_NAME.as('program')])
    .select([NET_TOTAL.as('cents'), ROW_COUNT.as('count')])
    .groupBy(['programId', 'fund'])
    .execute();

export async function readTransfersSummary(
  context: MemberContext,
  filter: TransferFilter,
): Promise<TransfersSummary> {
  const { from, to = LAST_DAY } = filter;
  const before = yearEarlier({ from: from ?? to, to });
  const [days, earlierDays, programs, coverageOf] = await Promise.all([
    readDays(context, filter),
    // With no first day, the year before is among the filter's own days.
    from ? readDays(context, { ...filter, ...before }) : undefined,
    readProgramTotals(context, filter),
    readCoverage(context),
  ]);
  const daysBefore = earlierDays ?? days.filter(day => day.date <= before.to);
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

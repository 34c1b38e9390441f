import { firstDayOf, monthOf } from '@monitor-fiscal/domain';
import {
  type DayRange,
  type Fund,
  type FundTotal,
  rangeOf,
  type TransfersOverview,
} from '@monitor-fiscal/domain/transfers';
import { readInstalmentFlags } from '../../database/instalmentFlags';
import type { MemberContext } from '../route';
import { readCoverage } from './coverage';
import { NET_TOTAL, ROW_COUNT, transfersMatching } from './matching';

export async function readTransfersOverview(context: MemberContext): Promise<TransfersOverview> {
  const { db, viewer, today, now } = context;
  const month = monthOf(today);
  const last30Days = rangeOf({ kind: 'last30Days' }, today);
  const coverage = readCoverage(context);

  async function totalOf(fund: Fund, range: DayRange): Promise<FundTotal> {
    const [coverageOf, total] = await Promise.all([
      coverage,
      transfersMatching(context, { fund, ...range })
        .select([NET_TOTAL.as('totalCents'), ROW_COUNT.as('count')])
        .executeTakeFirstOrThrow(),
    ]);
    return coverageOf({ fund }).knowsAllOf(range) ? total : null;
  }

  const [health, education, healthThisMonth, flags] = await Promise.all([
    totalOf('health', last30Days),
    totalOf('education', last30Days),
    totalOf('health', { from: firstDayOf(month), to: today }),
    readInstalmentFlags(db, viewer.municipality.id, today, now),
  ]);
  const totalCents = health && education ? health.totalCents + education.totalCents : null;
  return {
    last30Days: { ...last30Days, totalCents, health, education },
    thisMonth: { month, health: healthThisMonth },
    flags,
  };
}

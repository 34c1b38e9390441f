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
import { amountsMatching, TOTALS } from './matching';

export async function readTransfersOverview(context: MemberContext): Promise<TransfersOverview> {
  const { db, viewer, today, now } = context;
  const month = monthOf(today);
  const last30Days = rangeOf({ kind: 'last30Days' }, today);
  const coverage = readCoverage(context);

  async function totalOf(fund: Fund, range: DayRange): Promise<FundTotal> {
    const [coverageOf, total] = await Promise.all([
      coverage,
      amountsMatching(context, { fund, ...range })
        .select(TOTALS)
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
  const knownThrough = (await coverage)({}).knownThrough(last30Days);
  return {
    last30Days: { ...last30Days, knownThrough, totalCents, health, education },
    thisMonth: { month, health: healthThisMonth },
    flags,
  };
}

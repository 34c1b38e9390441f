import {
  type FiscalOverview,
  fiscalPeriodsOf,
  fiscalTotalsOf,
} from '@monitor-fiscal/domain/fiscal';
import type { MemberContext } from '../route';
import { entriesOf, newestYearWithResult } from './queries';

export async function readFiscalOverview(context: MemberContext): Promise<FiscalOverview> {
  const sides = await entriesOf(context)
    .select(['year', 'month', 'monthsCovered', 'kind'])
    .select(({ fn }) => fn.sum<number>('amount').as('amount'))
    .where('year', '=', newestYearWithResult(context))
    .groupBy(['year', 'month', 'monthsCovered', 'kind'])
    .execute();
  const totals = fiscalTotalsOf(fiscalPeriodsOf(sides));
  const year = sides[0]?.year;
  return { latest: totals && year ? { year, ...totals } : null };
}

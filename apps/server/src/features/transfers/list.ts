import { daySchema, idSchema, type ParsedRequest } from '@monitor-fiscal/domain';
import type { listTransfers, Transfer, TransferPage } from '@monitor-fiscal/domain/transfers';
import { sql, type SqlBool } from 'kysely';
import * as z from 'zod';
import { readCursor, toPage } from '../paging';
import type { MemberContext } from '../route';
import { NET_TOTAL, ROW_COUNT, transfersMatching } from './matching';

const cursorKey = z.tuple([daySchema, idSchema]);

export const LISTED_COLUMNS = [
  'id',
  'municipalityId',
  'fund',
  'programId',
  'program',
  'amountCents',
  'grossCents',
  'discountCents',
  'date',
  'sourceRef',
  'instalment',
  'period',
] as const;

export async function readTransferPage(
  context: MemberContext,
  query: ParsedRequest<typeof listTransfers>['query'],
): Promise<TransferPage> {
  const after = readCursor(query.cursor, cursorKey);
  const matching = transfersMatching(context, query);
  const remaining = after
    ? matching.where(sql<SqlBool>`(date, id) < (${after[0]}::date, ${after[1]}::uuid)`)
    : matching;

  const page = remaining
    .select(LISTED_COLUMNS)
    .select(query.scope === 'school' ? 'payeeName as paidFor' : 'subProgram as paidFor')
    .orderBy('date', 'desc')
    .orderBy('id', 'desc')
    .limit(query.limit + 1);
  const pageOf = (rows: Transfer[]) => toPage(rows, query.limit, row => [row.date, row.id]);

  if (after) {
    return pageOf(await page.execute());
  }
  if (query.q) {
    // A search has to read every row, so it is totalled in the same pass.
    const found = await page
      .select(sql<number>`sum(amount_cents) over ()::bigint`.as('totalCents'))
      .select(sql<number>`count(*) over ()`.as('count'))
      .execute();
    const rows = found.map(({ totalCents, count, ...row }) => row);
    return { ...pageOf(rows), totalCents: found[0]?.totalCents ?? 0, count: found[0]?.count ?? 0 };
  }
  const [rows, totals] = await Promise.all([
    page.execute(),
    matching.select([NET_TOTAL.as('totalCents'), ROW_COUNT.as('count')]).executeTakeFirst(),
  ]);
  return { ...pageOf(rows), ...totals };
}

import { daySchema, idSchema, type ParsedRequest } from '@monitor-fiscal/domain';
import type { listTransfers, TransferPage } from '@monitor-fiscal/domain/transfers';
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

  const [rows, totals] = await Promise.all([
    remaining
      .select(LISTED_COLUMNS)
      .select(query.scope === 'school' ? 'payeeName as paidFor' : 'subProgram as paidFor')
      .orderBy('date', 'desc')
      .orderBy('id', 'desc')
      .limit(query.limit + 1)
      .execute(),
    after
      ? undefined
      : matching.select([NET_TOTAL.as('totalCents'), ROW_COUNT.as('count')]).executeTakeFirst(),
  ]);
  return { ...toPage(rows, query.limit, row => [row.date, row.id]), ...totals };
}

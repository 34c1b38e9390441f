import { daySchema, idSchema, type ParsedRequest } from '@monitor-fiscal/domain';
import type { listTransfers, Transfer, TransferPage } from '@monitor-fiscal/domain/transfers';
import { type AliasableExpression, sql, type SqlBool } from 'kysely';
import * as z from 'zod';
import { type JsonText, rowsAsJson } from '../../database/json';
import { readCursor, toJsonPage } from '../paging';
import type { MemberContext } from '../route';
import { amountsMatching, NEWEST_FIRST, TOTALS, transfersMatching } from './matching';

const cursorKey = z.tuple([daySchema, idSchema]);
const keyOf = ({ date, id }: Transfer) => [date, id];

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

const PAGE_COLUMNS = [...LISTED_COLUMNS, 'payeeName', 'subProgram'] as const;

const listedWith = (paidFor: 'payeeName' | 'subProgram') =>
  rowsAsJson<Transfer>([...LISTED_COLUMNS, `${paidFor} as paidFor`], NEWEST_FIRST).as('lines');
const [SCHOOL_ROWS, TOWN_ROWS] = [listedWith('payeeName'), listedWith('subProgram')];

type PageQuery = ParsedRequest<typeof listTransfers>['query'];

/** One statement for the page and, on the first one, the whole filter's totals. */
function selectPage(context: MemberContext, query: PageQuery) {
  const page = transfersMatching(context, query)
    // Carrying the table's other columns along would take a quarter of the statement's time.
    .select(PAGE_COLUMNS)
    .orderBy(NEWEST_FIRST)
    .limit(query.limit + 1);
  const linesOf = <Row>(rows: AliasableExpression<Row>) =>
    context.db
      .selectFrom(rows.as('page'))
      .select(query.scope === 'school' ? SCHOOL_ROWS : TOWN_ROWS);

  const after = readCursor(query.cursor, cursorKey);
  if (after) {
    return linesOf(page.where(sql<SqlBool>`(date, id) < (${after[0]}::date, ${after[1]}::uuid)`));
  }
  if (query.q) {
    // A search has to read every row, so it is totalled in the same pass.
    return linesOf(
      page.select([
        sql`sum(amount_cents) over ()`.as('sumOfAll'),
        sql`count(*) over ()`.as('countOfAll'),
      ]),
    ).select([
      sql<number>`coalesce(max(sum_of_all), 0)::bigint`.as('totalCents'),
      sql<number>`coalesce(max(count_of_all), 0)`.as('count'),
    ]);
  }
  return amountsMatching(context, query).select(linesOf(page).as('lines')).select(TOTALS);
}

export async function readTransferPage(
  context: MemberContext,
  query: PageQuery,
): Promise<JsonText<TransferPage>> {
  return toJsonPage(await selectPage(context, query).executeTakeFirstOrThrow(), query.limit, keyOf);
}

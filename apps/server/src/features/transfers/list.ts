import { daySchema, idSchema, type ParsedRequest } from '@monitor-fiscal/domain';
import type { listTransfers, Transfer, TransferPage } from '@monitor-fiscal/domain/transfers';
import { sql, type SqlBool } from 'kysely';
import * as z from 'zod';
import { type JsonText, rowAsJson } from '../../database/json';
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
  rowAsJson<Transfer>([...LISTED_COLUMNS, `${paidFor} as paidFor`]).as('json');
const [SCHOOL_ROW, TOWN_ROW] = [listedWith('payeeName'), listedWith('subProgram')];

type PageQuery = ParsedRequest<typeof listTransfers>['query'];
type Totals = [cents: number, count: number];

/** The whole filter's totals. A search has to read every row, so it adds up in the same pass. */
const totalsOf = (context: MemberContext, query: PageQuery) =>
  query.q
    ? sql`json_build_array(sum(amount_cents) over (), count(*) over ())`
    : sql`(select json_build_array(total_cents, count)
           from ${amountsMatching(context, query).select(TOTALS)} totals)`;

/** One statement. On the first page, each row carries the totals too. */
function selectPage(context: MemberContext, query: PageQuery) {
  const after = readCursor(query.cursor, cursorKey);
  const totals = after ? sql`null` : totalsOf(context, query);
  let page = transfersMatching(context, query)
    // Carrying the table's other columns along would take a quarter of the statement's time.
    .select([...PAGE_COLUMNS, sql<JsonText<Totals> | null>`${totals}::text`.as('totals')])
    .orderBy(NEWEST_FIRST)
    .limit(query.limit + 1);
  if (after) {
    page = page.where(sql<SqlBool>`(date, id) < (${after[0]}::date, ${after[1]}::uuid)`);
  }
  return context.db
    .selectFrom(page.as('page'))
    .select([query.scope === 'school' ? SCHOOL_ROW : TOWN_ROW, 'totals'])
    .orderBy(NEWEST_FIRST);
}

export async function readTransferPage(
  context: MemberContext,
  query: PageQuery,
): Promise<JsonText<TransferPage>> {
  const rows = await selectPage(context, query).execute();
  const totals = rows[0]?.totals;
  const [totalCents, count] = totals ? (JSON.parse(totals) as Totals) : [0, 0];
  return toJsonPage(
    rows.map(row => row.json),
    query.limit,
    keyOf,
    query.cursor ? {} : { totalCents, count },
  );
}

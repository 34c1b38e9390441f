import { type Page, type ParsedRequest, yearOf } from '@monitor-fiscal/domain';
import {
  type FiscalEntry,
  fiscalEntrySchema,
  type FiscalYear,
  type listFiscalEntries,
  summarizeFiscalYear,
} from '@monitor-fiscal/domain/fiscal';
import { sql } from 'kysely';
import * as z from 'zod';
import { readCursor, toPage } from '../paging';
import type { MemberContext } from '../route';

export const entriesOf = ({ db, viewer }: MemberContext) =>
  db.selectFrom('fiscalEntries').where('municipalityId', '=', viewer.municipality.id);

export const newestYearWithResult = (context: MemberContext) =>
  entriesOf(context)
    .select('year')
    .groupBy(['year', 'month'])
    .having(sql<boolean>`min(kind) <> max(kind)`)
    .orderBy('year', 'desc')
    .orderBy('month', 'desc')
    .limit(1);

const { shape } = fiscalEntrySchema;
const entryKey = z.tuple([z.int32(), shape.month, shape.kind, shape.category]);
const KEY_COLUMNS = sql`year, month, kind, category`;

export async function readFiscalEntries(
  context: MemberContext,
  { year, kind, limit, cursor }: ParsedRequest<typeof listFiscalEntries>['query'],
): Promise<Page<FiscalEntry>> {
  const after = readCursor(cursor, entryKey);
  let query = entriesOf(context).selectAll();
  query = year ? query.where('year', '=', year) : query;
  query = kind ? query.where('kind', '=', kind) : query;
  query = after ? query.where(sql<boolean>`(${KEY_COLUMNS}) > (${sql.join(after)})`) : query;
  const rows = await query
    .orderBy(KEY_COLUMNS)
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, row => [row.year, row.month, row.kind, row.category]);
}

export async function readFiscalYear(context: MemberContext, asked?: number): Promise<FiscalYear> {
  const { db, viewer, today } = context;
  const year =
    asked ?? (await newestYearWithResult(context).executeTakeFirst())?.year ?? yearOf(today);
  const key = { municipalityId: viewer.municipality.id, year };
  const [entries, noted, slice] = await Promise.all([
    entriesOf(context)
      .select(['month', 'monthsCovered', 'kind', 'category', 'amount'])
      .where('year', '=', year)
      .execute(),
    db
      .selectFrom('fiscalRemarks')
      .select('remarks')
      .where(where => where.and(key))
      .executeTakeFirst(),
    db
      .selectFrom('sourceSlices')
      .select('year')
      .where(where => where.and({ ...key, sourceId: 'siconfi' }))
      .executeTakeFirst(),
  ]);
  return {
    year,
    read: slice !== undefined,
    ...summarizeFiscalYear(entries),
    remarks: noted?.remarks ?? [],
  };
}

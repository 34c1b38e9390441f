import type { Page, ParsedRequest } from '@monitor-fiscal/domain';
import {
  affiliationAmong,
  type Amendment,
  type AmendmentDetail,
  executionPct,
  hasPersonAsAuthor,
  type listAmendments,
  nameKeyOf,
} from '@monitor-fiscal/domain/amendments';
import { sql } from 'kysely';
import * as z from 'zod';
import type { AmendmentRow } from '../../database/tables/projects';
import { orNotFound, readCursor, toPage } from '../paging';
import type { MemberContext } from '../route';

const sortKeySchema = z.tuple([z.int32(), z.int(), z.uuid()]);

export const townAmendments = ({ db, viewer }: MemberContext) =>
  db.selectFrom('amendments').where('municipalityId', '=', viewer.municipality.id);

/** Looks up these rows' authors, and resolves to the function that completes each row. */
async function completerFor({ db, viewer }: MemberContext, rows: AmendmentRow[]) {
  const keyOf = (row: AmendmentRow) => (hasPersonAsAuthor(row.type) ? nameKeyOf(row.author) : null);
  const legislators = await db
    .selectFrom('legislators')
    .selectAll()
    .where(sql<boolean>`name_key = any(${[...new Set(rows.map(keyOf))]}::text[])`)
    .execute();
  return (row: AmendmentRow): Amendment => {
    const key = keyOf(row);
    const namesakes = legislators.filter(each => each.nameKey === key);
    return {
      ...row,
      executionPct: executionPct(row),
      affiliation: affiliationAmong(namesakes, viewer.municipality.state),
    };
  };
}

export async function readAmendments(
  context: MemberContext,
  { type, year, limit, cursor }: ParsedRequest<typeof listAmendments>['query'],
): Promise<Page<Amendment>> {
  const after = readCursor(cursor, sortKeySchema);
  let query = townAmendments(context)
    .selectAll()
    .where(where => where.and({ withdrawn: false, type, year }));
  if (after) {
    query = query.where(sql<boolean>`(year, committed_cents, id) < (${sql.join(after)})`);
  }
  const rows = await query
    .orderBy('year', 'desc')
    .orderBy('committedCents', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, limit, row => [row.year, row.committedCents, row.id]);
  return { items: items.map(await completerFor(context, items)), nextCursor };
}

export async function readAmendment(context: MemberContext, id: string): Promise<AmendmentDetail> {
  const [found, payments] = await Promise.all([
    townAmendments(context).selectAll().where('id', '=', id).executeTakeFirst(),
    context.db
      .selectFrom('amendmentPayments')
      .select(['id', 'amendmentId', 'date', 'amountCents', 'document'])
      .where('municipalityId', '=', context.viewer.municipality.id)
      .where('amendmentId', '=', id)
      .orderBy('date', 'desc')
      .orderBy('document', 'desc')
      .execute(),
  ]);
  const row = orNotFound(found, 'amendment');
  const complete = await completerFor(context, [row]);
  return { ...complete(row), payments };
}

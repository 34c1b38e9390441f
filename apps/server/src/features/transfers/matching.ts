import {
  interpretSearch,
  programIdsCalled,
  type TransferFilter,
} from '@monitor-fiscal/domain/transfers';
import { type Expression, type ExpressionBuilder, sql, type SqlBool } from 'kysely';
import type { Tables } from '../../database/tables';
import type { MemberContext } from '../route';

type Where = ExpressionBuilder<Tables, 'transfers'>;
type Condition = Expression<SqlBool>;

/** One parameter however long the list, so the statement is prepared once. */
const isAnyOf = (column: 'programId' | 'program', values: string[]): Condition =>
  sql`${sql.ref(column)} = any(${values})`;

/** The rows that count: a fund's money in some days, before any narrower choice. */
function countedIn({ db, viewer }: MemberContext, { fund, scope, from, to }: TransferFilter) {
  let rows = db
    .selectFrom('transfers')
    .where('municipalityId', '=', viewer.municipality.id)
    .where('scope', '=', scope ?? 'federal')
    // Written as in the partial index, which a parameter would rule out.
    .where(sql<SqlBool>`not withdrawn`);
  // Naming both funds lets the index still narrow by scope and date.
  rows = fund
    ? rows.where('fund', '=', fund)
    : rows.where(sql<SqlBool>`fund in ('health', 'education')`);
  if (scope === 'school') {
    // A year that lacks some school is unknown as a whole, or its total would be too low.
    const partialYears = db
      .selectFrom('sourceSlices')
      .select('year')
      .where('municipalityId', '=', viewer.municipality.id)
      .where('sourceId', '=', 'fnde')
      .where('partial', '=', true);
    rows = rows.where('year', 'not in', partialYears);
  }
  rows = from ? rows.where('date', '>=', from) : rows;
  return to ? rows.where('date', '<=', to) : rows;
}

function hasWord(where: Where, word: string): Condition {
  const digits = /^0*(\d+)$/.exec(word)?.[1];
  const pattern = digits ? `\\m0*${digits}(\\D|$)` : `\\m${word}`;
  // The regular expression decides, but it is slow: the tests before it settle most rows.
  return where.or([
    isAnyOf('programId', programIdsCalled(word)),
    where.and([
      where('searchText', 'like', `%${digits ?? word}%`),
      where.or([
        where('searchText', 'like', digits ? `% ${digits} %` : `% ${word}%`),
        where('searchText', '~', pattern),
      ]),
    ]),
  ]);
}

function fitsSearch(where: Where, context: MemberContext, filter: TransferFilter): Condition {
  const { cents, words, ...references } = interpretSearch(filter.q ?? '');
  const fits: Condition[] = [];
  for (const column of ['bankOrder', 'bankOrderNumber', 'ordinance', 'caseNumber'] as const) {
    const value = references[column];
    if (value !== undefined) {
      fits.push(where(column, '=', value));
    }
  }
  if (cents !== undefined) {
    // A bank may show a day's orders into one account as a single credit.
    const daysWithThatTotal = countedIn(context, filter)
      .select(['date', 'account'])
      .groupBy(['date', 'account'])
      .having(sql`sum(amount_cents)`, '=', cents);
    fits.push(
      where('amountCents', 'in', [cents, -cents]),
      where('grossCents', '=', cents),
      sql<SqlBool>`(date, account) in ${daysWithThatTotal}`,
    );
  }
  if (words) {
    fits.push(where.and(words.map(word => hasWord(where, word))));
  }
  return where.or(fits);
}

/** The one filter. The list, its totals, the chart and every export start from these rows. */
export function transfersMatching(context: MemberContext, filter: TransferFilter) {
  const { program, minCents, maxCents, q } = filter;
  let rows = countedIn(context, filter);
  if (program?.length) {
    const ids = program.flatMap(value => value.split(',')).map(id => id.trim());
    rows = rows.where(where => where.or([isAnyOf('programId', ids), isAnyOf('program', program)]));
  }
  rows = minCents === undefined ? rows : rows.where('amountCents', '>=', minCents);
  rows = maxCents === undefined ? rows : rows.where('amountCents', '<=', maxCents);
  return q?.trim() ? rows.where(where => fitsSearch(where, context, filter)) : rows;
}

export const NEWEST_FIRST = sql`date desc, id desc`;
export const NET_TOTAL = sql<number>`coalesce(sum(amount_cents), 0)::bigint`;
export const ROW_COUNT = sql<number>`count(*)`;

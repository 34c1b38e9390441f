import {
  interpretSearch,
  programIdsCalled,
  type TransferFilter,
} from '@monitor-fiscal/domain/transfers';
import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';
import type { Tables } from '../../database/tables';
import type { MemberContext } from '../route';

type Condition = Expression<SqlBool>;

const where = expressionBuilder<Tables, 'transfers'>();
// Written as in the partial index, which a parameter would rule out.
const STANDING = sql<SqlBool>`not withdrawn`;

/** One parameter however long the list, so the statement is prepared once. */
const isAnyOf = (column: 'programId' | 'program', values: string[]): Condition =>
  sql`${sql.ref(column)} = any(${values})`;

/** A fund's money in some days, before any narrower choice. It fits rows and days' totals alike. */
function countedIn({ db, viewer }: MemberContext, { fund, scope, from, to }: TransferFilter) {
  const conditions: Condition[] = [
    where('municipalityId', '=', viewer.municipality.id),
    where('scope', '=', scope ?? 'federal'),
    // Naming both funds lets the index still narrow by scope and date.
    fund ? where('fund', '=', fund) : sql`fund in ('health', 'education')`,
    ...(from ? [where('date', '>=', from)] : []),
    ...(to ? [where('date', '<=', to)] : []),
  ];
  if (scope === 'school') {
    // A year that lacks some school is unknown as a whole, or its total would be too low.
    const partialYears = db
      .selectFrom('sourceSlices')
      .select('year')
      .where('municipalityId', '=', viewer.municipality.id)
      .where('sourceId', '=', 'fnde')
      .where('partial', '=', true);
    conditions.push(where('year', 'not in', partialYears));
  }
  return conditions;
}

const rowsWhere = ({ db }: MemberContext, conditions: Condition[]) =>
  db.selectFrom('transfers').where(where.and([STANDING, ...conditions]));

function hasWord(word: string): Condition {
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

function fitsSearch(context: MemberContext, filter: TransferFilter): Condition {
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
    const daysWithThatTotal = rowsWhere(context, countedIn(context, filter))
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
    fits.push(where.and(words.map(hasWord)));
  }
  return where.or(fits);
}

/** The choices that tell one day's rows apart. */
function narrowedBy(context: MemberContext, filter: TransferFilter): Condition[] {
  const { program, minCents, maxCents, q } = filter;
  const conditions: Condition[] = [];
  if (program?.length) {
    const ids = program.flatMap(value => value.split(',')).map(id => id.trim());
    conditions.push(where.or([isAnyOf('programId', ids), isAnyOf('program', program)]));
  }
  if (minCents !== undefined) {
    conditions.push(where('amountCents', '>=', minCents));
  }
  if (maxCents !== undefined) {
    conditions.push(where('amountCents', '<=', maxCents));
  }
  return q?.trim() ? [...conditions, fitsSearch(context, filter)] : conditions;
}

/** The one filter. The list, its totals, the chart and every export start from these rows. */
export const transfersMatching = (context: MemberContext, filter: TransferFilter) =>
  rowsWhere(context, [...countedIn(context, filter), ...narrowedBy(context, filter)]);

/** The same money for adding up: whole days at a time, unless the filter splits them. */
export function amountsMatching(context: MemberContext, filter: TransferFilter) {
  const [counted, narrowed] = [countedIn(context, filter), narrowedBy(context, filter)];
  const amounts =
    narrowed.length > 0
      ? rowsWhere(context, [...counted, ...narrowed]).select([
          'date',
          'amountCents',
          sql<number>`1`.as('transferCount'),
        ])
      : context.db
          .selectFrom('transferDays')
          .where(where.and([sql<SqlBool>`transfer_count > 0`, ...counted]))
          .select(['date', 'amountCents', 'transferCount']);
  return context.db.selectFrom(amounts.as('amounts'));
}

export const NEWEST_FIRST = sql`date desc, id desc`;
export const NET_TOTAL = sql<number>`coalesce(sum(amount_cents), 0)::bigint`;
/** Selected from `amountsMatching`. */
export const TOTALS = [
  NET_TOTAL.as('totalCents'),
  sql<number>`coalesce(sum(transfer_count), 0)`.as('count'),
];

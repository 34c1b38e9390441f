import * as z from 'zod';
import type { Connection } from '../connection';

export const BACKUP_FORMAT = 'monitor-fiscal backup 1';

/**
 * A backup is gzipped lines: this header, then `table<TAB>[rows as JSON]`, parents before the
 * tables that point at them. Gzip's own checksum exposes a file that was cut or damaged.
 */
export const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  /** How many migrations the database had. */
  migrations: z.int().min(1),
});

export interface TableShape {
  name: string;
  /** Quoted and joined, without the columns that PostgreSQL computes. */
  columns: string;
}

/**
 * The product's tables, each after those it refers to. Jobs and the days' totals are left out: the
 * first are planned anew, and the second are added up again as the transfers go in.
 */
export async function tablesInOrder(connection: Connection): Promise<TableShape[]> {
  const { rows } = await connection.query(/* sql */ `
    with recursive depths (table_id, depth) as (
      select oid, 0 from pg_class
      where relkind = 'r' and relnamespace = current_schema()::regnamespace
        and relname not in ('migrations', 'transfer_days')
      union
      select conrelid, depth + 1 from depths
      join pg_constraint on contype = 'f' and confrelid = table_id and conrelid <> confrelid
    )
    select table_id::regclass::text as name, (
      select string_agg(quote_ident(attname), ', ' order by attnum) from pg_attribute
      where attrelid = table_id and attnum > 0 and not attisdropped and attgenerated = ''
    ) as columns
    from depths group by table_id order by max(depth), 1`);
  return rows.map(row => ({ name: String(row.name), columns: String(row.columns) }));
}

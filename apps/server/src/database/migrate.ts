import type { ConnectionPool } from './connection';
import { MIGRATIONS } from './migrations';

/** Applies what is missing in one transaction. Processes that start together take turns. */
export async function migrate(pool: ConnectionPool, migrations = MIGRATIONS): Promise<void> {
  const connection = await pool.acquire();
  try {
    await connection.query(`
      begin;
      select pg_advisory_xact_lock(hashtext('monitor-fiscal migrations'));
      create table if not exists migrations (
        number integer primary key,
        applied_at timestamptz not null default now()
      )`);
    const { rows } = await connection.query('select count(*) as applied from migrations');
    const applied = Number(rows[0]?.applied);
    if (applied > migrations.length) {
      throw new Error('This database was written by a newer release. Upgrade Monitor Fiscal.');
    }
    for (const [offset, statements] of migrations.slice(applied).entries()) {
      await connection.query(statements);
      await connection.query('insert into migrations (number) values ($1)', [applied + offset + 1]);
    }
    await connection.query('commit');
  } catch (error) {
    await connection.query('rollback').catch(() => undefined);
    throw error;
  } finally {
    connection.release();
  }
}

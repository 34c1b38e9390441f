import type { Connection, ConnectionPool } from './connection';
import { MIGRATIONS } from './migrations';

/** Applies what is missing, inside the caller's transaction. Processes take turns at it. */
export async function applyMigrations(connection: Connection, migrations: readonly string[]) {
  const { rows } = await connection.query(`
    select pg_advisory_xact_lock(hashtext('monitor-fiscal migrations'));
    create table if not exists migrations (
      number integer primary key,
      applied_at timestamptz not null default now()
    );
    select count(*) as applied from migrations`);
  const applied = Number(rows.at(-1)?.applied);
  if (applied > migrations.length) {
    throw new Error('This database was written by a newer release. Upgrade Monitor Fiscal.');
  }
  for (const [offset, statements] of migrations.slice(applied).entries()) {
    await connection.query(statements);
    await connection.query('insert into migrations (number) values ($1)', [applied + offset + 1]);
  }
}

export async function migrate(pool: ConnectionPool): Promise<void> {
  const connection = await pool.acquire();
  try {
    await connection.query('begin');
    await applyMigrations(connection, MIGRATIONS);
    await connection.query('commit');
  } catch (error) {
    await connection.query('rollback').catch(() => undefined);
    throw error;
  } finally {
    connection.release();
  }
}

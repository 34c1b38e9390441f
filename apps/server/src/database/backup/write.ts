import { createWriteStream } from 'node:fs';
import { link, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import type { Connection, ConnectionPool } from '../connection';
import { MIGRATIONS } from '../migrations';
import { BACKUP_FORMAT, tablesInOrder } from './format';

const ROWS_PER_LINE = 1000;

async function* backupLines(connection: Connection, tally: { rows: number }) {
  yield `${JSON.stringify({ format: BACKUP_FORMAT, migrations: MIGRATIONS.length })}\n`;
  for (const { name, columns } of await tablesInOrder(connection)) {
    await connection.query(`
      declare backup_rows no scroll cursor for
      select to_jsonb(r)::text as row from (select ${columns} from ${name}) r`);
    for (;;) {
      const { rows } = await connection.query(`fetch ${ROWS_PER_LINE} from backup_rows`);
      if (rows.length === 0) {
        break;
      }
      tally.rows += rows.length;
      yield `${name}\t[${rows.map(({ row }) => row).join(',')}]\n`;
    }
    await connection.query('close backup_rows');
  }
}

/** Saves one snapshot of every table. The file appears only when whole, and replaces nothing. */
export async function writeBackup(pool: ConnectionPool, path: string): Promise<number> {
  const draft = `${path}.${process.pid}.partial`;
  const tally = { rows: 0 };
  const connection = await pool.acquire();
  try {
    // With row security off, a login that a policy would filter gets an error, not a partial copy.
    await connection.query(
      'begin isolation level repeatable read, read only; set local row_security = off',
    );
    const file = createWriteStream(draft, { mode: 0o600, flush: true });
    await pipeline(backupLines(connection, tally), createGzip(), file);
    await link(draft, path).catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'EEXIST' ? new Error(`${path} already exists.`) : error;
    });
    return tally.rows;
  } finally {
    await connection.query('rollback').finally(connection.release);
    await rm(draft, { force: true });
  }
}

import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import type { Connection, ConnectionPool } from '../connection';
import { applyMigrations } from '../migrate';
import { MIGRATIONS } from '../migrations';
import { headerSchema, tablesInOrder } from './format';

async function* linesOf(chunks: AsyncIterable<Buffer>): AsyncGenerator<string, void> {
  const decoder = new TextDecoder();
  let line = '';
  for await (const chunk of chunks) {
    const [rest = '', ...following] = decoder.decode(chunk, { stream: true }).split('\n');
    line += rest;
    for (const next of following) {
      yield line;
      line = next;
    }
  }
}

async function loadLines(connection: Connection, lines: AsyncGenerator<string, void>) {
  const { value: firstLine = '' } = await lines.next();
  const header = headerSchema.safeParse(firstLine.startsWith('{') && JSON.parse(firstLine)).data;
  if (!header) {
    throw new Error('This file is not a Monitor Fiscal backup.');
  }
  if (header.migrations > MIGRATIONS.length) {
    throw new Error('This backup was made by a newer release. Upgrade Monitor Fiscal first.');
  }

  // Rows go into the schema they were saved from; later migrations then carry them forward.
  await applyMigrations(connection, MIGRATIONS.slice(0, header.migrations));
  const tables = new Map((await tablesInOrder(connection)).map(each => [each.name, each.columns]));
  let restored = 0;
  for await (const line of lines) {
    const tab = line.indexOf('\t');
    const name = line.slice(0, tab);
    const columns = tables.get(name);
    if (!columns) {
      throw new Error('This backup names a table that its release does not have.');
    }
    const { affected } = await connection.query(
      `insert into ${name} (${columns}) overriding system value
       select ${columns} from json_populate_recordset(null::${name}, $1::text::json)`,
      [line.slice(tab + 1)],
    );
    restored += affected;
  }
  await advanceSequences(connection);
  await applyMigrations(connection, MIGRATIONS);
  return restored;
}

async function advanceSequences(connection: Connection): Promise<void> {
  const { rows } = await connection.query(/* sql */ `
    select format('select setval(%L, max(%I)) from %I', sequence, column_name, table_name) as statement
    from information_schema.columns,
      pg_get_serial_sequence(format('%I.%I', table_schema, table_name), column_name) as sequence
    where table_schema = current_schema() and sequence is not null`);
  for (const { statement } of rows) {
    await connection.query(String(statement));
  }
}

/** Loads a backup into a database that has no tables yet, whole or not at all. */
export async function restoreBackup(pool: ConnectionPool, path: string): Promise<number> {
  const connection = await pool.acquire();
  try {
    await connection.query('begin');
    if ((await tablesInOrder(connection)).length > 0) {
      throw new Error(
        'This database is already in use. Restore into a new one, or a new DATA_DIR.',
      );
    }
    const restored = await pipeline(createReadStream(path), createGunzip(), chunks =>
      loadLines(connection, linesOf(chunks as AsyncIterable<Buffer>)),
    ).catch((error: NodeJS.ErrnoException) => {
      throw error.code?.startsWith('Z_')
        ? new Error('This file is cut, damaged or not a backup.')
        : error;
    });
    await connection.query('commit; analyze');
    return restored;
  } catch (error) {
    await connection.query('rollback');
    throw error;
  } finally {
    connection.release();
  }
}

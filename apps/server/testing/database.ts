import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { databaseOn } from '../src/database/database';
import { openPglite } from '../src/database/embedded/pglite';
import { openPostgres } from '../src/database/postgres';

/** A PostgreSQL server on which tests may create databases. Without it they use PGlite. */
const postgresUrl = process.env.TEST_DATABASE_URL;

export async function createPostgresDatabase(serverUrl = postgresUrl) {
  async function run(statement) {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await run(`create database ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: `/${name}` }).href;
  return { url, drop: () => run(`drop database ${name} with (force)`) };
}

/** A database of its own, with no tables. */
export async function openEmptyPool() {
  if (!postgresUrl) {
    return openPglite();
  }
  const { url, drop } = await createPostgresDatabase();
  const pool = openPostgres(url, 8);
  return { ...pool, close: () => pool.close().then(drop) };
}

export const openTestDatabase = async () => databaseOn(await openEmptyPool(), !postgresUrl);

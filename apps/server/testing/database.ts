import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { databaseOn } from '../src/database/database';
import { openPglite } from '../src/database/embedded/pglite';
import { openPostgres } from '../src/database/postgres';

/** A PostgreSQL server on which tests may create databases. Without it they use PGlite. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

async function onServer(statement) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await onServer(`create database ${name}`);
  const url = Object.assign(new URL(postgresUrl), { pathname: `/${name}` }).href;
  return { url, drop: () => onServer(`drop database ${name} with (force)`) };
}

/** An empty, migrated database of its own. */
export async function openTestDatabase() {
  if (!postgresUrl) {
    return databaseOn(await openPglite(), true);
  }
  const { url, drop } = await createPostgresDatabase();
  const database = await databaseOn(openPostgres(url, 8), false);
  return { ...database, close: () => database.close().then(drop) };
}

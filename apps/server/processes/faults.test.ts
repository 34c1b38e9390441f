import pg from 'pg';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { startMirror } from '../src/demo/mirror';
import { demoRoutes } from '../src/demo/sources';
import { callServer, commandLine, PATIENTLY, scratchFolder } from '../testing/commandLine';
import { createPostgresDatabase } from '../testing/database';
import { postgresPrograms, startPostgres } from '../testing/postgres';
import { noteIdsOn, writeNotesUntil } from '../testing/writers';

describe.skipIf(!postgresPrograms)('faults, on PostgreSQL', () => {
  let postgres;
  let mirror;
  beforeAll(async () => {
    [postgres, mirror] = await Promise.all([
      startPostgres(),
      startMirror(demoRoutes(() => new Date())),
    ]);
  });
  afterAll(() => Promise.all([postgres.close(), mirror.close()]));

  async function install() {
    const { url: DATABASE_URL } = await createPostgresDatabase(postgres.url);
    const env = { DATABASE_URL, SOURCES_MIRROR: mirror.url, REQUESTS_PER_MINUTE: '100000' };
    const cli = commandLine({ ...env, DATA_DIR: scratchFolder() });
    const server = await cli.serve('--no-jobs');
    const token = await cli.enrol(server.url);
    const get = async path => (await callServer(server.url, 'GET', path, { token })).body;
    return { cli, server, token, get, DATABASE_URL };
  }

  /** Blocks writes to a table, to catch a process in the middle of a transaction. */
  async function blockWrites(databaseUrl, table) {
    const client = new pg.Client(databaseUrl);
    await client.connect();
    onTestFinished(() => client.end());
    await client.query(`begin; lock table ${table} in exclusive mode`);
    const waiting = async () =>
      (await client.query('select from pg_locks where not granted')).rowCount;
    return {
      someoneWaits: () => expect.poll(waiting, PATIENTLY).toBeGreaterThan(0),
      release: () => client.query('rollback'),
    };
  }

  test('kill -9 during ingestion shows no half-loaded total, and the next run completes it', async () => {
    const { cli, get, DATABASE_URL } = await install();
    const lastYear = ['ingest', '--source', 'fns', '--year', String(new Date().getFullYear() - 1)];
    // This table is written after the transfers, in the same transaction.
    const block = await blockWrites(DATABASE_URL, 'source_slices');
    const ingestion = cli.launch(lastYear);
    await block.someoneWaits();
    expect((await get('/transfers')).items).toEqual([]);
    await ingestion.stop('SIGKILL');
    await block.release();
    expect((await get('/transfers')).items).toEqual([]);

    expect((await cli.run(...lastYear)).code).toBe(0);
    expect((await get('/transfers')).count).toBeGreaterThan(50);
  });

  test('kill -9 during writes loses none that was acknowledged', async () => {
    const { cli, server, token } = await install();
    await cli.run('ingest', '--source', 'sismob');
    const acknowledged = await writeNotesUntil(server.url, token, () => server.stop('SIGKILL'));
    const { url } = await cli.serve('--no-jobs');
    expect(await noteIdsOn(url, token)).toEqual(expect.arrayContaining(acknowledged));
  });

  test('the database crashing under load gives 503s, then the same server carries on', async () => {
    const { cli, server, token } = await install();
    await cli.run('ingest', '--source', 'sismob');
    const readiness = async () => (await callServer(server.url, 'GET', '/ready')).status;
    const acknowledged = await writeNotesUntil(server.url, token, async () => {
      await postgres.crash();
      expect(await readiness()).toBe(503);
      await postgres.start();
      await expect.poll(readiness, PATIENTLY).toBe(200);
    });
    expect(await noteIdsOn(server.url, token)).toEqual(expect.arrayContaining(acknowledged));
  });

  test('a shutdown lets a request in flight finish', async () => {
    const { server, token, DATABASE_URL } = await install();
    const block = await blockWrites(DATABASE_URL, 'support_messages');
    const body = { subject: 'Em trânsito', body: 'Enviada durante o desligamento' };
    const inFlight = callServer(server.url, 'POST', '/support-messages', { token, body });
    await block.someoneWaits();

    const stopped = server.stop('SIGTERM');
    const accepting = () =>
      fetch(`${server.url}/health`).then(
        reply => reply.ok,
        () => false,
      );
    await expect.poll(accepting, PATIENTLY).toBe(false);
    await block.release();
    expect([(await inFlight).status, (await stopped).code]).toEqual([201, 0]);
  });
});

import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { callServer, commandLine, scratchFolder } from '../testing/commandLine';
import { describeRecorded, startReplay } from '../testing/recordings';
import { noteIdsOn, writeNotesUntil } from '../testing/writers';
import { startMirror } from '../src/demo/mirror';
import { demoRoutes } from '../src/demo/sources';

let mirror;
beforeAll(async () => {
  mirror = await startMirror(demoRoutes(() => new Date()));
});
afterAll(() => mirror.close());

const onNewFolder = (SOURCES_MIRROR = mirror.url) =>
  commandLine({ DATA_DIR: scratchFolder(), SOURCES_MIRROR });

test('plain HTTP beyond this machine is refused before any database is made', async () => {
  const DATA_DIR = scratchFolder();
  const cli = commandLine({ DATA_DIR, PUBLIC_URL: 'http://fiscal.example' });
  const { code, stderr } = await cli.run('serve', '--no-jobs');
  expect([code, stderr]).toEqual([1, expect.stringContaining('Set PUBLIC_URL to the https://')]);
  expect(existsSync(join(DATA_DIR, 'database'))).toBe(false);
});

test('a second server on the same folder is refused, and the first goes on', async () => {
  const cli = onNewFolder();
  const { url } = await cli.serve('--no-jobs');
  const second = await cli.run('serve');
  expect([second.code, second.stderr]).toEqual([1, expect.stringContaining('Another process')]);
  expect((await callServer(url, 'GET', '/ready')).status).toBe(200);
});

test('kill -9 during writes loses none that was acknowledged, and leaves no lock', async () => {
  const cli = onNewFolder();
  const server = await cli.serve('--no-jobs');
  const token = await cli.enrol(server.url);
  await cli.run('ingest', '--source', 'sismob');
  const acknowledged = await writeNotesUntil(server.url, token, () => server.stop('SIGKILL'));

  const { url } = await cli.serve('--no-jobs');
  expect(await noteIdsOn(url, token)).toEqual(expect.arrayContaining(acknowledged));
});

test('`sources check` tries every source, stores nothing, and names the one that is down', async () => {
  const routes = demoRoutes(() => new Date());
  const partial = await startMirror(
    Object.fromEntries(Object.entries(routes).filter(([prefix]) => !prefix.startsWith('sismob'))),
  );
  const cli = onNewFolder(partial.url);
  const { code, stdout } = await cli.run('sources', 'check', '--municipality', '3199901');
  await partial.close();
  expect([code, stdout.match(/ fine /g).length]).toEqual([1, 10]);
  expect(stdout).toMatch(/sismob +unreachable: .*HTTP 404/);

  const file = join(scratchFolder(), 'after.backup');
  expect(await cli.run('backup', file)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('is empty'),
  });
  expect(existsSync(file)).toBe(false);
});

describeRecorded("a real city's year, from two commands", () => {
  test('Goiânia 2025 gives 401 transfers, and a second run changes nothing', async () => {
    const replay = await startReplay();
    const cli = onNewFolder(replay.url);
    const { url } = await cli.serve('--no-jobs');
    const token = await cli.enrol(url, { id: '5208707' });
    async function ingestAndList() {
      const { code, stdout } = await cli.run(
        ...'ingest --source fns --municipality 5208707 --year 2025'.split(' '),
      );
      expect([code, stdout]).toEqual([
        0,
        expect.stringMatching(/401 transfers, R\$.904.049.064,80; 1 more/),
      ]);
      return (await callServer(url, 'GET', '/transfers?fund=health&limit=200', { token })).body;
    }

    const first = await ingestAndList();
    expect(first).toMatchObject({ count: 401, totalCents: 90404906480 });
    expect(await ingestAndList()).toEqual(first);

    replay.close();
    const failed = await cli.run(...'ingest --source fns --year 2025'.split(' '));
    expect([failed.code, failed.stderr]).toEqual([
      1,
      expect.stringContaining('could not be reached'),
    ]);
  });
});

import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { scratchFolder } from '../../../testing/commandLine';
import { openEmptyPool } from '../../../testing/database';
import { startInstallation } from '../../../testing/installation';
import { oneOfEachRecord } from '../../../testing/records';
import { loadFictionalTown } from '../../demo/load';
import { daysOutOfStep } from '../../../testing/transferRows';
import { databaseOn } from '../database';
import { openPglite } from '../embedded/pglite';
import { tablesInOrder } from './format';
import { restoreBackup } from './restore';
import { writeBackup } from './write';

let app;
beforeAll(async () => {
  app = await startInstallation();
  const member = await app.addOrganization();
  await loadFictionalTown(app.services);
  await oneOfEachRecord(app, member);
});
afterAll(() => app.close());

async function contentsOf(pool) {
  const connection = await pool.acquire();
  const contents = {};
  for (const { name } of await tablesInOrder(connection)) {
    const { rows } = await connection.query(`select * from ${name}`);
    contents[name] = rows.map(row => JSON.stringify(row)).sort();
  }
  connection.release();
  return contents;
}

async function forThisTest(opening) {
  const pool = await opening;
  onTestFinished(pool.close);
  return pool;
}

async function backupOf(pool) {
  const path = join(scratchFolder(), 'backup.gz');
  await writeBackup(pool, path);
  return path;
}

test('every row survives a move into the embedded database and out of it again', async () => {
  const [embedded, last] = [await forThisTest(openPglite()), await forThisTest(openEmptyPool())];
  await restoreBackup(embedded, await backupOf(app.services.database.pool));
  await restoreBackup(last, await backupOf(embedded));
  const original = await contentsOf(app.services.database.pool);
  expect(original.notes).toHaveLength(1);
  expect(await contentsOf(last)).toEqual(original);
  expect(await daysOutOfStep(await databaseOn(last, false))).toEqual([]);
});

test.each([
  ['half', bytes => bytes.subarray(0, bytes.length / 2)],
  ['its checksum', bytes => bytes.subarray(0, -8)],
])('a file that lost %s restores nothing', async (_, cut) => {
  const path = await backupOf(app.services.database.pool);
  writeFileSync(path, cut(readFileSync(path)));
  const target = await forThisTest(openEmptyPool());
  await expect(restoreBackup(target, path)).rejects.toThrow('cut, damaged');
  expect(await contentsOf(target)).toEqual({});
});

test('neither a database in use nor an earlier backup is overwritten', async () => {
  const { pool } = app.services.database;
  const path = await backupOf(pool);
  await expect(restoreBackup(pool, path)).rejects.toThrow('already in use');
  await expect(writeBackup(pool, path)).rejects.toThrow('already exists');
});

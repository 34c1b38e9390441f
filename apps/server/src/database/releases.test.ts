import { hash } from 'node:crypto';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openEmptyPool } from '../../testing/database';
import { daysOutOfStep } from '../../testing/transferRows';
import { restoreBackup } from './backup/restore';
import { databaseOn } from './database';
import { MIGRATIONS } from './migrations';

test('released migrations are never edited', () => {
  expect(hash('sha256', MIGRATIONS.slice(0, 8).join(''))).toBe(
    '866a59068ca4104c0e294c04aaa01d3da211eccf3957b291b6c5a00afa723d38',
  );
});

test("release 0.1.0's fictional demo database opens whole", async () => {
  const pool = await openEmptyPool();
  onTestFinished(pool.close);
  const backup = join(import.meta.dirname, '../../testing/releases/0.1.0-fictional.backup');
  expect(await restoreBackup(pool, backup)).toBe(2610);

  const database = await databaseOn(pool, false);
  const { rows } = await database.execute(
    'select count(*), sum(amount_cents) as total from transfers',
  );
  expect(rows).toEqual([{ count: 1496, total: 32129347110 }]);
  expect(await daysOutOfStep(database)).toEqual([]);
});

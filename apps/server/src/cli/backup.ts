import { rm } from 'node:fs/promises';
import { Command } from 'commander';
import { restoreBackup } from '../database/backup/restore';
import { writeBackup } from '../database/backup/write';
import { openPool } from '../database/database';
import { readSettings } from '../settings';
import { withServices } from './withServices';

export const backupCommand = new Command('backup')
  .description('Save the whole database to a new file; the server may keep running')
  .argument('<file>')
  .action((file: string) =>
    withServices(async ({ database, settings }) => {
      const rows = await writeBackup(database.pool, file);
      // Usually a scheduled backup that lacks the server's settings, and would pass unnoticed.
      if (rows === 0) {
        await rm(file);
        const where = database.embedded ? `in ${settings.dataDir}` : 'at DATABASE_URL';
        throw new Error(`The database ${where} is empty. Check DATABASE_URL and DATA_DIR.`);
      }
      console.log(`Saved ${rows} rows to ${file}`);
    }),
  );

export const restoreCommand = new Command('restore')
  .description('Load a backup into a new database, embedded or PostgreSQL')
  .argument('<file>')
  .action(async (file: string) => {
    const pool = await openPool(readSettings(process.env));
    try {
      console.log(`Restored ${await restoreBackup(pool, file)} rows from ${file}`);
    } finally {
      await pool.close();
    }
  });

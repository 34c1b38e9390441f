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
    withServices(async ({ database }) => {
      console.log(`Saved ${await writeBackup(database.pool, file)} rows to ${file}`);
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

import { Command } from 'commander';
import { openServices } from '../services';
import { readSettings } from '../settings';
import { runUntilStopped } from './lifetime';

export const workerCommand = new Command('worker')
  .description('Run the background jobs alone')
  .action(() =>
    runUntilStopped(async keep => {
      const { startWorker } = await import('../jobs/worker');
      const services = await openServices(readSettings(process.env), { longRunning: true });
      keep(services.database);
      keep(await startWorker(services));
      console.log('Monitor Fiscal worker is running');
    }),
  );

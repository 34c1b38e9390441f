import { Command } from 'commander';
import { tlsOptionsFor } from '../http/transport';
import { openServices } from '../services';
import { readSettings } from '../settings';
import { runUntilStopped } from './lifetime';

export const serveCommand = new Command('serve')
  .description('Serve the API and the web app, and run the background jobs')
  .option('--no-jobs', 'leave the jobs to separate workers')
  .action(({ jobs }: { jobs: boolean }) =>
    runUntilStopped(async keep => {
      const settings = readSettings(process.env);
      // Refused before the database is opened, since opening it makes its tables.
      tlsOptionsFor(settings);
      const { startServer } = await import('../http/start');
      const services = await openServices(settings, { longRunning: true });
      keep(services.database);
      const { url } = keep(await startServer(services));
      if (jobs) {
        const { startWorker } = await import('../jobs/worker');
        keep(await startWorker(services));
      }
      console.log(`Monitor Fiscal is listening: ${url}/app/`);
    }),
  );

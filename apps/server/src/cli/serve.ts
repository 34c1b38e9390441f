import { Command } from 'commander';
import { openServices } from '../services';
import { readSettings } from '../settings';
import { runUntilStopped } from './lifetime';

export const serveCommand = new Command('serve')
  .description('Serve the API and the web app, and run the background jobs')
  .option('--no-jobs', 'leave the jobs to separate workers')
  .action(({ jobs }: { jobs: boolean }) =>
    runUntilStopped(async keep => {
      const { startServer } = await import('../http/start');
      const services = await openServices(readSettings(process.env), { longRunning: true });
      keep(services.database);
      const { url } = keep(await startServer(services));
      if (jobs) {
        const { startWorker } = await import('../jobs/worker');
        keep(await startWorker(services));
      }
      console.log(`Monitor Fiscal is listening: ${url}/app/`);
    }),
  );

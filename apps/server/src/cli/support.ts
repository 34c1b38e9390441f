import { Command } from 'commander';
import * as z from 'zod';
import { readSupportMessages, supportLines } from '../features/support/staff';
import { parsedBy } from './options';
import { jsonFlag } from './staff/options';
import { report } from './staff/output';
import { withServices } from './withServices';

const countOption = parsedBy(z.coerce.number().int().min(1).max(10_000));

export const supportCommand = new Command('support')
  .description("Read members' messages to support, newest first")
  .option('--limit <count>', 'how many to show', countOption, 20)
  .addOption(jsonFlag())
  .action((options: { limit: number; json?: boolean }) =>
    withServices(async ({ database }) => {
      const messages = await database.asJobs(db => readSupportMessages(db, options.limit));
      const lines = messages.flatMap(supportLines);
      report(options, messages, lines.length > 0 ? lines : ['No support messages.']);
    }),
  );

#!/usr/bin/env node
import { Command } from 'commander';
import { RELEASE } from '../release';
import { backupCommand, restoreCommand } from './backup';
import { demoCommand } from './demo';
import { ingestCommand } from './ingest';
import { payeeCommand } from './payee';
import { serveCommand } from './serve';
import { sourcesCommand } from './sources';
import { staffCommands } from './staff';
import { supportCommand } from './support';
import { workerCommand } from './worker';

const program = new Command('monitor-fiscal')
  .description("A Brazilian town's federal money, from the official sources to the manager's phone")
  .version(RELEASE);

[
  demoCommand,
  serveCommand,
  workerCommand,
  ...staffCommands,
  supportCommand,
  ingestCommand,
  sourcesCommand,
  payeeCommand,
  backupCommand,
  restoreCommand,
].forEach(command => program.addCommand(command));

try {
  await program.parseAsync();
} catch (error) {
  const detailed = process.env.LOG_LEVEL === 'debug' || !(error instanceof Error);
  console.error(detailed ? error : `error: ${error.message}`);
  process.exitCode = 1;
}

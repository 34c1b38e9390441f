import type { Clock } from '@monitor-fiscal/domain';
import { type DestinationStream, type Logger, pino } from 'pino';
import { type Database, openDatabase } from './database/database';
import type { Settings } from './settings';

/** What a process opens once and hands to its routes, jobs and commands. */
export interface Services {
  settings: Settings;
  database: Database;
  clock: Clock;
  log: Logger;
}

export function createLog(level: string, destination: DestinationStream = process.stderr): Logger {
  // A database error's other fields quote the rejected row, which may be someone's note.
  const err = (error: unknown) =>
    error instanceof Error ? { type: error.name, stack: error.stack } : { type: typeof error };
  return pino({ level, base: undefined, serializers: { err } }, destination);
}

export async function openServices(settings: Settings, { longRunning = false } = {}) {
  const log = createLog(settings.logLevel);
  const database = await openDatabase(settings, { acceptsGuests: longRunning });
  return { settings, database, log, clock: () => new Date() } satisfies Services;
}

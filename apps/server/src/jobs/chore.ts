import type { Services } from '../services';

interface ChoreBase {
  name: string;
  /** `signal` fires when the process is shutting down. */
  run(services: Services, signal: AbortSignal): Promise<unknown>;
}

/** Runs on one worker, whatever their number. The schedule is in Brasília time. */
export interface ScheduledChore extends ChoreBase {
  cron: string;
}

/** Runs on every worker, so it must claim its rows. For outboxes, which cannot wait a minute. */
export interface PolledChore extends ChoreBase {
  everyMs: number;
}

export type Chore = ScheduledChore | PolledChore;

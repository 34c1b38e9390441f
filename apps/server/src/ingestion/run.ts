import { randomUUID } from 'node:crypto';
import { BRASILIA_TIME_ZONE, type Day, dayIn, type SourceId, yearOf } from '@monitor-fiscal/domain';
import { DatabaseUnavailable } from '../database/connection';
import type { Services } from '../services';
import { SourceFailure } from '../sources/failure';
import type { Town } from '../sources/source';
import { type Connector, type ConnectorResult, reportOf, type SliceReport } from './connector';
import { ALL_YEARS, isRecentYear, storeSlice, yearsDue } from './slices';
import { sourceClientFor } from './sourceClient';
import { readSyncHistories, recordAttempt, type SyncHistory } from './syncState';

/** Read at once from one source by one process. The host's pace is shared regardless. */
export const TOWNS_AT_ONCE = 3;

export interface SliceOutcome extends SliceReport {
  sourceId: SourceId;
  town: Town;
  /** Undefined for a source that has no years. */
  year: number | undefined;
  failure?: SourceFailure;
}

interface RunOptions {
  /** Only this year. Otherwise every year that is due. */
  year?: number;
  /** A member gets one push for each run. */
  runId?: string;
  /** Default 1. */
  townsAtOnce?: number;
  signal?: AbortSignal;
  onOutcome?(outcome: SliceOutcome): void;
}

interface TownProgress extends SyncHistory {
  town: Town;
  years: number[];
  outcomes: SliceOutcome[];
  dataUpTo: Day | null;
}

/** One source's pass over the towns that a single reading serves. */
class SourceRun {
  private readonly today: Day;

  constructor(
    private readonly services: Services,
    private readonly connector: Connector,
    private readonly towns: Town[],
    private readonly options: RunOptions & { runId: string },
  ) {
    const timeZone = connector.national ? undefined : towns[0]?.timeZone;
    this.today = dayIn(timeZone ?? BRASILIA_TIME_ZONE, services.clock());
  }

  async run(): Promise<SliceOutcome[]> {
    const progress = await this.plan();
    const years = [...new Set(progress.flatMap(each => each.years))].sort((a, b) => b - a);
    for (const year of years) {
      const failure = await this.readYear(
        year,
        progress.filter(each => each.years.includes(year)),
      );
      if (failure?.kind === 'unreachable') {
        break;
      }
    }
    for (const each of progress) {
      await this.finish(each);
    }
    return progress.flatMap(each => each.outcomes);
  }

  private async plan(): Promise<TownProgress[]> {
    const { database, clock } = this.services;
    const ids = this.towns.map(town => town.id);
    const histories = await database.asJobs(db => readSyncHistories(db, this.connector.id, ids));
    return this.towns.map(town => {
      const history = histories.get(town.id) ?? { lastSuccessAt: null, readings: [] };
      const only = this.connector.yearly ? this.options.year : ALL_YEARS;
      const years = only === undefined ? yearsDue(history.readings, this.today, clock()) : [only];
      return { ...history, town, years, outcomes: [], dataUpTo: null };
    });
  }

  /** Resolves to the failure of the reading itself, if there was one. */
  private async readYear(
    sliceYear: number,
    due: TownProgress[],
  ): Promise<SourceFailure | undefined> {
    const { database, clock } = this.services;
    const year = sliceYear === ALL_YEARS ? yearOf(this.today) : sliceYear;
    const began = clock();
    const requests = due.map(({ town, readings }) => ({
      town,
      last: readings.find(reading => reading.year === sliceYear),
    }));
    const client = sourceClientFor(this.services, this.options.signal);

    let result: ConnectorResult;
    try {
      const context = { client, year, today: this.today, now: began };
      result = await this.connector.read(requests, context, database.asJobs);
      await (result.storeShared && database.asJobs(result.storeShared));
    } catch (error) {
      const failure = this.asFailure(error);
      due.forEach(each => this.report(each, sliceYear, { failure }));
      return failure;
    }

    for (const each of due) {
      const { town, lastSuccessAt } = each;
      const slice = result.slices.get(town.id);
      const now = clock();
      const where = {
        town,
        year,
        now,
        sourceId: this.connector.id,
        today: dayIn(town.timeZone, now),
      };
      const run = {
        sliceYear,
        lastSuccessAt,
        runId: this.options.runId,
        readAt: began.toISOString(),
      };
      try {
        if (!slice) {
          throw new SourceFailure('inconsistent', 'The reading left this municipality out');
        }
        await database.asJobs(db => storeSlice(slice, { ...where, db }, run));
        each.dataUpTo ??= slice.dataUpTo ?? null;
        this.report(each, sliceYear, reportOf(slice));
      } catch (error) {
        this.report(each, sliceYear, { failure: this.asFailure(error) });
      }
    }
    return undefined;
  }

  /** A shutdown or a lost database says nothing about the source, so it is not held against it. */
  private asFailure(error: unknown): SourceFailure {
    this.options.signal?.throwIfAborted();
    if (error instanceof DatabaseUnavailable) {
      throw error;
    }
    if (error instanceof SourceFailure) {
      return error;
    }
    this.services.log.error({ err: error, source: this.connector.id }, 'A connector crashed');
    return new SourceFailure(
      'changed',
      'The reply could not be processed; the server log has the cause',
    );
  }

  private report(progress: TownProgress, sliceYear: number, result: Partial<SliceOutcome>) {
    const year = sliceYear === ALL_YEARS ? undefined : sliceYear;
    const outcome = { ...result, sourceId: this.connector.id, town: progress.town, year };
    const where = { source: outcome.sourceId, municipality: progress.town.id, year };
    outcome.warnings?.forEach(warning => this.services.log.warn(where, warning));
    progress.outcomes.push(outcome);
    this.options.onOutcome?.(outcome);
  }

  private async finish({ town, outcomes, dataUpTo }: TownProgress): Promise<void> {
    const failed = outcomes.filter(outcome => outcome.failure);
    // An old year that will not load is retried, but does not make today's figures stale.
    const matters = ({ year }: SliceOutcome) =>
      year === undefined || year === this.options.year || isRecentYear(year, this.today);
    // An unknown year stores no reading to hold its warning, so the attempt keeps it.
    const first = failed[0] ?? outcomes.find(outcome => outcome.unknown);
    const cause = first?.failure?.message ?? first?.warnings?.join('; ');
    await this.services.database.asJobs(db =>
      recordAttempt(db, {
        municipalityId: town.id,
        sourceId: this.connector.id,
        at: this.services.clock().toISOString(),
        succeeded: !failed.some(matters),
        message: [first?.year, cause].filter(Boolean).join(': '),
        dataUpTo,
      }),
    );
  }
}

/** Reads one source for these towns. Each town's year is stored whole or not at all. */
export async function runSource(
  services: Services,
  connector: Connector,
  towns: Town[],
  options: RunOptions = {},
): Promise<SliceOutcome[]> {
  const settled = { ...options, runId: options.runId ?? randomUUID() };
  const outcomes: SliceOutcome[] = [];
  const together = connector.national && towns.length > 0;
  const waiting = (together ? [towns] : towns.map(town => [town])).values();
  async function takeTurns() {
    for (const group of waiting) {
      outcomes.push(...(await new SourceRun(services, connector, group, settled).run()));
    }
  }
  await Promise.all(Array.from({ length: options.townsAtOnce ?? 1 }, takeTurns));
  return outcomes;
}

import type { PgBoss } from 'pg-boss';
import type { Connector } from '../ingestion/connector';
import { townsDue } from '../ingestion/due';
import { refreshRegistry } from '../ingestion/registry';
import { runSource, TOWNS_AT_ONCE } from '../ingestion/run';
import { subscribedTowns } from '../ingestion/towns';
import type { Services } from '../services';
import type { ScheduledChore } from './chore';
import type { Queues } from './queues';

interface IngestionJob {
  /** Absent for a national source, whose one job serves every town that is due. */
  townId?: string;
}

const queueOf = (connector: Connector) => `ingest-${connector.id}`;

/** One queue for each source, so that a slow one holds up no other. */
export async function workIngestion(queues: Queues, services: Services, connector: Connector) {
  const { database, clock, log } = services;
  const concurrency = connector.national ? 1 : TOWNS_AT_ONCE;
  await queues.work<IngestionJob>(queueOf(connector), concurrency, async ({ townId }, signal) => {
    // Checked again, since a command may have read it while the job waited.
    const towns = await database.asJobs(async db =>
      townsDue(db, connector.id, await subscribedTowns(db, clock(), townId), clock()),
    );
    await runSource(services, connector, towns, {
      signal,
      onOutcome({ sourceId, town, year, recordCount, failure }) {
        const where = { source: sourceId, municipality: town.id, year };
        if (failure) {
          log.warn(where, failure.message);
        } else {
          log.debug({ ...where, recordCount }, 'Read');
        }
      },
    });
  });
}

/** Queues whatever is due. Running often is what loads a new town and catches up a renewed one. */
export function ingestionPlanner(boss: PgBoss, connectors: readonly Connector[]): ScheduledChore {
  return {
    name: 'plan-ingestion',
    cron: '*/5 * * * *',
    async run({ database, clock }) {
      const subscribed = await database.asJobs(db => subscribedTowns(db, clock()));
      for (const connector of connectors) {
        const due = await database.asJobs(db => townsDue(db, connector.id, subscribed, clock()));
        const jobs = connector.national
          ? due.slice(0, 1).map(() => ({ data: {}, singletonKey: 'all' }))
          : due.map(({ id, isNew }) => ({
              data: { townId: id },
              singletonKey: id,
              // A new customer would otherwise wait behind the whole country's daily reading.
              priority: isNew ? 1 : 0,
            }));
        if (jobs.length > 0) {
          await boss.insert(queueOf(connector), jobs);
        }
      }
    },
  };
}

export const registryRefresh: ScheduledChore = {
  name: 'refresh-registry',
  cron: '10 3 2 * *',
  run: refreshRegistry,
};

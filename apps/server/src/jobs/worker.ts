import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { BRASILIA_TIME_ZONE } from '@monitor-fiscal/domain';
import { CONNECTORS } from '../ingestion/connectors';
import type { Services } from '../services';
import { accountsChores } from './accounts';
import type { PolledChore } from './chore';
import { ingestionPlanner, registryRefresh, workIngestion } from './ingestion';
import { openQueues } from './queues';
import { sourceAlarm } from './sourceAlarm';
import { trackingChores } from './tracking';

async function poll(chore: PolledChore, services: Services, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    await chore.run(services, signal).catch((error: unknown) => {
      services.log.error({ err: error, job: chore.name }, 'A job failed');
    });
    await sleep(chore.everyMs, undefined, { signal }).catch(() => undefined);
  }
}

/** Starts every background job. Any number of workers may share one PostgreSQL. */
export async function startWorker(services: Services, connectors = CONNECTORS) {
  const stopping = new AbortController();
  setMaxListeners(0, stopping.signal);
  const queues = await openQueues(services, stopping.signal);
  for (const connector of connectors) {
    await workIngestion(queues, services, connector);
  }

  const planner = ingestionPlanner(queues.boss, connectors);
  const polls: Promise<void>[] = [];
  for (const chore of [
    planner,
    registryRefresh,
    sourceAlarm,
    ...accountsChores,
    ...trackingChores,
  ]) {
    if ('cron' in chore) {
      await queues.work(chore.name, 1, (_, signal) => chore.run(services, signal));
      await queues.boss.schedule(chore.name, chore.cron, {}, { tz: BRASILIA_TIME_ZONE });
    } else {
      polls.push(poll(chore, services, stopping.signal));
    }
  }
  await planner.run(services, stopping.signal);

  return {
    async close() {
      stopping.abort();
      await Promise.all([queues.boss.stop({ close: false, timeout: 20_000 }), ...polls]);
    },
  };
}

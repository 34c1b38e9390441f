import { INBOX_RETENTION_DAYS } from '@monitor-fiscal/domain/tracking';
import { subDays } from 'date-fns';
import { deliverPushes } from '../delivery/push/deliver';
import { checkStandingAlerts } from '../ingestion/alerts/periodic';
import type { Services } from '../services';
import type { Chore } from './chore';

const OUTBOX_RETENTION_DAYS = 7;

export function pruneAlerts({ database, clock }: Services): Promise<void> {
  const daysAgo = (days: number) => subDays(clock(), days).toISOString();
  return database.asJobs(async db => {
    await db
      .deleteFrom('alertEvents')
      .where('firedAt', '<', daysAgo(INBOX_RETENTION_DAYS))
      .execute();
    await db
      .deleteFrom('pushOutbox')
      .where('createdAt', '<', daysAgo(OUTBOX_RETENTION_DAYS))
      .execute();
  });
}

export const trackingChores: Chore[] = [
  { name: 'deliver-pushes', everyMs: 3000, run: deliverPushes },
  // In waking hours everywhere in Brazil, since a deadline passes at midnight.
  { name: 'check-alerts', cron: '10 9-18 * * *', run: checkStandingAlerts },
  { name: 'prune-alerts', cron: '40 3 * * *', run: pruneAlerts },
];

import { BRASILIA_TIME_ZONE, dayIn } from '@monitor-fiscal/domain';
import { queueMail } from '../delivery/mail/outbox';
import { describeTrouble, sourcesInTrouble } from '../ingestion/health';
import type { ScheduledChore } from './chore';

/** Tells staff about a source in trouble: in the log each hour, and by mail once a day. */
export const sourceAlarm: ScheduledChore = {
  name: 'source-alarm',
  cron: '20 * * * *',
  run: ({ database, clock, settings, log }) =>
    database.asJobs(async db => {
      const now = clock();
      for (const trouble of await sourcesInTrouble(db, now)) {
        const text = describeTrouble(trouble);
        log.warn(text);
        if (settings.staffEmail) {
          const subject = `Monitor Fiscal: ${trouble.sourceId} is ${trouble.state}`;
          const dedupeKey = `${subject} ${dayIn(BRASILIA_TIME_ZONE, now)}`;
          await queueMail(db, { to: settings.staffEmail, subject, text, dedupeKey }, now);
        }
      }
    }),
};

import { deliverMail } from '../delivery/mail/deliver';
import { enforceRetention } from '../features/accounts/retention';
import { queueSubscriptionReminders } from '../features/subscriptions/reminders';
import type { Chore } from './chore';

export const accountsChores: Chore[] = [
  { name: 'deliver-mail', everyMs: 2000, run: deliverMail },
  {
    name: 'subscription-reminders',
    cron: '5 * * * *',
    run: ({ database, clock }) => database.asJobs(db => queueSubscriptionReminders(db, clock())),
  },
  { name: 'account-retention', cron: '40 2 * * *', run: enforceRetention },
];

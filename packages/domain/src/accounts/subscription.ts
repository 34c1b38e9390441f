import {
  type Day,
  daysBetween,
  daySchema,
  defineEndpoint,
  lastDayOfGrace,
  subscriptionStatusOn,
  type SubscriptionTerms,
} from '../core';
import { organizationSchema } from './session';

const REMINDER_DAYS = 30;
const LAST_REMINDER_DAYS = 7;

/** The subscription's status, with the distinctions that notices and mails make. */
export type SubscriptionPhase =
  'current' | 'endsInAMonth' | 'endsInAWeek' | 'grace' | 'lapsed' | 'suspended';

export function subscriptionPhaseOn(today: Day, terms: SubscriptionTerms): SubscriptionPhase {
  const status = subscriptionStatusOn(today, terms);
  if (status === 'inactive') {
    return terms.suspended ? 'suspended' : 'lapsed';
  }
  if (status === 'grace') {
    return 'grace';
  }
  const daysToEnd = daysBetween(today, terms.subscriptionEnds);
  if (daysToEnd > REMINDER_DAYS) {
    return 'current';
  }
  return daysToEnd > LAST_REMINDER_DAYS ? 'endsInAMonth' : 'endsInAWeek';
}

/** Counts today, so the last day of grace has 1. */
export const graceDaysLeft = (today: Day, subscriptionEnds: Day): number =>
  daysBetween(today, lastDayOfGrace(subscriptionEnds)) + 1;

export const getSubscription = defineEndpoint({
  method: 'GET',
  path: '/org/subscription',
  summary: "The subscription's status and dates",
  access: 'admin',
  reply: organizationSchema
    .pick({ subscriptionStatus: true, subscriptionEnds: true, suspended: true })
    .extend({ graceEnds: daySchema }),
});

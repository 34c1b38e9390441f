import * as z from 'zod';
import { type Day, daysBetween, shiftDay } from './days';

const GRACE_DAYS = 15;

export const subscriptionStatusSchema = z.enum(['active', 'grace', 'inactive']);
export type SubscriptionStatus = z.infer<typeof subscriptionStatusSchema>;

export interface SubscriptionTerms {
  subscriptionEnds: Day;
  suspended: boolean;
}

export const lastDayOfGrace = (subscriptionEnds: Day): Day =>
  shiftDay(subscriptionEnds, GRACE_DAYS);

/** The gate. `today` is the day in the municipality's time zone. */
export function subscriptionStatusOn(today: Day, terms: SubscriptionTerms): SubscriptionStatus {
  if (terms.suspended) {
    return 'inactive';
  }
  if (today <= terms.subscriptionEnds) {
    return 'active';
  }
  return daysBetween(terms.subscriptionEnds, today) <= GRACE_DAYS ? 'grace' : 'inactive';
}

import { millisecondsInDay } from 'date-fns/constants';
import { type Day, dayIn, type Instant, subscriptionStatusOn } from '../core';
import type { Me } from './session';

export const MAX_OFFLINE_DAYS = 30;

/** What a device remembers of the server's last answer. */
export interface KnownStanding extends Pick<Me, 'organization' | 'municipality'> {
  /** The server's clock when it answered. */
  checkedAt: Instant;
  /** The latest moment seen since then, so that turning the clock back gains nothing. */
  latestSeenAt: Instant;
}

/**
 * - `inactive`: the server said so. Only then is cached data erased.
 * - `lapsedOffline`: the cached end date has run out, but a renewal may have happened since.
 * - `tooLongOffline`: a suspension or a removal may have happened since.
 */
export type DataAccess = 'open' | 'inactive' | 'lapsedOffline' | 'tooLongOffline';

export const latestMoment = (known: KnownStanding, deviceNow: Date): Date =>
  new Date(Math.max(deviceNow.getTime(), Date.parse(known.latestSeenAt)));

/** Whether a device may show data at `now`, and the municipality's day by which it decided. */
export function dataAccessAt(known: KnownStanding, now: Date): { access: DataAccess; today: Day } {
  const today = dayIn(known.municipality.timeZone, now);
  if (known.organization.subscriptionStatus === 'inactive') {
    return { access: 'inactive', today };
  }
  if (subscriptionStatusOn(today, known.organization) === 'inactive') {
    return { access: 'lapsedOffline', today };
  }
  const daysOffline = (now.getTime() - Date.parse(known.checkedAt)) / millisecondsInDay;
  return { access: daysOffline >= MAX_OFFLINE_DAYS ? 'tooLongOffline' : 'open', today };
}

import { dayIn, subscriptionStatusOn, type SubscriptionTerms } from '@monitor-fiscal/domain';
import { queueMail } from '../../delivery/mail/outbox';
import { audit, type OrganizationChange } from '../members/audit';
import { activeAdminsOf } from '../members/roster';
import { reminderLetter } from './reminders';

/** A new end date does not lift a suspension, nor does resuming move the date. */
export async function changeTerms(change: OrganizationChange, wanted: Partial<SubscriptionTerms>) {
  const { db, organization: before, now } = change;
  const { subscriptionEnds = before.subscriptionEnds, suspended = before.suspended } = wanted;
  const after = { ...before, subscriptionEnds, suspended };
  await db
    .updateTable('organizations')
    .set({ subscriptionEnds, suspended })
    .where('id', '=', before.id)
    .execute();

  if (subscriptionEnds !== before.subscriptionEnds) {
    const detail = `${before.subscriptionEnds} to ${subscriptionEnds}`;
    await audit(change, 'end_date_changed', { detail });
  }
  if (suspended !== before.suspended) {
    await audit(change, suspended ? 'suspended' : 'resumed');
  }
  const today = dayIn(before.timeZone, now);
  if (suspended && subscriptionStatusOn(today, before) !== 'inactive') {
    for (const { email } of await activeAdminsOf(db, before.id)) {
      await queueMail(db, { to: email, ...reminderLetter('suspended', after) }, now);
    }
  }
  return { ...after, subscriptionStatus: subscriptionStatusOn(today, after) };
}

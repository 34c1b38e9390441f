import { type AlertEvent, alertTitle } from '@monitor-fiscal/domain/tracking';
import type { MemberContext } from '../route';

export const EVENT_COLUMNS = [
  'id',
  'ruleId',
  'memberId',
  'firedAt',
  'entityType',
  'entityId',
  'name',
  'fact',
  'read',
] as const;

export const withTitle = (row: Omit<AlertEvent, 'title'>): AlertEvent => ({
  ...row,
  title: alertTitle(row.name, row.fact),
});

export async function countUnreadAlerts({ db }: MemberContext): Promise<number> {
  const { count } = await db
    .selectFrom('alertEvents')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where(({ not, ref }) => not(ref('read')))
    .executeTakeFirstOrThrow();
  return count;
}

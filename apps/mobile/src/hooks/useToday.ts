import { BRASILIA_TIME_ZONE, type Day, dayIn } from '@monitor-fiscal/domain';
import { useSession } from '../stores/session';

export const useTimeZone = (): string =>
  useSession(state => state.me?.municipality.timeZone ?? BRASILIA_TIME_ZONE);

/** Changes at the municipality's midnight, also while a screen stays open. */
export const useToday = (): Day =>
  useSession(state => state.today) ?? dayIn(BRASILIA_TIME_ZONE, new Date());

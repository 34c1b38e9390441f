import type { Me } from '@monitor-fiscal/domain/accounts';
import { useSession } from '../stores/session';

/** For screens that only a signed-in member reaches. */
export function useMe(): Me {
  const me = useSession(state => state.me);
  if (!me) {
    throw new Error('No member is signed in');
  }
  return me;
}

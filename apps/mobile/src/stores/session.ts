import type { Day } from '@monitor-fiscal/domain';
import type { DataAccess } from '@monitor-fiscal/domain/accounts';
import { create } from 'zustand';
import type { SavedMe } from '../session/saved';

export type Farewell = 'session_expired' | 'member_removed' | 'account_deleted';

interface Session {
  restored: boolean;
  /** Null when signed out, and until the first biometric unlock. */
  token: string | null;
  me: SavedMe | null;
  access: DataAccess;
  /** The municipality's day, by the server's clock where it is known. */
  today: Day | null;
  /** On this device, the token is kept behind biometrics. */
  lockEnabled: boolean;
  locked: boolean;
  offeringLock: boolean;
  /** Why the last session ended, for the sign-in screen. */
  farewell: Farewell | null;
  lastEmail: string;
}

/** State only. What changes it is in `session/`. */
export const useSession = create<Session>(() => ({
  restored: false,
  token: null,
  me: null,
  access: 'inactive',
  today: null,
  lockEnabled: false,
  locked: false,
  offeringLock: false,
  farewell: null,
  lastEmail: '',
}));

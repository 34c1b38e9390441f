import { instantSchema } from '@monitor-fiscal/domain';
import { getMe } from '@monitor-fiscal/domain/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type * as z from 'zod';

const ME_KEY = 'session:me';
const LOCK_KEY = 'session:lock';

const savedMeSchema = getMe.reply.extend({ latestSeenAt: instantSchema });
export type SavedMe = z.infer<typeof savedMeSchema>;

/** Null if missing or damaged, in which case the server is asked again. */
export async function readSavedMe(): Promise<SavedMe | null> {
  try {
    return savedMeSchema.parse(JSON.parse((await AsyncStorage.getItem(ME_KEY)) ?? ''));
  } catch {
    return null;
  }
}

/** On a full disk the older copy is dropped, since it might grant access that has ended. */
export const saveMe = (me: SavedMe): Promise<void> =>
  AsyncStorage.setItem(ME_KEY, JSON.stringify(me)).catch(() => AsyncStorage.removeItem(ME_KEY));

export const eraseSavedMe = (): Promise<void> => AsyncStorage.removeItem(ME_KEY);

/** What that member chose about the lock on this device. Null if they were never asked. */
export async function readLockChoice(memberId: string): Promise<boolean | null> {
  const choice = await AsyncStorage.getItem(`${LOCK_KEY}:${memberId}`);
  return choice === null ? null : choice === 'on';
}

export const saveLockChoice = (memberId: string, enabled: boolean): Promise<void> =>
  AsyncStorage.setItem(`${LOCK_KEY}:${memberId}`, enabled ? 'on' : 'off');

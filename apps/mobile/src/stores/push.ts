import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { pushService } from '../device/push';
import { deletePushToken, savePushToken } from '../repositories/tracking';

const KEY = 'push';

/** `wanted` is this device's switch in Settings; `denied` is the system's answer. */
export const usePush = create(() => ({ wanted: true, denied: false }));

async function tellServer() {
  const wanted = (await AsyncStorage.getItem(KEY)) !== 'off';
  const permitted = wanted && (await pushService.requestPermission());
  usePush.setState({ wanted, denied: wanted && !permitted });
  const token = permitted ? await pushService.register() : null;
  if (token) {
    await savePushToken({ token, platform: Platform.OS === 'ios' ? 'ios' : 'android' });
  } else {
    await pushService.unregister();
    await deletePushToken();
  }
}

let syncing: Promise<void> = Promise.resolve();

/** Calls take turns. A failure is mended by the next one, on reconnection or return to the app. */
export const syncPush = (): Promise<void> =>
  (syncing = syncing.then(tellServer).catch(() => undefined));

export async function choosePush(wanted: boolean): Promise<void> {
  await AsyncStorage.setItem(KEY, wanted ? 'on' : 'off');
  usePush.setState({ wanted });
  await syncPush();
}

/** For signing out. The server forgets the token along with the session. */
export const unregisterPush = (): Promise<void> => pushService.unregister().catch(() => undefined);

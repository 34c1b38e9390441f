import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native';
import { eraseCache } from '../src/api/cache';
import { http } from '../src/api/transport';
import { i18n } from '../src/locales';
import { useConfirmation } from '../src/stores/confirmation';
import { hideToast } from '../src/stores/toast';
import { standIn } from './standIn';

require('react-native-reanimated').setUpTests();
configure({ asyncUtilTimeout: 15_000 });
http.defaults.adapter = standIn.adapter;

beforeEach(async () => {
  standIn.reset();
  onlineManager.setOnline(true);
  await i18n.changeLanguage('pt');
});

afterEach(async () => {
  await cleanup();
  hideToast();
  useConfirmation.setState({ asked: null });
  await eraseCache();
  await AsyncStorage.clear();
  require('react-native-keychain').vault.clear();
  expect(standIn.faults).toEqual([]);
});

// gifted-charts never cancels its animation timer, which would fire inside the next test file.
const timers = [];
const startTimer = globalThis.setTimeout;
globalThis.setTimeout = Object.assign((...parameters) => {
  const timer = startTimer(...parameters);
  timers.push(timer);
  return timer;
}, startTimer);
afterAll(() => timers.forEach(clearTimeout));

import { type Language, LANGUAGES } from '@monitor-fiscal/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { i18n } from '../locales';

const KEY = 'language';

/** Overrides the device's language from now on. */
export async function chooseLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(KEY, language);
}

export async function restoreLanguage(): Promise<void> {
  const stored = await AsyncStorage.getItem(KEY).catch(() => null);
  const language = LANGUAGES.find(known => known === stored);
  if (language) {
    await i18n.changeLanguage(language);
  }
}

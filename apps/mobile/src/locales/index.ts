import type { Language } from '@monitor-fiscal/domain';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { deviceLocale } from '../device/language';
import { accounts } from './accounts';
import { alerts } from './alerts';
import { amendments } from './amendments';
import { common } from './common';
import { fiscal } from './fiscal';
import { home } from './home';
import { indicators } from './indicators';
import { settings } from './settings';
import { sources } from './sources';
import { support } from './support';
import { transfers } from './transfers';
import { watchlist } from './watchlist';
import { withEverydayPlurals } from './wording';
import { works } from './works';

export const WORDING = {
  accounts,
  alerts,
  amendments,
  common,
  fiscal,
  home,
  indicators,
  settings,
  sources,
  support,
  transfers,
  watchlist,
  works,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Feature in keyof typeof WORDING]: (typeof WORDING)[Feature]['pt'] };
  }
}

const resourcesIn = (language: Language) =>
  Object.fromEntries(
    Object.entries(WORDING).map(([feature, words]) => [
      feature,
      withEverydayPlurals(words[language]),
    ]),
  );

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: deviceLocale().startsWith('en') ? 'en' : 'pt',
  fallbackLng: false,
  defaultNS: 'common',
  resources: { pt: resourcesIn('pt'), en: resourcesIn('en') },
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

export const currentLanguage = (): Language => (i18n.language === 'en' ? 'en' : 'pt');

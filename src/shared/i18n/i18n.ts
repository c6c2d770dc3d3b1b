// Hermes has no Intl.PluralRules, which i18next needs for Russian plurals.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en, ru } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const deviceLocale = getLocales()[0].languageCode === 'ru' ? 'ru' : 'en';

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: deviceLocale,
  resources: { en: { translation: en }, ru: { translation: ru } },
  initAsync: false,
  // React Native renders text, not markup.
  interpolation: { escapeValue: false },
});

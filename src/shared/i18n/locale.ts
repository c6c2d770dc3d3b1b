import type { Locale } from '@domain/employees';

import { usePreferencesStore } from '../preferences';
import { deviceLocale, i18n } from './i18n';

export const LANGUAGE_NAMES: Record<Locale, string> = { ru: 'Русский', en: 'English' };

usePreferencesStore.subscribe(({ locale }, previous) => {
  if (locale !== previous.locale) void i18n.changeLanguage(locale ?? deviceLocale);
});

export function useLocale(): Locale {
  return usePreferencesStore((state) => state.locale ?? deviceLocale);
}

export function setLocale(locale: Locale): void {
  usePreferencesStore.setState({ locale, isLocaleUnsaved: true });
}

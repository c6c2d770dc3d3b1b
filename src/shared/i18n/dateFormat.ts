import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { enUS } from 'date-fns/locale/en-US';
import { ru } from 'date-fns/locale/ru';
import { getCalendars } from 'expo-localization';

import type { Locale } from '@domain/employees';

import { i18n } from './i18n';
import { useLocale } from './locale';

type DateInput = number | Date;

const LEAP_YEAR = 2000;

function createDateFormat(locale: Locale) {
  const t = i18n.getFixedT(locale);

  /** Formats by a date-fns pattern, with a capital first letter. */
  function formatPattern(date: DateInput, pattern: string): string {
    const text = format(date, pattern, { locale: locale === 'ru' ? ru : enUS });
    return text.charAt(0).toUpperCase() + text.slice(1);
  }

  function formatWithOptionalYear(date: DateInput, pattern: string): string {
    return formatPattern(date, isThisYear(date) ? pattern : `${pattern} yyyy`);
  }

  /** "Today", "Yesterday" or "11 January". */
  function formatDay(date: DateInput): string {
    if (isToday(date)) return t('common.today');
    return isYesterday(date) ? t('common.yesterday') : formatWithOptionalYear(date, 'd MMMM');
  }

  /** "09:30". */
  function formatTime(date: DateInput): string {
    return formatPattern(date, 'HH:mm');
  }

  return {
    formatPattern,
    formatDay,
    formatTime,
    /** "Today, 09:30". */
    formatDateTime: (date: DateInput) => `${formatDay(date)}, ${formatTime(date)}`,
    /** "11 Jan". */
    formatShortDate: (date: DateInput) => formatWithOptionalYear(date, 'd MMM'),
    /** "Thursday, 21 January". */
    formatFullDate: (date: DateInput) => formatWithOptionalYear(date, 'EEEE, d MMMM'),
    /** "15 March", from `MM-DD`. */
    formatMonthDay: (monthDay: string) =>
      formatPattern(new Date(`${LEAP_YEAR}-${monthDay}T12:00:00`), 'd MMMM'),
  };
}

const DATE_FORMATS = { en: createDateFormat('en'), ru: createDateFormat('ru') };

/** Returns the date formatters for the current language and the device's time zone. */
export function useDateFormat() {
  return DATE_FORMATS[useLocale()];
}

export function getDeviceTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

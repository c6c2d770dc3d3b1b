export { getDeviceTimeZone, useDateFormat } from './dateFormat';
export { i18n } from './i18n';
export { LANGUAGE_NAMES, setLocale, useLocale } from './locale';

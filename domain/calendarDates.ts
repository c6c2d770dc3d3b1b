import { millisecondsInDay } from 'date-fns/constants';

/**
 * Returns the `YYYY-MM-DD` of `instant` in `timeZone`. It avoids `@date-fns/tz`, which needs the
 * `longOffset` time zone name that Hermes's Intl does not supply on every platform.
 */
export function getCalendarDate(instant: number, timeZone: string): string {
  const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  const [month, day, year] = new Intl.DateTimeFormat('en-US', options).format(instant).split('/');
  return `${year}-${month}-${day}`;
}

export function addCalendarDays(isoDate: string, dayCount: number): string {
  return new Date(Date.parse(isoDate) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Returns noon of `isoDate` in the device's time zone, which formats as that same date. */
export function getLocalNoon(isoDate: string): Date {
  return new Date(`${isoDate}T12:00:00`);
}

import { getMonthDay } from './birthDates';
import { addCalendarDays } from './calendarDates';

/** Someone born on 29 February has their birthday on the last day of February. */
export function isBirthday(birthMonthDay: string, isoDate: string): boolean {
  return birthMonthDay === '02-29'
    ? getMonthDay(addCalendarDays(isoDate, 1)) === '03-01'
    : getMonthDay(isoDate) === birthMonthDay;
}

/** A greeting is accepted on the birthday and on the day after. */
export function getGreetableDates(today: string): string[] {
  return [today, addCalendarDays(today, -1)];
}

/** Returns the `YYYY-MM-DD` of the birthday that can be greeted on `today`, if there is one. */
export function findGreetableBirthday(birthMonthDay: string, today: string): string | undefined {
  return getGreetableDates(today).find((isoDate) => isBirthday(birthMonthDay, isoDate));
}

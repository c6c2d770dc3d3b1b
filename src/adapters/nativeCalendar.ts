import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

import type { CalendarAdapter } from './types';

/** With write-only access, iOS exposes only its default calendar. It throws when there is none. */
function findIosCalendar(): Calendar.ExpoCalendar | undefined {
  try {
    return Calendar.getDefaultCalendarSync();
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_DEFAULT_CALENDAR_NOT_FOUND') return undefined;
    throw error;
  }
}

async function findAndroidCalendar(): Promise<Calendar.ExpoCalendar | undefined> {
  const calendars = (await Calendar.getCalendars()).filter(
    (calendar) => calendar.allowsModifications,
  );
  const visibleCalendars = calendars.filter((calendar) => calendar.isVisible);
  return (
    visibleCalendars.find((calendar) => calendar.isPrimary) ?? visibleCalendars[0] ?? calendars[0]
  );
}

export const nativeCalendar: CalendarAdapter = {
  async addEntry(entry) {
    const isWriteOnly = true;
    const permission = await Calendar.requestCalendarPermissions(isWriteOnly);
    if (!permission.granted) return 'permissionDenied';

    const calendar = Platform.OS === 'ios' ? findIosCalendar() : await findAndroidCalendar();
    if (!calendar) return 'noWritableCalendar';
    await calendar.createEvent(entry);
    return 'added';
  },
};

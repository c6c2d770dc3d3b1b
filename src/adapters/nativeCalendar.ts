import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

import type { CalendarAdapter } from './types';

async function findWritableCalendar(): Promise<Calendar.ExpoCalendar | undefined> {
  if (Platform.OS === 'ios') return Calendar.getDefaultCalendarSync();
  const calendars = (await Calendar.getCalendars()).filter(
    (calendar) => calendar.allowsModifications,
  );
  return calendars.find((calendar) => calendar.isPrimary) ?? calendars[0];
}

export const nativeCalendar: CalendarAdapter = {
  async addEntry(entry) {
    const isWriteOnly = true;
    const permission = await Calendar.requestCalendarPermissions(isWriteOnly);
    if (!permission.granted) return 'permissionDenied';

    const calendar = await findWritableCalendar();
    if (!calendar) return 'noWritableCalendar';
    await calendar.createEvent(entry);
    return 'added';
  },
};

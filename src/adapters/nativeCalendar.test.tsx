import { Platform } from 'react-native';

import type { CalendarAdapter } from './types';

// jest-expo imitates Expo Go, in which expo-calendar ignores its native module.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const ENTRY = {
  title: 'All-hands meeting',
  location: 'Conference hall',
  notes: 'The results of the year.',
  startDate: new Date('2027-01-21T10:00:00+03:00'),
  endDate: new Date('2027-01-21T11:30:00+03:00'),
  timeZone: 'Asia/Yekaterinburg',
};

const createNativeEvent = jest.fn();
let calendars: NativeCalendar[];

class NativeCalendar {
  id = '';
  allowsModifications = true;
  isVisible = true;
  isPrimary = false;

  async createEvent(record: object) {
    createNativeEvent(this.id, record);
    return {};
  }
}

function createCalendar(fields: Partial<NativeCalendar>) {
  return Object.assign(new NativeCalendar(), fields);
}

function getDefaultCalendarSync() {
  const calendar = calendars.find(({ id }) => id === 'default');
  if (calendar) return calendar;
  throw Object.assign(new Error('Could not find the default calendar'), {
    code: 'ERR_DEFAULT_CALENDAR_NOT_FOUND',
  });
}

/** Follows CalendarNextModule.swift and CalendarNextModule.kt; expo-calendar's JavaScript is real. */
const nativeModule = {
  ExpoCalendar: NativeCalendar,
  ExpoCalendarAttendee: class {},
  ExpoCalendarEvent: class {},
  ExpoCalendarReminder: class {},
  requestCalendarPermissions: jest.fn(),
  // On iOS, getCalendars() without a type also needs access to reminders.
  ...(Platform.OS === 'ios' ? { getDefaultCalendarSync } : { getCalendars: async () => calendars }),
};

// expo-calendar reads its native module on import, so the adapter is loaded afterwards.
Object.assign(globalThis.expo.modules, { CalendarNext: nativeModule });
const { nativeCalendar } = jest.requireActual<{ nativeCalendar: CalendarAdapter }>(
  './nativeCalendar',
);

beforeEach(() => {
  createNativeEvent.mockClear();
  nativeModule.requestCalendarPermissions.mockReset().mockResolvedValue({ granted: true });
  calendars = [
    createCalendar({ id: 'holidays', isPrimary: true, allowsModifications: false }),
    createCalendar({ id: 'hidden', isPrimary: true, isVisible: false }),
    createCalendar({ id: 'family' }),
    createCalendar({ id: 'default', isPrimary: true }),
  ];
});

describe('nativeCalendar', () => {
  it('asks for write-only access', async () => {
    await nativeCalendar.addEntry(ENTRY);

    expect(nativeModule.requestCalendarPermissions).toHaveBeenCalledWith(true);
  });

  it('creates the event in the default calendar, with UTC times and a time zone', async () => {
    const expectedRecord = {
      ...ENTRY,
      startDate: '2027-01-21T07:00:00.000Z',
      endDate: '2027-01-21T08:30:00.000Z',
    };

    expect(await nativeCalendar.addEntry(ENTRY)).toBe('added');
    expect(createNativeEvent.mock.calls).toEqual([['default', expectedRecord]]);
  });

  it('creates nothing when the permission is denied', async () => {
    nativeModule.requestCalendarPermissions.mockResolvedValue({ granted: false });

    expect(await nativeCalendar.addEntry(ENTRY)).toBe('permissionDenied');
    expect(createNativeEvent).not.toHaveBeenCalled();
  });

  it('reports a device without a writable calendar', async () => {
    calendars = [createCalendar({ id: 'holidays', allowsModifications: false })];

    expect(await nativeCalendar.addEntry(ENTRY)).toBe('noWritableCalendar');
  });
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getReactNativePersistence } from 'firebase/auth';
import { AppState, type AppStateStatus, Dimensions, Platform } from 'react-native';

import { NativeDateTimePicker } from '@/adapters/NativeDateTimePicker';
import type { Adapters, CalendarAdapter, CalendarEntry, PermissionStatus } from '@/adapters/types';
import { authStorage, encryptedStorage } from '@/shared/storage/encryptedStorage';
import type { PushPayload } from '@domain/notifications';

import { pushGateway } from '../backend';
import { fakeFiles, openedFiles } from './fakeFiles';

function createDeviceState() {
  return {
    calendarResult: 'added' as Awaited<ReturnType<CalendarAdapter['addEntry']>>,
    calendarEntries: [] as CalendarEntry[],
    notificationPermission: 'granted' as PermissionStatus,
    shownNotifications: [] as PushPayload[],
    /** The tapped notification that starts the app. */
    launchNotification: undefined as PushPayload | undefined,
    reportedErrors: [] as Error[],
  };
}

/** What the fake adapters answer and record. Reset before each test. */
export const device = createDeviceState();

const secrets = new Map<string, string>();
const tapListeners = new Set<(payload: PushPayload) => void>();

export const testAdapters: Adapters = {
  authPersistence: getReactNativePersistence(authStorage),
  calendar: {
    async addEntry(entry) {
      if (device.calendarResult === 'added') device.calendarEntries.push(entry);
      return device.calendarResult;
    },
  },
  crashReporter: { reportError: (error) => device.reportedErrors.push(error) },
  files: fakeFiles,
  keyStore: {
    getItem: async (name) => secrets.get(name) ?? null,
    setItem: async (name, value) => void secrets.set(name, value),
  },
  notifications: {
    getPermission: async () => device.notificationPermission,
    requestPermission: async () => (device.notificationPermission = 'granted'),
    showNotification: async (payload) => void device.shownNotifications.push(payload),
    dismissAllNotifications: async () => void device.shownNotifications.splice(0),
    subscribeToTaps(onTap) {
      if (device.launchNotification) onTap(device.launchNotification);
      tapListeners.add(onTap);
      return () => tapListeners.delete(onTap);
    },
  },
  pushGateway,
  DateTimePicker: NativeDateTimePicker,
};

export function resetDevice() {
  Object.assign(device, createDeviceState());
  openedFiles.length = 0;
  pushGateway.isRegistered = false;
  setWindowSize(390, 844);
}

export function tapNotification(payload: PushPayload) {
  act(() => tapListeners.forEach((listener) => listener(payload)));
}

/** Chooses `date` in the open system picker: a dialog on Android, a spinner in a sheet on iOS. */
export function pickDateTime(date: Date) {
  if (Platform.OS === 'android') {
    const dialog = jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
    act(() => dialog?.onValueChange?.({} as never, date));
    return;
  }
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

export function setWindowSize(width: number, height: number) {
  const size = { width, height, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: size, screen: size }));
}

/** Changes what the device reports, now and after a restart. The backend stays reachable. */
export function setOnline(isConnected: boolean) {
  const state = { isConnected } as NetInfoState;
  const addListener = jest.mocked(NetInfo.addEventListener);
  act(() => addListener.mock.lastCall?.[0](state));
  addListener.mockImplementation((listener) => {
    listener(state);
    return () => undefined;
  });
}

export function setAppState(appState: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([type, listener]) => type === 'change' && listener(appState)));
}

/** Returns every `[key, value]` in the device's storage, after the pending writes. */
export async function readDeviceStorage() {
  await encryptedStorage.getItem('');
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())) as [string, string][];
}

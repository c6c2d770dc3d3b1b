import Bugsnag from '@bugsnag/expo';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { createBugsnagCrashReporter } from './bugsnagCrashReporter';
import { nativeKeyStore } from './nativeKeyStore';
import { nativeNotifications } from './nativeNotifications';

jest.mock('@bugsnag/expo', () => ({ start: jest.fn(), notify: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const PAYLOAD = {
  type: 'requestReady',
  targetId: 'request-1',
  title: 'Your request is ready',
} as const;
const TAP_RESPONSE = { notification: { request: { content: { data: PAYLOAD } } } } as never;

beforeEach(() => jest.clearAllMocks());

describe('nativeNotifications', () => {
  it('shows a push at once, on a channel on Android', async () => {
    await nativeNotifications.showNotification(PAYLOAD);

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.OS === 'android' ? 1 : 0,
    );
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'request-1',
      content: { title: 'Your request is ready', data: PAYLOAD },
      trigger: Platform.OS === 'android' ? { channelId: 'default' } : null,
    });
  });

  it('reports the tap that launched the app, and clears it', () => {
    jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(TAP_RESPONSE);
    const onTap = jest.fn();

    nativeNotifications.subscribeToTaps(onTap);

    expect(onTap).toHaveBeenCalledWith(PAYLOAD);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('reports a tap while the app runs', () => {
    const onTap = jest.fn();
    nativeNotifications.subscribeToTaps(onTap);

    jest
      .mocked(Notifications.addNotificationResponseReceivedListener)
      .mock.lastCall?.[0](TAP_RESPONSE);

    expect(onTap.mock.calls).toEqual([[PAYLOAD]]);
  });

  it.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ])('reads the permission %j as %s', async (response, expectedStatus) => {
    jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(response as never);

    expect(await nativeNotifications.getPermission()).toBe(expectedStatus);
  });
});

describe('nativeKeyStore', () => {
  it('stores the key for this device only', async () => {
    await nativeKeyStore.setItem('name', 'value');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('name', 'value', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });
});

describe('createBugsnagCrashReporter', () => {
  it('starts Bugsnag without console and network breadcrumbs', () => {
    createBugsnagCrashReporter('api-key');

    expect(Bugsnag.start).toHaveBeenCalledWith({
      apiKey: 'api-key',
      enabledBreadcrumbTypes: ['state', 'error'],
    });
  });

  it('sends an error with no metadata', () => {
    const error = new Error('Failure');

    createBugsnagCrashReporter('api-key').reportError(error);

    expect(Bugsnag.notify).toHaveBeenCalledWith(error);
  });
});

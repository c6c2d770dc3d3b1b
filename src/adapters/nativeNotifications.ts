import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/shared/i18n';
import { pushPayloadSchema } from '@domain/notifications';

import type { NotificationAdapter, PermissionStatus } from './types';

const ANDROID_CHANNEL_ID = 'default';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows neither the permission prompt nor a notification without a channel. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('common.notifications'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function getPermissionStatus(
  response: Notifications.NotificationPermissionsStatus,
): PermissionStatus {
  if (response.status === Notifications.PermissionStatus.GRANTED) return 'granted';
  // On Android `granted` stays true when the user has switched the app's notifications off.
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}

export const nativeNotifications: NotificationAdapter = {
  getPermission: async () => getPermissionStatus(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createAndroidChannel();
    return getPermissionStatus(await Notifications.requestPermissionsAsync());
  },

  async showNotification(payload) {
    await createAndroidChannel();
    await Notifications.scheduleNotificationAsync({
      // A newer notification for the same chat or request replaces the previous one.
      identifier: payload.targetId,
      content: { title: payload.title, data: payload },
      trigger: Platform.OS === 'android' ? { channelId: ANDROID_CHANNEL_ID } : null,
    });
  },

  dismissAllNotifications: () => Notifications.dismissAllNotificationsAsync(),

  subscribeToTaps(onTap) {
    function handleResponse(response: Notifications.NotificationResponse | null) {
      const payload = pushPayloadSchema.safeParse(response?.notification.request.content.data);
      if (!payload.success) return;
      Notifications.clearLastNotificationResponse();
      onTap(payload.data);
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

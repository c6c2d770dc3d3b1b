import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';
import { NotificationsScreen } from './screens/NotificationsScreen';

export { NotificationBell } from './components/NotificationBell';
export { NotificationPermissionBanner } from './components/NotificationPermissionBanner';
export { usePushNotifications } from './hooks/usePushNotifications';

export const notificationScreens = {
  Notifications: NotificationsScreen,
  NotificationSettings: NotificationSettingsScreen,
};

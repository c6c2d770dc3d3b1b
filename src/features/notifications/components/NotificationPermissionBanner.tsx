import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useAction } from '@/shared/data';
import { Banner, type BannerProps } from '@/shared/ui';

import {
  requestNotificationPermission,
  useNotificationPermission,
} from '../hooks/useNotificationPermission';

/** Explains why to allow notifications before the system asks, and how to after a refusal. */
export function NotificationPermissionBanner({ style }: Pick<BannerProps, 'style'>) {
  const { t } = useTranslation();
  const status = useNotificationPermission();
  const action = useAction(() =>
    status === 'denied' ? Linking.openSettings() : requestNotificationPermission(),
  );
  if (status === undefined || status === 'granted') return null;

  return (
    <Banner
      icon={status === 'denied' ? 'notifications-off' : 'notifications'}
      tint={status === 'denied' ? 'amber' : 'blue'}
      title={t(`notifications.permission.${status}.title`)}
      description={t(`notifications.permission.${status}.description`)}
      action={{ label: t(`notifications.permission.${status}.action`), onPress: action.run }}
      style={style}
    />
  );
}

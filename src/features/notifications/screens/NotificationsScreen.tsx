import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAction, useCachedList, usePagedSubscription, useSubscription } from '@/shared/data';
import { spacing } from '@/shared/theme';
import { EmptyState, Header, IconButton, ResourceList, Screen } from '@/shared/ui';

import { markAllNotificationsRead, subscribeToHasUnread, subscribeToInbox } from '../api/inboxApi';
import { NotificationPermissionBanner } from '../components/NotificationPermissionBanner';
import { NotificationRow } from '../components/NotificationRow';
import { inboxCache } from '../store/inboxCache';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const inbox = useCachedList(inboxCache, usePagedSubscription(subscribeToInbox));
  const { data: hasUnread } = useSubscription(subscribeToHasUnread);
  const markAllRead = useAction(markAllNotificationsRead);

  return (
    <Screen>
      <Header
        title={t('common.notifications')}
        actions={
          hasUnread && (
            <IconButton
              icon="checkmark-done"
              label={t('notifications.markAllRead')}
              onPress={markAllRead.run}
            />
          )
        }
      />
      <ResourceList
        resource={inbox}
        layout="rows"
        header={<NotificationPermissionBanner style={styles.banner} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.empty.title')}
            description={t('notifications.empty.description')}
          />
        }
        renderItem={(notification) => <NotificationRow notification={notification} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.lg } });

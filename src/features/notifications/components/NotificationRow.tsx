import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useAction } from '@/shared/data';
import { reportError } from '@/shared/errors';
import { useDateFormat, useLocale } from '@/shared/i18n';
import { createStyles, radius, spacing, type TintName } from '@/shared/theme';
import { Icon, IconBox, type IconName, ListRow, Text, TextSpan } from '@/shared/ui';
import {
  getNotificationTitle,
  type InboxNotification,
  type NotificationType,
} from '@domain/notifications';

import { markNotificationsRead } from '../api/inboxApi';
import { useOpenNotification } from '../hooks/useOpenNotification';

const ICONS: Record<NotificationType, { name: IconName; tint: TintName }> = {
  chatMessage: { name: 'chatbubble', tint: 'blue' },
  chatMention: { name: 'at', tint: 'blue' },
  requestInProgress: { name: 'time', tint: 'amber' },
  requestReady: { name: 'checkmark-circle', tint: 'green' },
  requestRejected: { name: 'close-circle', tint: 'red' },
  requestCancelled: { name: 'remove-circle', tint: 'gray' },
  questionAnswered: { name: 'chatbox-ellipses', tint: 'violet' },
  greeting: { name: 'gift', tint: 'pink' },
  accountApproved: { name: 'shield-checkmark', tint: 'cyan' },
};

export function NotificationRow({ notification }: { notification: InboxNotification }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = getNotificationTitle(notification, useLocale());
  const time = useDateFormat().formatDateTime(notification.createdAt);
  const openNotification = useOpenNotification();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const markRead = useAction(() => markNotificationsRead([notification.id]));
  const isUnread = notification.readAt === null;

  function handlePress() {
    if (isUnread) markNotificationsRead([notification.id]).catch(reportError);
    openNotification(notification);
  }

  function handleSwipe() {
    swipeableRef.current?.close();
    markRead.run();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      testID={`notification-${notification.id}`}
      enabled={isUnread}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <View aria-hidden style={styles.swipeAction}>
          <Icon name="checkmark-done" color="blue" />
          <Text variant="label" color="blue">
            {t('notifications.read')}
          </Text>
        </View>
      )}
      onSwipeableOpen={handleSwipe}
    >
      <ListRow
        aria-label={[isUnread && t('notifications.unread'), title, time].filter(Boolean).join(', ')}
        accessibilityActions={
          isUnread ? [{ name: 'markRead', label: t('notifications.markRead') }] : []
        }
        leading={<IconBox {...ICONS[notification.type]} />}
        title={<TextSpan weight={isUnread ? 'semibold' : 'regular'}>{title}</TextSpan>}
        subtitle={time}
        trailing={<View style={[styles.mark, isUnread && styles.unreadMark]} />}
        onAccessibilityAction={markRead.run}
        onPress={handlePress}
      />
    </Swipeable>
  );
}

const useStyles = createStyles(({ colors, tints }) => ({
  row: { backgroundColor: colors.surface },
  swipeAction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: tints.blue.fill,
  },
  mark: { width: 10, height: 10, borderRadius: radius.full },
  unreadMark: { backgroundColor: colors.accent },
}));

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSubscription } from '@/shared/data';
import { useAppNavigation } from '@/shared/routes';
import { createStyles, radius } from '@/shared/theme';
import { IconButton } from '@/shared/ui';

import { subscribeToHasUnread } from '../api/inboxApi';

/** Opens the inbox from the header gradient. */
export function NotificationBell() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { data: hasUnread } = useSubscription(subscribeToHasUnread);

  return (
    <View>
      <IconButton
        icon="notifications"
        label={t(hasUnread ? 'notifications.bellWithUnread' : 'common.notifications')}
        variant="onBrand"
        onPress={() => navigation.navigate('Notifications')}
      />
      {hasUnread && <View style={styles.unreadMark} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  unreadMark: {
    position: 'absolute',
    right: 0,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderRadius: radius.full,
    borderColor: colors.gradientEnd,
    backgroundColor: colors.onPrimaryMark,
    pointerEvents: 'none',
  },
}));

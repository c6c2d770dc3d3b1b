import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDateFormat } from '@/shared/i18n';
import { createStyles, radius, spacing } from '@/shared/theme';
import { Text } from '@/shared/ui';
import type { Message } from '@domain/messages';

import { useMessageSummary } from '../../hooks/useMessageSummary';

export function DateSeparator({ instant }: { instant: number }) {
  const styles = useStyles();
  const { formatDay } = useDateFormat();
  return (
    <View style={styles.date}>
      <Text role="heading" variant="chip" color="muted">
        {formatDay(instant)}
      </Text>
    </View>
  );
}

export function UnreadSeparator() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.unread}>
      <View style={styles.line} />
      <Text role="heading" variant="meta" color="muted">
        {t('chats.conversation.unreadSeparator')}
      </Text>
      <View style={styles.line} />
    </View>
  );
}

export function GroupEventText({ message }: { message: Message }) {
  const styles = useStyles();
  return (
    <Text variant="meta" color="muted" align="center" style={styles.event}>
      {useMessageSummary(message)}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  date: {
    alignSelf: 'center',
    marginTop: spacing.md,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
  unread: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxs,
  },
  line: { flex: 1, height: 1, opacity: 0.3, backgroundColor: colors.muted },
  event: { paddingHorizontal: spacing.xxxl, paddingTop: spacing.sm, paddingBottom: spacing.xxs },
}));

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useContact } from '@/features/contacts';
import { useDateFormat } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import { Text, Touchable } from '@/shared/ui';
import type { Message } from '@domain/messages';

import { StatusIcon } from './icons';
import type { MessageStatus } from '../../history/messageRows';

interface MessageMetaProps {
  message: Message;
  status: MessageStatus | undefined;
  onPress: () => void;
}

/** The time and the status. It opens the menu, which gives a screen reader what the long press and the swipe do. */
export const MessageMeta = memo(function MessageMeta({
  message,
  status,
  onPress,
}: MessageMetaProps) {
  const { t } = useTranslation();
  const sender = useContact(message.senderId);
  const time = useDateFormat().formatTime(message.createdAt);
  const text = message.editedAt === null ? time : `${t('chats.message.edited')} ${time}`;
  const origin = status ? t(`chats.message.status.${status}`) : sender?.fullName;

  return (
    <Touchable
      aria-label={[origin, text, t('chats.message.actions')].filter(Boolean).join(', ')}
      disabled={message.deleted}
      hitSlop={spacing.sm}
      style={styles.meta}
      onPress={onPress}
      onLongPress={onPress}
    >
      <Text variant="caption" color="muted">
        {text}
      </Text>
      {status && !message.deleted && <StatusIcon status={status} size={14} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  meta: {
    minHeight: spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    marginLeft: 'auto',
  },
});

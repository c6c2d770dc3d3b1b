import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

import { playHaptic } from '@/shared/feedback';
import { createStyles, radius, spacing } from '@/shared/theme';
import { Avatar, Badge, Icon, Text, Touchable } from '@/shared/ui';
import type { Chat } from '@domain/chats';

import { setOpenRow, SwipeActions } from './SwipeActions';
import { useChatIdentity } from '../../hooks/useChatIdentity';
import { useChatPreview } from '../../hooks/useChatPreview';
import { useChatSettings } from '../../hooks/useChatSettings';
import { useUnreadCount } from '../../hooks/useUnreadCount';
import { ATTACHMENT_ICONS, StatusIcon } from '../message/icons';

interface ChatRowProps {
  chat: Chat;
  isSelected: boolean;
  onPress: (chatId: string) => void;
  onLongPress: (chat: Chat) => void;
}

/** Adds the meaning of an icon or a badge to the row's accessible name. */
function Indicator({ label, ...props }: ViewProps & { label: string }) {
  return <View {...props} role="img" aria-label={label} collapsable={false} />;
}

function PreviewText({
  prefix,
  isDraft,
  isDeleted,
  attachment,
  summary,
}: ReturnType<typeof useChatPreview>) {
  const styles = useStyles();
  return (
    <>
      {prefix !== undefined && (
        <Text color={isDraft ? 'red' : 'text'} numberOfLines={1} style={styles.prefix}>
          {`${prefix}:`}
        </Text>
      )}
      {isDeleted && <Icon name="ban" size={15} />}
      {attachment && <Icon name={ATTACHMENT_ICONS[attachment.kind]} size={16} />}
      <Text color="muted" numberOfLines={1} style={styles.summary}>
        {summary}
      </Text>
    </>
  );
}

export const ChatRow = memo(function ChatRow({
  chat,
  isSelected,
  onPress,
  onLongPress,
}: ChatRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, avatarProps } = useChatIdentity(chat);
  const preview = useChatPreview(chat);
  const { time, status } = preview;
  const { pin, mute } = useChatSettings(chat.id);
  const unreadCount = useUnreadCount(chat.id);

  return (
    <SwipeActions chatId={chat.id} pin={pin} mute={mute}>
      {(isSwiping) => (
        <Touchable
          disabled={isSwiping}
          accessibilityActions={[
            { name: 'pin', label: pin.label },
            { name: 'mute', label: mute.label },
          ]}
          feedback="highlight"
          style={[styles.row, isSelected && styles.selected]}
          onAccessibilityAction={({ nativeEvent }) =>
            (nativeEvent.actionName === 'pin' ? pin : mute).onPress()
          }
          onPress={() => {
            setOpenRow(null);
            onPress(chat.id);
          }}
          onLongPress={() => {
            playHaptic();
            onLongPress(chat);
          }}
        >
          <Avatar {...avatarProps} size={52} />
          <View style={styles.content}>
            <View style={styles.line}>
              <Text variant="headline" numberOfLines={1} style={styles.title}>
                {title}
              </Text>
              {mute.isOn && (
                <Indicator label={t('chats.settings.muted')}>
                  <Icon name="notifications-off" size={14} />
                </Indicator>
              )}
              <Text variant="meta" color="muted" maxFontSizeMultiplier={1.4} style={styles.time}>
                {time}
              </Text>
            </View>
            <View style={styles.line}>
              <PreviewText {...preview} />
              {status && (
                <Indicator label={t(`chats.message.status.${status}`)}>
                  <StatusIcon status={status} size={18} />
                </Indicator>
              )}
              {pin.isOn && (
                <Indicator label={t('chats.settings.pinned')} style={styles.pin}>
                  <Icon name="pin" size={16} />
                </Indicator>
              )}
              {unreadCount > 0 && (
                <Indicator label={t('common.unreadCount', { count: unreadCount })}>
                  <Badge count={unreadCount} isMuted={mute.isOn} />
                </Indicator>
              )}
            </View>
          </View>
        </Touchable>
      )}
    </SwipeActions>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.field },
  content: {
    flex: 1,
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingRight: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  line: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
  time: { marginLeft: 'auto', paddingLeft: spacing.xs },
  prefix: { maxWidth: '50%' },
  pin: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.field,
    transform: [{ rotate: '45deg' }],
  },
  summary: { flex: 1, marginRight: spacing.xs },
}));

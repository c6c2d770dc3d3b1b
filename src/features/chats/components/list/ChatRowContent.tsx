import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';

import { createStyles, radius, spacing } from '@/shared/theme';
import { Badge, Icon, Text } from '@/shared/ui';
import type { Chat } from '@domain/chats';

import { useChatPreview } from '../../hooks/useChatPreview';
import { useUnreadCount } from '../../hooks/useUnreadCount';
import { ATTACHMENT_ICONS, StatusIcon } from '../message/icons';

interface ChatRowContentProps {
  chat: Chat;
  title: string;
  isPinned: boolean;
  isMuted: boolean;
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

/** Subscribes to the draft, the queue and the unread count, so that a keystroke does not render `ChatRow`. */
export function ChatRowContent({ chat, title, isPinned, isMuted }: ChatRowContentProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const preview = useChatPreview(chat);
  const { time, status } = preview;
  const unreadCount = useUnreadCount(chat.id);

  return (
    <View style={styles.content}>
      <View style={styles.line}>
        <Text variant="headline" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {isMuted && (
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
        {isPinned && (
          <Indicator label={t('chats.settings.pinned')} style={styles.pin}>
            <Icon name="pin" size={16} />
          </Indicator>
        )}
        {unreadCount > 0 && (
          <Indicator label={t('common.unreadCount', { count: unreadCount })}>
            <Badge count={unreadCount} isMuted={isMuted} />
          </Indicator>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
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

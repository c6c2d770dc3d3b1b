import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ContactAvatar, type SearchQuery, useContact } from '@/features/contacts';
import { createStyles, spacing } from '@/shared/theme';
import { columnStyle, Text, Touchable } from '@/shared/ui';

import { MessageBubble } from './MessageBubble';
import { DateSeparator, GroupEventText, UnreadSeparator } from './Separators';
import { SwipeToReply } from './SwipeToReply';
import { isUnsent, type MessageRowData } from '../../history/messageRows';
import { useMessageActions } from '../../hooks/useMessageActions';
import { messageQueue } from '../../queue/messageQueue';

const AVATAR_SIZE = 32;

interface MessageRowProps extends MessageRowData {
  isHighlighted: boolean;
  /** Set only when the message matches the search. */
  query: SearchQuery | undefined;
}

function BubbleLine({ isHighlighted, ...row }: MessageRowProps) {
  const styles = useStyles();
  const { isGroup, isReadOnly, replyToMessage } = useMessageActions();
  const { message, status } = row;
  const hasSenderDetails = isGroup && !status;
  const sender = useContact(hasSenderDetails ? message.senderId : null);

  return (
    <View style={[row.isFirstInSeries && styles.seriesStart, isHighlighted && styles.highlighted]}>
      <SwipeToReply
        isEnabled={!isReadOnly && !message.deleted && !isUnsent(status)}
        onReply={() => replyToMessage(message.id)}
      >
        <View style={[styles.line, status && styles.outgoingLine]}>
          {hasSenderDetails && (
            <View style={styles.avatar}>
              {row.isLastInSeries && <ContactAvatar contact={sender} size={AVATAR_SIZE} />}
            </View>
          )}
          <MessageBubble {...row} senderName={row.isFirstInSeries ? sender?.fullName : undefined} />
        </View>
      </SwipeToReply>
    </View>
  );
}

function RetryHint({ messageId }: { messageId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      hitSlop={spacing.md}
      style={styles.retry}
      onPress={() => messageQueue.retryMessage(messageId)}
    >
      <Text variant="meta" color="red" align="right">
        {t('chats.message.retryHint')}
      </Text>
    </Touchable>
  );
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps) {
  const styles = useStyles();
  const { message, status, hasDateSeparator, hasUnreadSeparator } = props;

  return (
    <View style={styles.row}>
      {hasDateSeparator && <DateSeparator instant={message.createdAt} />}
      {hasUnreadSeparator && <UnreadSeparator />}
      {message.event ? <GroupEventText message={message} /> : <BubbleLine {...props} />}
      {status === 'failed' && <RetryHint messageId={message.id} />}
    </View>
  );
});

const useStyles = createStyles(({ tints }) => ({
  row: { ...columnStyle, paddingHorizontal: 0 },
  seriesStart: { marginTop: 6 },
  highlighted: { backgroundColor: tints.amber.fill },
  line: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: '12%',
    paddingVertical: spacing.xxs,
  },
  outgoingLine: { justifyContent: 'flex-end', paddingLeft: '18%', paddingRight: spacing.md },
  avatar: { width: AVATAR_SIZE },
  retry: { alignSelf: 'flex-end', paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
}));

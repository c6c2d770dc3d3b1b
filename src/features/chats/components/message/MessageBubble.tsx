import { useCallback } from 'react';
import { Pressable, View } from 'react-native';

import type { SearchQuery } from '@/features/contacts';
import { playHaptic } from '@/shared/feedback';
import { createStyles, getIdentityTint, radius, spacing } from '@/shared/theme';
import { Text } from '@/shared/ui';

import { getPhotoWidth, MessageAttachment } from './MessageAttachment';
import { MessageMeta } from './MessageMeta';
import { MessageText } from './MessageText';
import { ReplyQuote } from './Quote';
import { ReactionChips } from './ReactionChips';
import type { MessageRowData } from '../../history/messageRows';
import { useMessageActions } from '../../hooks/useMessageActions';
import { messageQueue } from '../../queue/messageQueue';

interface MessageBubbleProps extends MessageRowData {
  senderName: string | undefined;
  query: SearchQuery | undefined;
}

export function MessageBubble({
  message,
  loadedOriginal,
  status,
  storedFilePath,
  isLastInSeries,
  senderName,
  query,
}: MessageBubbleProps) {
  const styles = useStyles();
  const { openOverlay } = useMessageActions();
  const { id: messageId, attachment, replyToId } = message;
  const hasReactions = Object.keys(message.reactions).length > 0;
  const hasHeading = !!senderName || !!replyToId;

  const openMenu = useCallback(() => {
    playHaptic();
    openOverlay({ kind: 'menu', messageId });
  }, [openOverlay, messageId]);

  // The bubble is not one accessibility element, so a screen reader reaches its links and buttons.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      disabled={message.deleted}
      style={({ pressed }) => [
        styles.bubble,
        status && styles.outgoing,
        isLastInSeries && (status ? styles.outgoingTail : styles.incomingTail),
        attachment?.kind === 'photo' && { width: getPhotoWidth(attachment) },
        pressed && styles.pressed,
      ]}
      onPress={status === 'failed' ? () => messageQueue.retryMessage(messageId) : undefined}
      onLongPress={openMenu}
    >
      {!!senderName && (
        <Text
          variant="meta"
          weight="semibold"
          color={getIdentityTint(message.senderId)}
          numberOfLines={1}
        >
          {senderName}
        </Text>
      )}
      {!!replyToId && (
        <ReplyQuote originalId={replyToId} loadedOriginal={loadedOriginal} onLongPress={openMenu} />
      )}
      {attachment && (
        <View style={attachment.kind === 'photo' && [styles.photo, !hasHeading && styles.topPhoto]}>
          <MessageAttachment
            key={messageId}
            messageId={messageId}
            attachment={attachment}
            storedFilePath={storedFilePath}
            onOpenPhoto={() => openOverlay({ kind: 'photo', messageId })}
            onLongPress={openMenu}
          />
        </View>
      )}
      {hasReactions && <MessageText message={message} query={query} />}
      <View style={styles.lastLine}>
        {hasReactions ? (
          <ReactionChips message={message} />
        ) : (
          <MessageText message={message} query={query} />
        )}
        <MessageMeta message={message} status={status} onPress={openMenu} />
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bubble: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.bubble,
    backgroundColor: colors.surface,
  },
  outgoing: { backgroundColor: colors.outgoingBubble },
  incomingTail: { borderBottomLeftRadius: radius.bubbleTail },
  outgoingTail: { borderBottomRightRadius: radius.bubbleTail },
  pressed: { opacity: 0.8 },
  photo: { marginHorizontal: -spacing.sm, marginVertical: spacing.xs },
  topPhoto: { marginTop: -spacing.xs },
  // The time follows a short text on its line, and wraps under a long one.
  lastLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: spacing.sm,
  },
}));

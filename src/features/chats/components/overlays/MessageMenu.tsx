import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { showError, showToast } from '@/shared/feedback';
import { useCurrentEmployee } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { ActionSheet, confirmAction, Text } from '@/shared/ui';
import { useNow } from '@/shared/useNow';
import type { Chat } from '@domain/chats';
import { isWithinEditWindow, type Message } from '@domain/messages';

import { ReactionBar } from './ReactionBar';
import { deleteMessage } from '../../api/messageWritesApi';
import { isUnsent, type MessageStatus } from '../../history/messageRows';
import { useMessageActions } from '../../hooks/useMessageActions';
import { useMessageSummary } from '../../hooks/useMessageSummary';
import { useMessageTitle } from '../../hooks/useMessageTitle';
import { messageQueue } from '../../queue/messageQueue';
import { getDraft, startEdit, updateDraft } from '../../store/draftStore';

interface MessageMenuProps {
  chat: Chat;
  message: Message;
  status: MessageStatus | undefined;
  onClose: () => void;
}

/** A queued message can be sent while the confirmation is open, so this checks the queue again. */
async function deleteOwnMessage(chat: Chat, messageId: string): Promise<void> {
  const isQueued = messageQueue.getUnsentEntries().some(({ message }) => message.id === messageId);
  if (!isQueued) await deleteMessage(chat.id, messageId);
  messageQueue.removeMessage(messageId);
  if (getDraft(chat.id).edit?.messageId === messageId) updateDraft(chat, { edit: null });
}

export function MessageMenu({ chat, message, status, onClose }: MessageMenuProps) {
  const { t } = useTranslation();
  const { isGroup, isReadOnly, openOverlay, replyToMessage, toggleReaction } = useMessageActions();
  const userId = useCurrentEmployee().id;
  const { senderName } = useMessageTitle(message);
  const summary = useMessageSummary(message);
  const now = useNow();
  const messageId = message.id;
  const isOwn = message.senderId === userId;
  const isStored = !isUnsent(status);
  const canReply = isStored && !isReadOnly;
  const canEdit = canReply && isOwn && isWithinEditWindow(message, now);
  const hasReaderList = isOwn && isStored && isGroup;
  if (message.deleted) return null;

  function copyText() {
    setStringAsync(message.text).then(() => showToast('info', t('chats.menu.copied')), showError);
  }

  function confirmDeletion() {
    confirmAction({
      title: t('chats.menu.deleteTitle'),
      message: isStored ? t('chats.menu.deleteSent') : t('chats.menu.deleteUnsent'),
      confirmLabel: t('common.delete'),
      onConfirm: () => void deleteOwnMessage(chat, messageId).catch(showError),
    });
  }

  return (
    <ActionSheet
      title={senderName}
      actions={[
        status === 'failed' && {
          label: t('common.retry'),
          icon: 'refresh',
          onPress: () => messageQueue.retryMessage(messageId),
        },
        canReply && {
          label: t('chats.menu.reply'),
          icon: 'arrow-undo-outline',
          onPress: () => replyToMessage(messageId),
        },
        message.text !== '' && {
          label: t('chats.menu.copy'),
          icon: 'copy-outline',
          onPress: copyText,
        },
        canEdit && {
          label: t('common.edit'),
          icon: 'create-outline',
          onPress: () => startEdit(chat, message),
        },
        Object.keys(message.reactions).length > 0 && {
          label: t('chats.menu.reactions'),
          icon: 'happy-outline',
          onPress: () => openOverlay({ kind: 'reactions', messageId }),
        },
        hasReaderList && {
          label: t('chats.menu.readers'),
          icon: 'checkmark-done',
          onPress: () => openOverlay({ kind: 'readers', messageId }),
        },
        isOwn && {
          label: t('common.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
      onClose={onClose}
    >
      <Text color="muted" numberOfLines={2} style={styles.summary}>
        {summary}
      </Text>
      {isStored && (
        <ReactionBar
          selectedReaction={message.reactions[userId]}
          onSelect={(reaction) => {
            onClose();
            toggleReaction(message, reaction);
          }}
        />
      )}
    </ActionSheet>
  );
}

const styles = StyleSheet.create({ summary: { paddingHorizontal: spacing.xs } });

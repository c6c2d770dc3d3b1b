import { memo } from 'react';

import { playHaptic } from '@/shared/feedback';
import { createStyles, spacing } from '@/shared/theme';
import { Avatar, Touchable } from '@/shared/ui';
import type { Chat } from '@domain/chats';

import { ChatRowContent } from './ChatRowContent';
import { setOpenRow, SwipeActions } from './SwipeActions';
import { useChatIdentity } from '../../hooks/useChatIdentity';
import { useChatSettings } from '../../hooks/useChatSettings';

interface ChatRowProps {
  chat: Chat;
  isSelected: boolean;
  onPress: (chatId: string) => void;
  onLongPress: (chat: Chat) => void;
}

export const ChatRow = memo(function ChatRow({
  chat,
  isSelected,
  onPress,
  onLongPress,
}: ChatRowProps) {
  const styles = useStyles();
  const { title, avatarProps } = useChatIdentity(chat);
  const { pin, mute } = useChatSettings(chat.id);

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
          <ChatRowContent chat={chat} title={title} isPinned={pin.isOn} isMuted={mute.isOn} />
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
}));

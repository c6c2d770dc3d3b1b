import { useState } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { MainRoutes } from '@/shared/routes';
import { useCurrentEmployee } from '@/shared/session';
import { createStyles } from '@/shared/theme';
import { useBottomInset } from '@/shared/ui';

import { ChatPlaceholder } from './ChatPlaceholder';
import { Conversation } from './Conversation';
import { useChatResource } from '../../hooks/useChatSync';
import { createLocalDirectChat } from '../../list/chatList';
import { findLocalPeerId } from '../../list/localChats';

/** A chat: a screen of its own on a phone, the detail pane on a tablet. Key it by `chatId`. */
export function ChatView({ chatId, peerId }: MainRoutes['Chat']) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const userId = useCurrentEmployee().id;
  const resource = useChatResource(chatId);
  // Held in state, so that erasing the draft of a chat that is not on the server does not close it.
  const [localChat] = useState(() => {
    const localPeerId = peerId ?? findLocalPeerId(chatId);
    return localPeerId ? createLocalDirectChat(userId, localPeerId) : undefined;
  });

  const chat = resource.data ?? localChat;
  if (!chat) return <ChatPlaceholder resource={resource} />;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <Conversation chat={chat} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.chatBackground },
}));

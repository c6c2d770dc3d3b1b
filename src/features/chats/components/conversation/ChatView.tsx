import { useState } from 'react';

import type { MainRoutes } from '@/shared/routes';
import { useCurrentEmployee } from '@/shared/session';

import { ChatPlaceholder } from './ChatPlaceholder';
import { Conversation } from './Conversation';
import { useLocalDirectChats } from '../../hooks/useChatList';
import { useChatResource } from '../../hooks/useChatSync';
import { createLocalDirectChat } from '../../list/chatList';

/** A chat: a screen of its own on a phone, the detail pane on a tablet. Key it by `chatId`. */
export function ChatView({ chatId, peerId }: MainRoutes['Chat']) {
  const userId = useCurrentEmployee().id;
  const resource = useChatResource(chatId);
  const localChats = useLocalDirectChats();
  // Held in state, so that erasing the draft of a chat that is not on the server does not close it.
  const [localChat] = useState(() =>
    peerId ? createLocalDirectChat(userId, peerId) : localChats.find(({ id }) => id === chatId),
  );

  const chat = resource.data ?? localChat;
  return chat ? <Conversation chat={chat} /> : <ChatPlaceholder resource={resource} />;
}

import { createContext, useContext, useEffect, useMemo, useState } from 'react';

import { playHaptic, showError } from '@/shared/feedback';
import type { Chat } from '@domain/chats';
import type { Message, Reaction } from '@domain/messages';

import { useChatIdentity } from './useChatIdentity';
import type { MessageHistory } from './useMessageHistory';
import type { ScrollTarget } from './useMessageScroll';
import { useChatListStore } from '../store/chatListStore';
import { startReply } from '../store/draftStore';

const HIGHLIGHT_DURATION_MS = 2500;

export interface MessageOverlayState {
  kind: 'menu' | 'photo' | 'original' | 'reactions' | 'readers';
  messageId: string;
}

interface MessageActions {
  chatId: string;
  isGroup: boolean;
  /** The colleague of a direct chat is deactivated, so the chat has no composer. */
  isReadOnly: boolean;
  openOverlay: (overlay: MessageOverlayState) => void;
  replyToMessage: (messageId: string) => void;
  toggleReaction: (message: Message, reaction: Reaction) => void;
  showOriginal: (original: Message, isLoaded: boolean) => void;
}

/** Its value is constant while a chat is open, so it causes no row to render. */
export const MessageActionsContext = createContext<MessageActions | null>(null);

export function useMessageActions(): MessageActions {
  const actions = useContext(MessageActionsContext);
  if (!actions) throw new Error('useMessageActions was called outside MessageActionsContext');
  return actions;
}

/** Creates the value of `MessageActionsContext`, and holds the state that its actions set. */
export function useMessageActionsState(
  chat: Chat,
  { loadBackTo }: MessageHistory,
  toggleReaction: MessageActions['toggleReaction'],
) {
  const { id: chatId, kind } = chat;
  const isReadOnly = useChatIdentity(chat).peer?.deactivated ?? false;
  const [overlay, setOverlay] = useState<MessageOverlayState>();
  const [quoteTarget, setQuoteTarget] = useState<ScrollTarget>();

  useEffect(() => {
    if (!quoteTarget) return;
    const timer = setTimeout(() => setQuoteTarget(undefined), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [quoteTarget]);

  const actions = useMemo((): MessageActions => {
    async function showOriginal(original: Message, isLoaded: boolean) {
      if (isLoaded || (await loadBackTo(original))) setQuoteTarget({ messageId: original.id });
      else setOverlay({ kind: 'original', messageId: original.id });
    }

    return {
      chatId,
      isGroup: kind === 'group',
      isReadOnly,
      openOverlay: setOverlay,
      toggleReaction,
      showOriginal: (original, isLoaded) => void showOriginal(original, isLoaded).catch(showError),
      replyToMessage(messageId) {
        // `chat` changes with each message, so it must not be a dependency.
        const currentChat = useChatListStore.getState().chatsById[chatId];
        if (currentChat) startReply(currentChat, messageId);
        playHaptic();
      },
    };
  }, [chatId, kind, isReadOnly, loadBackTo, toggleReaction]);

  return { actions, quoteTarget, overlay, closeOverlay: () => setOverlay(undefined) };
}

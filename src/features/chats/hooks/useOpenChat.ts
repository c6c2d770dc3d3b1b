import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { useConnectionStore } from '@/shared/network';

import { markChatRead } from '../list/readPositions';

let openChat: { id: string } | undefined;

/** Returns the id of the chat that is on screen and focused. */
export function getOpenChatId(): string | undefined {
  return useConnectionStore.getState().isForeground ? openChat?.id : undefined;
}

/** Registers the chat as open while its screen is focused, and marks what it shows as read. */
export function useOpenChat(chatId: string, newestMessageAt: number | undefined): void {
  useFocusEffect(
    useCallback(() => {
      const chat = { id: chatId };
      openChat = chat;
      return () => {
        // The next screen can gain focus before this one loses it.
        if (openChat === chat) openChat = undefined;
      };
    }, [chatId]),
  );

  const isFocused = useIsFocused();
  const isForeground = useConnectionStore((state) => state.isForeground);
  useEffect(() => {
    if (isFocused && isForeground && newestMessageAt) markChatRead(chatId, newestMessageAt);
  }, [chatId, newestMessageAt, isFocused, isForeground]);
}

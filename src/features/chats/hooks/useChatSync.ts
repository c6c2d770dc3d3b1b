import { useEffect } from 'react';
import { create } from 'zustand';

import { type Resource, useSubscription } from '@/shared/data';
import { useIsOnline } from '@/shared/network';
import type { Chat } from '@domain/chats';

import { syncChatList } from '../list/syncChatList';
import { messageQueue } from '../queue/messageQueue';
import { useChatListStore } from '../store/chatListStore';
import { hydrateMessageCache } from '../store/messageCacheStore';

/** The state of the one running sync. `data` is true once the server has confirmed the list. */
export const useChatSyncStore = create<Resource<true>>(() => ({
  data: undefined,
  error: undefined,
  isRefreshing: false,
  refresh: () => undefined,
}));

/** Keeps the chat list current and sends the queued messages while an employee is signed in. */
export function useChatSync(): void {
  const { data, error, isRefreshing, refresh } = useSubscription(syncChatList);
  useEffect(
    () => useChatSyncStore.setState({ data, error, isRefreshing, refresh }),
    [data, error, isRefreshing, refresh],
  );

  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) messageQueue.resumeSending();
  }, [isOnline]);

  useEffect(() => void hydrateMessageCache(), []);
}

/** The data is null when the employee is not a member of the chat. */
export function useChatResource(chatId: string): Resource<Chat | null> {
  const sync = useChatSyncStore();
  const chat = useChatListStore((state) => state.chatsById[chatId]);
  return { ...sync, data: chat ?? (sync.data ? null : undefined) };
}

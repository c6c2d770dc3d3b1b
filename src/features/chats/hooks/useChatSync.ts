import { useEffect } from 'react';

import { createSync, type Resource } from '@/shared/data';
import { useIsOnline } from '@/shared/network';
import { hydrateOnce } from '@/shared/storage';
import type { Chat } from '@domain/chats';

import { syncChatList } from '../list/syncChatList';
import { messageQueue } from '../queue/messageQueue';
import { useChatListStore } from '../store/chatListStore';
import { useMessageCacheStore } from '../store/messageCacheStore';

const { useSync, useSyncState } = createSync(syncChatList);

export const useChatSyncState = useSyncState;

/** Keeps the chat list current and sends the queued messages while an employee is signed in. */
export function useChatSync(): void {
  useSync();

  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) messageQueue.resumeSending();
  }, [isOnline]);

  useEffect(() => void hydrateOnce(useMessageCacheStore), []);
}

/** The data is null when the employee is not a member of the chat. */
export function useChatResource(chatId: string): Resource<Chat | null> {
  const sync = useChatSyncState();
  const chat = useChatListStore((state) => state.chatsById[chatId]);
  return { ...sync, data: chat ?? (sync.data ? null : undefined) };
}

import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { matchesQuery, parseQuery, useContactLookup } from '@/features/contacts';
import { useCurrentEmployee, usePrivateProfile } from '@/shared/session';
import type { Chat } from '@domain/chats';

import { useChatSyncState } from './useChatSync';
import { type ChatFilter, getPeerId, sortChats } from '../list/chatList';
import { useLocalDirectChats } from '../list/localChats';
import { getUnreadCount } from '../list/unreadCounts';
import { useQueueStore } from '../queue/messageQueue';
import { type ChatListState, useChatListStore } from '../store/chatListStore';

export function useChatList(filter: ChatFilter, queryText: string) {
  const userId = useCurrentEmployee().id;
  const sync = useChatSyncState();
  const syncedAt = useChatListStore((state) => state.syncedAt);
  const localChats = useLocalDirectChats();
  const pinnedIds = usePrivateProfile()?.pinnedChatIds;
  const queuedIds = useQueueStore(useShallow(({ entries }) => entries.map(({ chatId }) => chatId)));
  const findContact = useContactLookup();

  function selectChats(listState: ChatListState): Chat[] {
    const { chatsById } = listState;
    const query = parseQuery(queryText);

    function hasContent({ id, kind, lastMessage }: Chat): boolean {
      return kind === 'group' || lastMessage !== null || localChats.some((chat) => chat.id === id);
    }

    function matchesFilter(chat: Chat): boolean {
      if (filter === 'unread') return getUnreadCount(listState, chat.id, userId) > 0;
      return filter === 'all' || chat.kind === filter;
    }

    function matchesTitle(chat: Chat): boolean {
      const peerId = getPeerId(chat, userId);
      return matchesQuery((peerId ? findContact(peerId)?.fullName : chat.title) ?? '', query);
    }

    const allChats = [
      ...Object.values(chatsById),
      ...localChats.filter(({ id }) => !chatsById[id]),
    ];
    const matchingChats = allChats.filter(hasContent).filter(matchesFilter).filter(matchesTitle);
    return sortChats(matchingChats, pinnedIds ?? [], queuedIds);
  }

  const chats = useChatListStore(useShallow(selectChats));
  return useMemo(
    () => ({ ...sync, syncedAt, data: syncedAt || chats.length > 0 ? chats : undefined }),
    [sync, syncedAt, chats],
  );
}

import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { matchesQuery, parseQuery, useContactLookup } from '@/features/contacts';
import { useCurrentEmployee, usePrivateProfile } from '@/shared/session';
import type { Chat } from '@domain/chats';

import { useChatSyncState } from './useChatSync';
import { type ChatFilter, createLocalDirectChat, getPeerId, sortChats } from '../list/chatList';
import { getUnreadCount } from '../list/unreadCounts';
import { useQueueStore } from '../queue/messageQueue';
import { useChatListStore } from '../store/chatListStore';
import { useDraftStore } from '../store/draftStore';

function getPeerIds(items: { peerId: string | null }[]): string[] {
  return items.flatMap(({ peerId }) => peerId ?? []);
}

/** Returns a local version of each direct chat that has a draft or a queued message. */
export function useLocalDirectChats(): Chat[] {
  const userId = useCurrentEmployee().id;
  const draftPeerIds = useDraftStore(
    useShallow((state) => getPeerIds(Object.values(state.draftsByChatId))),
  );
  const queuePeerIds = useQueueStore(useShallow((state) => getPeerIds(state.entries)));
  return useMemo(() => {
    const peerIds = new Set([...draftPeerIds, ...queuePeerIds]);
    return [...peerIds].map((peerId) => createLocalDirectChat(userId, peerId));
  }, [userId, draftPeerIds, queuePeerIds]);
}

export function useChatList(filter: ChatFilter, queryText: string) {
  const userId = useCurrentEmployee().id;
  const sync = useChatSyncState();
  const listState = useChatListStore();
  const localChats = useLocalDirectChats();
  const pinnedIds = usePrivateProfile()?.pinnedChatIds;
  const queuedIds = useQueueStore(useShallow(({ entries }) => entries.map(({ chatId }) => chatId)));
  const findContact = useContactLookup();

  const chats = useMemo(() => {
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
  }, [listState, localChats, pinnedIds, queuedIds, filter, queryText, findContact, userId]);

  const { syncedAt } = listState;
  return { ...sync, syncedAt, data: syncedAt || chats.length > 0 ? chats : undefined };
}

import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useCurrentEmployee } from '@/shared/session';
import type { Chat } from '@domain/chats';

import { createLocalDirectChat } from './chatList';
import { useQueueStore } from '../queue/messageQueue';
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

/** Returns the colleague of a direct chat that has a draft or a queued message. */
export function findLocalPeerId(chatId: string): string | null | undefined {
  const draft = useDraftStore.getState().draftsByChatId[chatId];
  const entry = useQueueStore.getState().entries.find((other) => other.chatId === chatId);
  return (draft ?? entry)?.peerId;
}

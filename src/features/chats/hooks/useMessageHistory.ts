import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useSubscription } from '@/shared/data';
import type { Observer } from '@/shared/firebase';

import { createHistoryStore } from '../history/createHistoryStore';
import type { MessagePage } from '../history/history';
import { useChatListStore } from '../store/chatListStore';
import { useMessageCacheStore } from '../store/messageCacheStore';

const EMPTY_PAGE: MessagePage = { messages: [], hasOlder: false };

/** A listener that attaches before the membership exists is denied and never recovers. */
export function useIsChatMember(chatId: string): boolean {
  return useChatListStore((state) => chatId in state.membershipsByChatId);
}

/** Returns the cached messages at once, then the live ones. `chatId` must not change. */
export function useMessageHistory(chatId: string) {
  const [{ store, syncHistory, loadPageBefore, loadBackTo }] = useState(() =>
    createHistoryStore(chatId),
  );
  const isMember = useIsChatMember(chatId);
  const subscription = useSubscription(
    useCallback(
      (observer: Observer<true>) => (isMember ? syncHistory(observer) : () => undefined),
      [isMember, syncHistory],
    ),
  );

  const { history, firstUnreadId } = useStore(store);
  const page = useMessageCacheStore(
    ({ pages }) => history ?? pages.find((cached) => cached.chatId === chatId),
  );
  const hasLastMessage = useChatListStore((state) => !!state.chatsById[chatId]?.lastMessage);
  const { messages, hasOlder } = page ?? EMPTY_PAGE;
  const isLoading = !page && hasLastMessage;
  const { refresh } = subscription;
  const error = isMember ? subscription.error : undefined;
  const pageCursor = history?.hasOlder ? history.messages[0] : undefined;

  return useMemo(
    () => ({
      messages,
      hasOlder,
      firstUnreadId,
      isLoading,
      error,
      refresh,
      /** The argument of `loadPageBefore`. Undefined while the cache is shown, and at the chat's start. */
      pageCursor,
      loadPageBefore,
      loadBackTo,
    }),
    [
      messages,
      hasOlder,
      firstUnreadId,
      isLoading,
      error,
      refresh,
      pageCursor,
      loadPageBefore,
      loadBackTo,
    ],
  );
}

export type MessageHistory = ReturnType<typeof useMessageHistory>;

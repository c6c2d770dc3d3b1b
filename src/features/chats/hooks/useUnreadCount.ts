import { useCurrentEmployee, usePrivateProfile } from '@/shared/session';

import { getUnreadCount } from '../list/unreadCounts';
import { useChatListStore } from '../store/chatListStore';

export function useUnreadCount(chatId: string): number {
  const userId = useCurrentEmployee().id;
  return useChatListStore((state) => getUnreadCount(state, chatId, userId));
}

/** The unread messages of all chats that are not muted. */
export function useTotalUnreadCount(): number {
  const userId = useCurrentEmployee().id;
  const mutedIds = new Set(usePrivateProfile()?.mutedChatIds);
  return useChatListStore((state) =>
    Object.keys(state.chatsById)
      .filter((chatId) => !mutedIds.has(chatId))
      .reduce((total, chatId) => total + getUnreadCount(state, chatId, userId), 0),
  );
}

import type { ChatListState } from '../store/chatListStore';

/** Returns the instant after which a chat's messages are unread. Until the membership has loaded, none is. */
export function getReadAt(state: ChatListState, chatId: string): number {
  const membership = state.membershipsByChatId[chatId];
  if (!membership) return Infinity;
  return Math.max(
    membership.joinedAt,
    membership.lastReadAt,
    state.localReadAtByChatId[chatId] ?? 0,
  );
}

export function getUnreadCount(state: ChatListState, chatId: string, userId: string): number {
  const chat = state.chatsById[chatId];
  const readAt = getReadAt(state, chatId);
  if (!chat?.lastMessage || chat.lastMessageAt <= readAt) return 0;

  // The last message gives the badge a lower bound before the count query answers.
  const minCount = chat.lastMessage.senderId === userId ? 0 : 1;
  const result = state.unreadResultsByChatId[chatId];
  return Math.max(minCount, result?.readAt === readAt ? result.count : 0);
}

export function needsCountQuery(state: ChatListState, chatId: string): boolean {
  const chat = state.chatsById[chatId];
  const readAt = getReadAt(state, chatId);
  if (!chat || chat.lastMessageAt <= readAt) return false;
  const result = state.unreadResultsByChatId[chatId];
  return result?.readAt !== readAt || result.lastMessageAt !== chat.lastMessageAt;
}

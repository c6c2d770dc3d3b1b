import { type Chat, getDirectChatId } from '@domain/chats';

export const CHAT_FILTERS = ['all', 'direct', 'group', 'unread'] as const;
export type ChatFilter = (typeof CHAT_FILTERS)[number];

/** Returns the other member of a direct chat, and null for a group. */
export function getPeerId({ kind, memberIds }: Chat, userId: string): string | null {
  return kind === 'direct' ? (memberIds.find((id) => id !== userId) ?? null) : null;
}

/** Represents a direct chat until its first message creates it on the server. */
export function createLocalDirectChat(userId: string, peerId: string): Chat {
  return {
    id: getDirectChatId(userId, peerId),
    kind: 'direct',
    title: null,
    createdBy: userId,
    memberIds: [userId, peerId],
    lastMessage: null,
    lastMessageAt: 0,
  };
}

/** Orders pinned chats first, then those whose newest content is only on this device, then by time. */
export function sortChats(chats: Chat[], pinnedIds: string[], queuedIds: string[]): Chat[] {
  function getPriority({ id, lastMessage }: Chat): number {
    const hasLocalContent = lastMessage === null || queuedIds.includes(id);
    return (pinnedIds.includes(id) ? 2 : 0) + (hasLocalContent ? 1 : 0);
  }
  return [...chats].sort(
    (first, second) =>
      getPriority(second) - getPriority(first) || second.lastMessageAt - first.lastMessageAt,
  );
}

import { z } from 'zod';

import { createPersistedStore } from '@/shared/storage';
import { waitForState } from '@/shared/waitForState';
import { type Chat, chatMemberSchema, chatSchema } from '@domain/chats';

const STORED_CHATS_MAX_COUNT = 500;

/** A count query's result, with the inputs that it is valid for. */
const unreadResultSchema = z.object({
  count: z.number(),
  readAt: z.number(),
  lastMessageAt: z.number(),
});

const chatListStateSchema = z.object({
  chatsById: z.record(z.string(), chatSchema),
  membershipsByChatId: z.record(z.string(), chatMemberSchema),
  /** Ahead of the membership's `lastReadAt` until the server has saved it. */
  localReadAtByChatId: z.record(z.string(), z.number()),
  unreadResultsByChatId: z.record(z.string(), unreadResultSchema),
  /** Undefined until the list has loaded once. */
  syncedAt: z.number().optional(),
});
export type ChatListState = z.infer<typeof chatListStateSchema>;

function pickNewestChats(chatsById: Record<string, Chat>): Record<string, Chat> {
  return Object.fromEntries(
    Object.entries(chatsById)
      .sort(([, first], [, second]) => second.lastMessageAt - first.lastMessageAt)
      .slice(0, STORED_CHATS_MAX_COUNT),
  );
}

export const useChatListStore = createPersistedStore({
  name: 'chatList',
  version: 1,
  schema: chatListStateSchema,
  initialState: {
    chatsById: {},
    membershipsByChatId: {},
    localReadAtByChatId: {},
    unreadResultsByChatId: {},
  },
  limitState: (state) => ({ ...state, chatsById: pickNewestChats(state.chatsById) }),
});

/** Resolves when the list's listener has reported a chat that a function has just created. */
export function waitForChat(chatId: string): Promise<void> {
  return waitForState(useChatListStore, ({ chatsById }) => chatId in chatsById);
}

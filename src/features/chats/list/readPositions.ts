import { getAccountSignal } from '@/shared/accountScope';
import { reportError } from '@/shared/errors';

import { getReadAt, needsCountQuery } from './unreadCounts';
import { saveReadPosition } from '../api/chatsApi';
import { countUnreadMessages } from '../api/messagesApi';
import { useChatListStore } from '../store/chatListStore';

/** The positions of one chat within this interval share one write. */
const SAVE_DELAY_MS = 300;

const countingChatIds = new Set<string>();
let saveTimer: ReturnType<typeof setTimeout> | undefined;

/** Runs one count query at a time for a chat, until the stored result is current. */
async function refreshUnreadCount(chatId: string): Promise<void> {
  const state = useChatListStore.getState();
  const chat = state.chatsById[chatId];
  if (!chat || countingChatIds.has(chatId) || !needsCountQuery(state, chatId)) return;

  const accountSignal = getAccountSignal();
  const readAt = getReadAt(state, chatId);
  countingChatIds.add(chatId);
  const count = await countUnreadMessages(chatId, readAt).finally(() =>
    countingChatIds.delete(chatId),
  );

  if (!accountSignal.aborted) {
    const result = { count, readAt, lastMessageAt: chat.lastMessageAt };
    useChatListStore.setState(({ unreadResultsByChatId }) => ({
      unreadResultsByChatId: { ...unreadResultsByChatId, [chatId]: result },
    }));
  }
  await refreshUnreadCount(chatId);
}

export function refreshUnreadCounts(): void {
  for (const chatId of Object.keys(useChatListStore.getState().chatsById)) {
    refreshUnreadCount(chatId).catch(reportError);
  }
}

/** Clears the badge at once, offline too, and saves the position if the device is online. */
export function markChatRead(chatId: string, readAt: number): void {
  const { membershipsByChatId, localReadAtByChatId } = useChatListStore.getState();
  const savedReadAt = membershipsByChatId[chatId]?.lastReadAt ?? 0;
  if (readAt <= Math.max(savedReadAt, localReadAtByChatId[chatId] ?? 0)) return;

  useChatListStore.setState({ localReadAtByChatId: { ...localReadAtByChatId, [chatId]: readAt } });
  saveTimer ??= setTimeout(() => {
    saveTimer = undefined;
    saveLocalReadPositions();
  }, SAVE_DELAY_MS);
}

/** Saves each position that is ahead of the server's. */
export function saveLocalReadPositions(): void {
  const { membershipsByChatId, localReadAtByChatId } = useChatListStore.getState();
  for (const { chatId, lastReadAt } of Object.values(membershipsByChatId)) {
    const localReadAt = localReadAtByChatId[chatId] ?? 0;
    if (localReadAt > lastReadAt) saveReadPosition(chatId, localReadAt).catch(reportError);
  }
}

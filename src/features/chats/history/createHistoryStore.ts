import { createStore } from 'zustand';

import { getAccountSignal } from '@/shared/accountScope';
import { subscribeToPromise } from '@/shared/data';
import type { Observer, Unsubscribe } from '@/shared/firebase';
import { getCurrentUserId } from '@/shared/session';
import type { Message } from '@domain/messages';

import {
  applyChanges,
  createHistory,
  type History,
  MESSAGE_PAGE_SIZE,
  prependPage,
} from './history';
import {
  countMessagesAfter,
  fetchMessagePage,
  subscribeToMessageChanges,
} from '../api/messagesApi';
import { getReadAt } from '../list/unreadCounts';
import { messageQueue } from '../queue/messageQueue';
import { useChatListStore } from '../store/chatListStore';
import { cacheMessages } from '../store/messageCacheStore';

/** The number of newest messages within which the list scrolls to the first unread one or to a quote's original. */
const SCROLL_MAX_DEPTH = 500;

interface HistoryState {
  /** Undefined until the newest page has loaded. */
  history?: History;
  /** The first message that was unread when the chat opened. */
  firstUnreadId?: string;
}

/** Returns the page that extends `history` back to `instant`; null if it is loaded or too far back. */
async function fetchPageBackTo(chatId: string, { messages, hasOlder }: History, instant: number) {
  const [oldestMessage] = messages;
  if (!hasOlder || !oldestMessage || oldestMessage.createdAt <= instant) return null;
  const newerCount = await countMessagesAfter(chatId, instant, SCROLL_MAX_DEPTH + 1);
  if (newerCount > SCROLL_MAX_DEPTH) return null;
  return fetchMessagePage(chatId, newerCount - messages.length + MESSAGE_PAGE_SIZE, oldestMessage);
}

async function fetchInitialState(chatId: string) {
  const userId = getCurrentUserId();
  const readAt = getReadAt(useChatListStore.getState(), chatId);
  const newestRange = createHistory(await fetchMessagePage(chatId, MESSAGE_PAGE_SIZE));
  const unreadPage = await fetchPageBackTo(chatId, newestRange, readAt);
  const history = unreadPage ? prependPage(newestRange, unreadPage) : newestRange;

  const { messages, hasOlder } = history;
  const hasAllUnread = !hasOlder || messages.some(({ createdAt }) => createdAt <= readAt);
  const firstUnread = messages.find(
    ({ createdAt, senderId }) => createdAt > readAt && senderId !== userId,
  );
  return {
    history,
    firstUnreadId: hasAllUnread ? firstUnread?.id : undefined,
    syncCursor: advanceCursor(0, newestRange.messages),
  };
}

function advanceCursor(syncCursor: number, messages: Message[]): number {
  return messages.reduce((cursor, { updatedAt }) => Math.max(cursor, updatedAt), syncCursor);
}

/** Holds the messages of one open chat. Nothing else references it, so it is freed with the screen. */
export function createHistoryStore(chatId: string) {
  const store = createStore<HistoryState>(() => ({}));
  const accountSignal = getAccountSignal();
  let syncCursor = 0;

  function updateHistory(getNextHistory: (history: History) => History): void {
    const { history } = store.getState();
    if (history) store.setState({ history: getNextHistory(history) });
  }

  /** Passes the stored messages to the queue, which has no answer after a timeout, and to the cache. */
  function publishHistory(): void {
    const { history } = store.getState();
    if (!history) return;
    messageQueue.markSent(history.messages.map((message) => message.id));
    void cacheMessages(chatId, history);
  }

  function subscribeToChanges({ next, error }: Observer<true>): Unsubscribe {
    return subscribeToMessageChanges(chatId, syncCursor, {
      next(changedMessages) {
        syncCursor = advanceCursor(syncCursor, changedMessages);
        updateHistory((history) => applyChanges(history, changedMessages));
        publishHistory();
        next(true);
      },
      error,
    });
  }

  /** The first call loads the newest page; a later one resumes from the cursor and keeps the range. */
  function syncHistory(observer: Observer<true>): Unsubscribe {
    if (store.getState().history) return subscribeToChanges(observer);

    let unsubscribe = subscribeToPromise(fetchInitialState(chatId), {
      next({ syncCursor: initialCursor, ...state }) {
        if (accountSignal.aborted) return;
        syncCursor = initialCursor;
        store.setState(state);
        publishHistory();
        unsubscribe = subscribeToChanges(observer);
      },
      error: observer.error,
    });
    return () => unsubscribe();
  }

  async function loadPageBefore(cursor: Message, pageSize = MESSAGE_PAGE_SIZE): Promise<void> {
    const page = await fetchMessagePage(chatId, pageSize, cursor);
    updateHistory((history) => prependPage(history, page));
  }

  /** Extends the range to `message`. Returns false when it is too far back. */
  async function loadBackTo(message: Message): Promise<boolean> {
    const { history } = store.getState();
    const page = history && (await fetchPageBackTo(chatId, history, message.createdAt));
    if (page) updateHistory((currentHistory) => prependPage(currentHistory, page));
    return !!page;
  }

  return { store, syncHistory, loadPageBefore, loadBackTo };
}

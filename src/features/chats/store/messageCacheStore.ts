import { z } from 'zod';

import { getAccountSignal } from '@/shared/accountScope';
import { createPersistedStore, hydrateOnce } from '@/shared/storage';

import { MESSAGE_PAGE_SIZE, type MessagePage, messagePageSchema } from '../history/history';

export const CACHED_CHATS_MAX_COUNT = 20;
/** In UTF-16 units. It exceeds one page of the longest messages, so the newest page always fits. */
const CACHED_TEXT_MAX_LENGTH = 400_000;

const cachedPageSchema = messagePageSchema.extend({ chatId: z.string() });
type CachedPage = z.infer<typeof cachedPageSchema>;

/** The newest page of each recently opened chat, the most recent first. */
export const useMessageCacheStore = createPersistedStore({
  name: 'messageCache',
  version: 1,
  isHydrationDeferred: true,
  schema: z.object({ pages: z.array(cachedPageSchema) }),
  initialState: { pages: [] },
});

function evictOldestPages(pages: CachedPage[]): CachedPage[] {
  let textLength = 0;
  return pages.slice(0, CACHED_CHATS_MAX_COUNT).filter(({ messages }) => {
    textLength += messages.reduce((sum, { text }) => sum + text.length, 0);
    return textLength <= CACHED_TEXT_MAX_LENGTH;
  });
}

async function replacePage(chatId: string, page: MessagePage | null): Promise<void> {
  const accountSignal = getAccountSignal();
  await hydrateOnce(useMessageCacheStore);
  if (accountSignal.aborted) return;
  const otherPages = useMessageCacheStore
    .getState()
    .pages.filter((other) => other.chatId !== chatId);
  useMessageCacheStore.setState({
    pages: page ? evictOldestPages([{ ...page, chatId }, ...otherPages]) : otherPages,
  });
}

export function cacheMessages(chatId: string, { messages, hasOlder }: MessagePage): Promise<void> {
  return replacePage(chatId, {
    messages: messages.slice(-MESSAGE_PAGE_SIZE),
    hasOlder: hasOlder || messages.length > MESSAGE_PAGE_SIZE,
  });
}

export function removeCachedMessages(chatId: string): Promise<void> {
  return replacePage(chatId, null);
}

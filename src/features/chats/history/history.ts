import { z } from 'zod';

import { type Message, messageSchema } from '@domain/messages';

export const MESSAGE_PAGE_SIZE = 40;

export const messagePageSchema = z.object({
  /** Contiguous, oldest first. */
  messages: z.array(messageSchema),
  hasOlder: z.boolean(),
});
export type MessagePage = z.infer<typeof messagePageSchema>;

/** The loaded range of a chat, which always ends at its newest message. */
export interface History extends MessagePage {
  /** Changed messages from before the range. A page that is in flight can hold their stale versions. */
  detachedMessages: Message[];
}

/** The order of Firestore's index: by `createdAt`, then by id. */
function compareMessages(first: Message, second: Message): number {
  if (first.id === second.id) return 0;
  return first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1);
}

/** Keeps the latest version of each message. Of equal versions it keeps the first, so no row renders again. */
function mergeVersions(messages: Message[]): Message[] {
  const messagesById = new Map<string, Message>();
  for (const message of messages) {
    const knownVersion = messagesById.get(message.id);
    if (!knownVersion || message.updatedAt > knownVersion.updatedAt) {
      messagesById.set(message.id, message);
    }
  }
  return [...messagesById.values()].sort(compareMessages);
}

export function createHistory(newestPage: MessagePage): History {
  return { ...newestPage, detachedMessages: [] };
}

export function applyChanges(history: History, changedMessages: Message[]): History {
  const { messages, detachedMessages, hasOlder } = history;
  const allMessages = mergeVersions([...detachedMessages, ...messages, ...changedMessages]);
  const rangeStartIndex = hasOlder ? allMessages.findIndex(({ id }) => id === messages[0]?.id) : 0;
  return {
    hasOlder,
    detachedMessages: allMessages.slice(0, rangeStartIndex),
    messages: allMessages.slice(rangeStartIndex),
  };
}

/** Extends the range by a page that was fetched before one of its messages. */
export function prependPage(history: History, page: MessagePage): History {
  const extendedHistory = createHistory({
    messages: mergeVersions([...history.messages, ...page.messages]),
    hasOlder: history.hasOlder && page.hasOlder,
  });
  return applyChanges(extendedHistory, history.detachedMessages);
}

import {
  doc,
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';

import {
  countDocuments,
  createTimestamp,
  getCollectionRef,
  type Observer,
  subscribeToDocument,
  subscribeToQueryChanges,
} from '@/shared/firebase';
import { runRequest } from '@/shared/network';
import { getCurrentUserId } from '@/shared/session';
import { parseDocuments } from '@domain/documents';
import { SYNC_OVERLAP_MS } from '@domain/instants';
import { type Message, messageSchema } from '@domain/messages';

import type { MessagePage } from '../history/history';

/** The badge shows "99+" from this count. */
const UNREAD_MAX_COUNT = 100;

function getMessagesRef(chatId: string) {
  return getCollectionRef(`chats/${chatId}/messages`);
}

function createNewerMessagesQuery(chatId: string, instant: number) {
  return query(getMessagesRef(chatId), where('createdAt', '>', createTimestamp(instant)));
}

/** Returns the `pageSize` messages before `cursor`, or the newest ones without it. */
export async function fetchMessagePage(
  chatId: string,
  pageSize: number,
  cursor?: Message,
): Promise<MessagePage> {
  const newestPage = query(
    getMessagesRef(chatId),
    orderBy('createdAt', 'desc'),
    orderBy(documentId(), 'desc'),
    limit(pageSize),
  );
  const pageQuery = cursor
    ? query(newestPage, startAfter(createTimestamp(cursor.createdAt), cursor.id))
    : newestPage;
  const snapshot = await runRequest(() => getDocsFromServer(pageQuery));
  return {
    messages: parseDocuments(messageSchema, snapshot).reverse(),
    hasOlder: snapshot.size === pageSize,
  };
}

/** Emits the new, edited and deleted messages of any age that changed after `syncCursor`. */
export function subscribeToMessageChanges(
  chatId: string,
  syncCursor: number,
  { next, error }: Observer<Message[]>,
) {
  const isChanged = where('updatedAt', '>', createTimestamp(syncCursor - SYNC_OVERLAP_MS));
  return subscribeToQueryChanges(query(getMessagesRef(chatId), isChanged), messageSchema, {
    next: ({ changedItems }) => next([...changedItems.values()]),
    error,
  });
}

export function subscribeToMessage(
  chatId: string,
  messageId: string,
  observer: Observer<Message | null>,
) {
  return subscribeToDocument(doc(getMessagesRef(chatId), messageId), messageSchema, observer);
}

export function countMessagesAfter(chatId: string, instant: number, maxCount: number) {
  return countDocuments(query(createNewerMessagesQuery(chatId, instant), limit(maxCount)));
}

export function countUnreadMessages(chatId: string, readAt: number) {
  return countDocuments(
    query(
      createNewerMessagesQuery(chatId, readAt),
      where('senderId', '!=', getCurrentUserId()),
      limit(UNREAD_MAX_COUNT),
    ),
  );
}

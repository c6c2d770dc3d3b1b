import {
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  type Transaction,
  where,
} from 'firebase/firestore';

import {
  countDocuments,
  createCallable,
  createTimestamp,
  getCollectionRef,
  getDocumentRef,
  type Observer,
  subscribeToDocument,
  subscribeToQueryChanges,
} from '@/shared/firebase';
import { runRequest } from '@/shared/network';
import { getServices } from '@/shared/services';
import { getCurrentUserId } from '@/shared/session';
import { parseDocuments } from '@domain/documents';
import { SYNC_OVERLAP_MS } from '@domain/instants';
import {
  EMPTY_MESSAGE_FIELDS,
  type Message,
  messageSchema,
  type SetReactionInput,
} from '@domain/messages';

import type { MessagePage } from '../history/history';

const WRITE_TIMEOUT_MS = 10_000;
/** The badge shows "99+" from this count. */
const UNREAD_MAX_COUNT = 100;

export const setReaction = createCallable<SetReactionInput>('setReaction');

function getMessagesRef(chatId: string) {
  return getCollectionRef(`chats/${chatId}/messages`);
}

function getMessageRef(chatId: string, messageId: string) {
  return getDocumentRef(`chats/${chatId}/messages/${messageId}`);
}

function createNewerMessagesQuery(chatId: string, instant: number) {
  return query(getMessagesRef(chatId), where('createdAt', '>', createTimestamp(instant)));
}

/** Unlike `setDoc` and `updateDoc`, a failed transaction is not sent later from the SDK's own queue. */
function commitOnce(write: (transaction: Transaction) => Promise<unknown>): Promise<unknown> {
  return runRequest(
    () => runTransaction(getServices().db, write, { maxAttempts: 1 }),
    WRITE_TIMEOUT_MS,
  );
}

/** Writes the message unless an earlier attempt did. */
export function createMessage(chatId: string, { id, ...fields }: Message) {
  const messageRef = getMessageRef(chatId, id);
  return commitOnce(async (transaction) => {
    if ((await transaction.get(messageRef)).exists()) return;
    transaction.set(messageRef, {
      ...fields,
      createdAt: serverTimestamp(),
      updatedAt: serverTimestamp(),
    });
  });
}

function updateMessage(chatId: string, messageId: string, fields: object) {
  return commitOnce(async (transaction) =>
    transaction.update(getMessageRef(chatId, messageId), {
      ...fields,
      updatedAt: serverTimestamp(),
    }),
  );
}

export function editMessage(
  chatId: string,
  messageId: string,
  fields: Pick<Message, 'text' | 'mentionIds'>,
) {
  return updateMessage(chatId, messageId, { ...fields, editedAt: serverTimestamp() });
}

export function deleteMessage(chatId: string, messageId: string) {
  return updateMessage(chatId, messageId, { ...EMPTY_MESSAGE_FIELDS, deleted: true });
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
  return subscribeToDocument(getMessageRef(chatId, messageId), messageSchema, observer);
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

import { isDeepStrictEqual } from 'node:util';

import { type DocumentReference, GrpcStatus } from 'firebase-admin/firestore';

import { chatMemberSchema, chatSchema, createLastMessage } from '@domain/chats';
import { parseDocuments, parseOptionalDocument } from '@domain/documents';
import { messageSchema } from '@domain/messages';

import { getErrorCode } from '../shared/errors';
import { createTimestamp } from '../shared/timestamps';

/**
 * Recomputes a chat's `lastMessage` from the stored documents, so the order and the number of calls
 * do not matter. It writes with a precondition: a transaction's locks would delay the senders.
 */
export async function refreshLastMessage(chatRef: DocumentReference): Promise<void> {
  const chatSnapshot = await chatRef.get();
  const [newestMessages, latestReaders] = await Promise.all([
    chatRef.collection('messages').orderBy('createdAt', 'desc').limit(1).get(),
    // Of two members, at least one is not the sender.
    chatRef.collection('members').orderBy('lastReadAt', 'desc').limit(2).get(),
  ]);
  const chat = parseOptionalDocument(chatSchema, chatSnapshot);
  const [message] = parseDocuments(messageSchema, newestMessages);
  if (!chat || !message) return;

  const lastMessage = createLastMessage(message, parseDocuments(chatMemberSchema, latestReaders));
  if (isDeepStrictEqual(lastMessage, chat.lastMessage)) return;

  try {
    await chatRef.update(
      { lastMessage, lastMessageAt: createTimestamp(message.createdAt) },
      { lastUpdateTime: chatSnapshot.updateTime },
    );
  } catch (error) {
    if (getErrorCode(error) !== GrpcStatus.FAILED_PRECONDITION) throw error;
    await refreshLastMessage(chatRef);
  }
}

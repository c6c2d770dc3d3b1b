import type { Firestore } from 'firebase-admin/firestore';

import { type ChatMember, chatSchema } from '@domain/chats';
import { parseOptionalDocument } from '@domain/documents';
import { getFilePath } from '@domain/files';
import { type Message, messageSchema } from '@domain/messages';

import { deleteFile, markFileReferenced } from '../files';
import { getChatRef, getMessageRef } from './chatDocuments';
import { refreshLastMessage } from './lastMessage';
import { pushMessage } from './pushMessage';
import type { Services } from '../shared/services';

interface MessageWrite {
  chatId: string;
  messageId: string;
  isCreated: boolean;
}

/** Keeps the file of a message from expiring, and deletes it with the message. */
async function syncAttachmentFile(db: Firestore, chatId: string, message: Message): Promise<void> {
  const path = getFilePath(message.id);
  const isAttachmentFile = await db.runTransaction(async (transaction) => {
    const file = await transaction.get(db.doc(path));
    // The sender chooses the message's id, so it can equal the id of an unrelated file.
    const isMatch =
      file.get('purpose') === 'attachment' &&
      file.get('parentId') === chatId &&
      file.get('uploaderId') === message.senderId;
    if (isMatch && !message.deleted) markFileReferenced(db, transaction, path);
    return isMatch;
  });
  if (isAttachmentFile && message.deleted) await deleteFile(db, path);
}

/** Events arrive at least once and in any order, so this acts on the stored message, not the event's copy. */
export async function handleMessageWrite(
  services: Services,
  { chatId, messageId, isCreated }: MessageWrite,
): Promise<void> {
  const chatRef = getChatRef(services.db, chatId);
  await refreshLastMessage(chatRef);

  const snapshot = await getMessageRef(chatRef, messageId).get();
  const message = parseOptionalDocument(messageSchema, snapshot);
  if (!message || message.event) return;
  if (message.attachment || message.deleted) await syncAttachmentFile(services.db, chatId, message);
  if (isCreated && !message.deleted) await pushMessage(services, chatRef, message);
}

/** Sets `lastMessage.isRead`, so that the chat list shows a read receipt without reading members. */
export async function handleMemberUpdate(
  { db }: Services,
  { chatId, lastReadAt }: Pick<ChatMember, 'chatId' | 'lastReadAt'>,
): Promise<void> {
  const chatRef = getChatRef(db, chatId);
  const chat = parseOptionalDocument(chatSchema, await chatRef.get());
  if (chat?.lastMessage?.isRead && lastReadAt <= chat.lastMessageAt) return;
  await refreshLastMessage(chatRef);
}

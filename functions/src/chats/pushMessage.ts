import { millisecondsInWeek } from 'date-fns/constants';
import { type DocumentReference, GrpcStatus, Timestamp } from 'firebase-admin/firestore';

import { chatSchema } from '@domain/chats';
import { parseOptionalDocument } from '@domain/documents';
import type { Message } from '@domain/messages';

import { sendNotification } from '../notifications';
import { findEmployee } from '../shared/employees';
import { getErrorCode } from '../shared/errors';
import type { Services } from '../shared/services';

/** Returns false when an earlier delivery of the trigger created it. A TTL policy deletes it. */
async function createPushReceipt(chatRef: DocumentReference, messageId: string): Promise<boolean> {
  const expiresAt = Timestamp.fromMillis(Date.now() + millisecondsInWeek);
  try {
    await chatRef.collection('pushReceipts').doc(messageId).create({ expiresAt });
    return true;
  } catch (error) {
    if (getErrorCode(error) === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
}

/** Notifies the other members of a new message, at most once. */
export async function pushMessage(
  services: Services,
  chatRef: DocumentReference,
  { id, senderId, mentionIds }: Message,
): Promise<void> {
  const [chatSnapshot, sender] = await Promise.all([
    chatRef.get(),
    findEmployee(services.db, senderId),
  ]);
  const chat = parseOptionalDocument(chatSchema, chatSnapshot);
  if (!chat || !sender || !(await createPushReceipt(chatRef, id))) return;

  const recipientIds = chat.memberIds.filter((memberId) => memberId !== senderId);
  const mentionedIds = recipientIds.filter((memberId) => mentionIds.includes(memberId));
  const unmentionedIds = recipientIds.filter((memberId) => !mentionIds.includes(memberId));
  const content = { targetId: chat.id, actorName: sender.fullName };
  await Promise.all([
    sendNotification(services, mentionedIds, { ...content, type: 'chatMention' }),
    sendNotification(services, unmentionedIds, { ...content, type: 'chatMessage' }),
  ]);
}

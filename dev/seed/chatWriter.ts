import type { Firestore } from 'firebase-admin/firestore';

import { type Chat, createLastMessage } from '@domain/chats';
import type { Message } from '@domain/messages';
import { getChatRef, getMemberRef, getMessageRef } from '@functions/chats/chatDocuments';
import { createTimestamp } from '@functions/shared/timestamps';

interface ChatFixture extends Pick<Chat, 'id' | 'title' | 'memberIds'> {
  createdAt: number;
  /** Oldest first. */
  messages: Message[];
  /** The number of newest messages that a member has not read, by employee id. The default is 0. */
  unreadCounts: Record<string, number>;
}

/** Writes a chat as the functions would have left it. With a title it is a group of its first member. */
export async function writeChat(
  db: Firestore,
  { id: chatId, title, memberIds, createdAt, messages, unreadCounts }: ChatFixture,
): Promise<void> {
  const chatRef = getChatRef(db, chatId);
  const newestMessage = messages.at(-1);
  const members = memberIds.map((employeeId, index) => ({
    chatId,
    employeeId,
    isAdmin: title !== null && index === 0,
    lastReadAt: messages.at(-1 - (unreadCounts[employeeId] ?? 0))?.createdAt ?? 0,
  }));

  const batch = db.batch().set(chatRef, {
    kind: title === null ? 'direct' : 'group',
    title,
    createdBy: memberIds[0],
    memberIds,
    lastMessage: newestMessage ? createLastMessage(newestMessage, members) : null,
    lastMessageAt: createTimestamp(newestMessage?.createdAt ?? createdAt),
  });
  for (const member of members) {
    batch.set(getMemberRef(chatRef, member.employeeId), {
      ...member,
      joinedAt: createTimestamp(createdAt),
      lastReadAt: createTimestamp(member.lastReadAt),
    });
  }
  for (const { id, ...message } of messages) {
    batch.set(getMessageRef(chatRef, id), {
      ...message,
      editedAt: message.editedAt === null ? null : createTimestamp(message.editedAt),
      createdAt: createTimestamp(message.createdAt),
      updatedAt: createTimestamp(message.updatedAt),
    });
  }
  await batch.commit();
}

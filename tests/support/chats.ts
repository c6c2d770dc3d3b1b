import { randomUUID } from 'node:crypto';

import { millisecondsInMinute } from 'date-fns/constants';
import { FieldValue } from 'firebase-admin/firestore';

import { chatMemberSchema, chatSchema, getDirectChatId } from '@domain/chats';
import { parseDocument, parseDocuments } from '@domain/documents';
import { getFilePath } from '@domain/files';
import { EMPTY_MESSAGE_FIELDS, type Message, messageSchema } from '@domain/messages';
import { type NewFile, writeFile } from '@functions/files/fileStore';

import { db } from './backend';
import { createTestEmployee } from './employees';
import { createTestMessage } from './messages';
import { writeChat } from '../../dev/seed/chatWriter';

export const COLLEAGUE_NAME = 'Анна Орлова';
export const PDF_CONTENT = Buffer.from('%PDF-1.4 report');
export const PDF_ATTACHMENT = {
  kind: 'document',
  name: 'Report.pdf',
  contentType: 'application/pdf',
  sizeBytes: PDF_CONTENT.length,
} as const;

interface TestChatOptions {
  /** Makes the chat a group whose admin is the first member. */
  title?: string;
  /** Oldest first, a minute apart, and by default from the first member. */
  messages?: Partial<Message>[];
  unreadCounts?: Record<string, number>;
}

/** Writes a chat with a past, for which no trigger runs, and returns its id. */
export async function createTestChat(
  members: [{ id: string }, { id: string }, ...{ id: string }[]],
  { title, messages = [], unreadCounts = {} }: TestChatOptions = {},
) {
  const id = title ? randomUUID() : getDirectChatId(members[0].id, members[1].id);
  const createdAt = Date.now() - (messages.length + 2) * millisecondsInMinute;
  await writeChat(db, {
    id,
    title: title ?? null,
    memberIds: members.map((member) => member.id),
    createdAt,
    unreadCounts,
    messages: messages.map((fields, index) =>
      createTestMessage({
        senderId: members[0].id,
        createdAt: createdAt + (index + 1) * millisecondsInMinute,
        ...fields,
      }),
    ),
  });
  return id;
}

/** Creates two employees and their direct chat. A message is the colleague's unless it has `isOwn`. */
export async function createDirectChat(
  messages: (Partial<Message> & { isOwn?: boolean })[],
  unreadCount = 0,
) {
  const [employee, colleague] = await Promise.all([
    createTestEmployee(),
    createTestEmployee({ fullName: COLLEAGUE_NAME }),
  ]);
  const chatId = await createTestChat([colleague, employee], {
    messages: messages.map(({ isOwn, ...fields }) => ({
      ...fields,
      senderId: isOwn ? employee.id : colleague.id,
    })),
    unreadCounts: { [employee.id]: unreadCount },
  });
  return { employee, colleague, chatId };
}

/** Creates the group "Logistics" of three new employees. */
export async function createTestGroup(options: TestChatOptions = {}) {
  const [admin, member, newestMember] = await Promise.all([
    createTestEmployee(),
    createTestEmployee({ fullName: COLLEAGUE_NAME }),
    createTestEmployee({ fullName: 'Oliver Bennett' }),
  ]);
  const chatId = await createTestChat([admin, member, newestMember], {
    title: 'Logistics',
    ...options,
  });
  return { chatId, admin, member, newestMember };
}

/** Writes a message at the server's time, as another device would, and returns its id. */
export async function addTestMessage(
  chatId: string,
  sender: { id: string },
  { id = randomUUID(), ...fields }: Partial<Message>,
) {
  await db.doc(`chats/${chatId}/messages/${id}`).create({
    ...EMPTY_MESSAGE_FIELDS,
    ...fields,
    senderId: sender.id,
    createdAt: FieldValue.serverTimestamp(),
    updatedAt: FieldValue.serverTimestamp(),
  });
  return id;
}

/** Stores the file of `PDF_ATTACHMENT` and returns its id, which its message must have too. */
export async function uploadTestAttachment(file: Pick<NewFile, 'parentId' | 'uploaderId'>) {
  const fileId = randomUUID();
  const { name, contentType } = PDF_ATTACHMENT;
  const metadata = { ...file, purpose: 'attachment', name, contentType } as const;
  await writeFile(db, getFilePath(fileId), metadata, PDF_CONTENT);
  return fileId;
}

export async function readChat(chatId: string) {
  return parseDocument(chatSchema, await db.doc(`chats/${chatId}`).get());
}

export async function readMembers(chatId: string) {
  return parseDocuments(chatMemberSchema, await db.collection(`chats/${chatId}/members`).get());
}

export async function readMessages(chatId: string) {
  const snapshot = await db.collection(`chats/${chatId}/messages`).orderBy('createdAt').get();
  return parseDocuments(messageSchema, snapshot);
}

export async function readMessageTexts(chatId: string) {
  return (await readMessages(chatId)).map((message) => message.text);
}

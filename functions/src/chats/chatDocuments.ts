import { randomUUID } from 'node:crypto';

import {
  type DocumentReference,
  FieldValue,
  type Firestore,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';

import { getAccountStatus } from '@domain/access';
import type { Chat } from '@domain/chats';
import { parseOptionalDocument } from '@domain/documents';
import { employeeSchema } from '@domain/employees';
import { EMPTY_MESSAGE_FIELDS, type GroupEvent } from '@domain/messages';

import { getEmployeeRef } from '../shared/employees';
import { createError } from '../shared/errors';

export function getChatRef(db: Firestore, chatId: string) {
  return db.collection('chats').doc(chatId);
}

export function getMemberRef(chatRef: DocumentReference, employeeId: string) {
  return chatRef.collection('members').doc(employeeId);
}

export function getMessageRef(chatRef: DocumentReference, messageId: string) {
  return chatRef.collection('messages').doc(messageId);
}

export async function assertActiveEmployees(
  db: Firestore,
  transaction: Transaction,
  employeeIds: string[],
): Promise<void> {
  const snapshots = await transaction.getAll(...employeeIds.map((id) => getEmployeeRef(db, id)));
  for (const snapshot of snapshots) {
    const employee = parseOptionalDocument(employeeSchema, snapshot);
    if (!employee || getAccountStatus(employee) !== 'active') {
      const message = `Not an active employee: employeeId=${snapshot.id}`;
      throw createError('failed-precondition', 'colleagueUnavailable', message);
    }
  }
}

export function createMember(
  transaction: Transaction,
  chatRef: DocumentReference,
  member: { employeeId: string; isAdmin: boolean },
): void {
  transaction.create(getMemberRef(chatRef, member.employeeId), {
    ...member,
    chatId: chatRef.id,
    joinedAt: FieldValue.serverTimestamp(),
    lastReadAt: Timestamp.fromMillis(0),
  });
}

/** Creates a chat with its members. A group's creator is its admin. */
export function createChat(
  transaction: Transaction,
  chatRef: DocumentReference,
  chat: Pick<Chat, 'kind' | 'title' | 'createdBy' | 'memberIds'>,
): void {
  transaction.create(chatRef, {
    ...chat,
    lastMessage: null,
    lastMessageAt: FieldValue.serverTimestamp(),
  });
  for (const employeeId of chat.memberIds) {
    const isAdmin = chat.kind === 'group' && employeeId === chat.createdBy;
    createMember(transaction, chatRef, { employeeId, isAdmin });
  }
}

export function addGroupEvent(
  transaction: Transaction,
  chatRef: DocumentReference,
  actorId: string,
  event: GroupEvent,
): void {
  transaction.create(getMessageRef(chatRef, randomUUID()), {
    ...EMPTY_MESSAGE_FIELDS,
    senderId: actorId,
    event,
    createdAt: FieldValue.serverTimestamp(),
    updatedAt: FieldValue.serverTimestamp(),
  });
}

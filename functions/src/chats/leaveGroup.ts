import type { Firestore } from 'firebase-admin/firestore';

import { chatSchema, leaveGroupSchema } from '@domain/chats';
import { parseDocument, parseDocuments } from '@domain/documents';

import { addGroupEvent, getChatRef, getMemberRef } from './chatDocuments';
import { defineCallable } from '../shared/callable';
import { createError } from '../shared/errors';
import type { Services } from '../shared/services';

/** A group has one admin. When the admin leaves, the longest-standing member succeeds them. */
function endMembership(db: Firestore, chatId: string, employeeId: string): Promise<void> {
  const chatRef = getChatRef(db, chatId);
  return db.runTransaction(async (transaction) => {
    const member = await transaction.get(getMemberRef(chatRef, employeeId));
    if (!member.exists) return;
    const chat = parseDocument(chatSchema, await transaction.get(chatRef));
    if (chat.kind !== 'group') {
      throw createError('invalid-argument', 'invalidInput', `Not a group: chatId=${chatId}`);
    }

    const memberIds = chat.memberIds.filter((id) => id !== employeeId);
    const newAdminId = member.get('isAdmin') === true ? (memberIds[0] ?? null) : null;
    transaction.update(chatRef, { memberIds });
    transaction.delete(member.ref);
    if (newAdminId) transaction.update(getMemberRef(chatRef, newAdminId), { isAdmin: true });
    addGroupEvent(transaction, chatRef, employeeId, { type: 'left', newAdminId });
  });
}

export const leaveGroup = defineCallable(
  { role: 'employee', schema: leaveGroupSchema },
  ({ db, caller }, { chatId }) => endMembership(db, chatId, caller.id),
);

/** Takes a deactivated employee out of every group. Their direct chats remain. */
export async function leaveAllGroups({ db }: Services, employeeId: string): Promise<void> {
  const snapshot = await db
    .collection('chats')
    .where('memberIds', 'array-contains', employeeId)
    .get();
  const groups = parseDocuments(chatSchema, snapshot).filter((chat) => chat.kind === 'group');
  await Promise.all(groups.map((group) => endMembership(db, group.id, employeeId)));
}

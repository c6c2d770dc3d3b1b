import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import {
  addGroupMembersSchema,
  type Chat,
  chatSchema,
  createGroupSchema,
  GROUP_MAX_MEMBER_COUNT,
  GROUP_MIN_MEMBER_COUNT,
  removeGroupMemberSchema,
  renameGroupSchema,
} from '@domain/chats';
import { parseDocument, parseOptionalDocument } from '@domain/documents';

import {
  addGroupEvent,
  assertActiveEmployees,
  createChat,
  createMember,
  getChatRef,
  getMemberRef,
} from './chatDocuments';
import { type CallerContext, defineCallable } from '../shared/callable';
import { createError, createPermissionError } from '../shared/errors';

function assertMinMemberCount(memberCount: number): void {
  if (memberCount >= GROUP_MIN_MEMBER_COUNT) return;
  const message = `Too few members: memberCount=${memberCount}, min=${GROUP_MIN_MEMBER_COUNT}`;
  throw createError('failed-precondition', 'groupTooSmall', message);
}

function assertMaxMemberCount(memberCount: number): void {
  if (memberCount <= GROUP_MAX_MEMBER_COUNT) return;
  const message = `Too many members: memberCount=${memberCount}, max=${GROUP_MAX_MEMBER_COUNT}`;
  throw createError('failed-precondition', 'groupTooLarge', message);
}

/** Runs `update` in a transaction, or throws unless the caller is the group's admin. */
function updateAsGroupAdmin(
  { db, caller }: CallerContext,
  chatId: string,
  update: (
    transaction: Transaction,
    chatRef: DocumentReference,
    chat: Chat,
  ) => Promise<void> | void,
): Promise<void> {
  const chatRef = getChatRef(db, chatId);
  return db.runTransaction(async (transaction) => {
    const member = await transaction.get(getMemberRef(chatRef, caller.id));
    if (member.get('isAdmin') !== true) {
      throw createPermissionError(`Caller is not the group's admin: chatId=${chatId}`);
    }
    await update(transaction, chatRef, parseDocument(chatSchema, await transaction.get(chatRef)));
  });
}

export const createGroup = defineCallable(
  { role: 'employee', schema: createGroupSchema },
  async ({ db, caller }, { chatId, title, memberIds: otherMemberIds }) => {
    const memberIds = [...new Set([caller.id, ...otherMemberIds])];
    assertMinMemberCount(memberIds.length);
    assertMaxMemberCount(memberIds.length);
    const chatRef = getChatRef(db, chatId);

    await db.runTransaction(async (transaction) => {
      const existingChat = parseOptionalDocument(chatSchema, await transaction.get(chatRef));
      if (existingChat?.createdBy === caller.id) return;
      if (existingChat) throw createPermissionError(`Chat has another creator: chatId=${chatId}`);
      await assertActiveEmployees(db, transaction, memberIds);

      createChat(transaction, chatRef, { kind: 'group', title, createdBy: caller.id, memberIds });
      addGroupEvent(transaction, chatRef, caller.id, { type: 'created', title });
    });
  },
);

export const renameGroup = defineCallable(
  { role: 'employee', schema: renameGroupSchema },
  (context, { chatId, title }) =>
    updateAsGroupAdmin(context, chatId, (transaction, chatRef, chat) => {
      if (chat.title === title) return;
      transaction.update(chatRef, { title });
      addGroupEvent(transaction, chatRef, context.caller.id, { type: 'renamed', title });
    }),
);

export const addGroupMembers = defineCallable(
  { role: 'employee', schema: addGroupMembersSchema },
  (context, { chatId, memberIds }) =>
    updateAsGroupAdmin(context, chatId, async (transaction, chatRef, chat) => {
      const employeeIds = [...new Set(memberIds)].filter((id) => !chat.memberIds.includes(id));
      if (employeeIds.length === 0) return;
      assertMaxMemberCount(chat.memberIds.length + employeeIds.length);
      await assertActiveEmployees(context.db, transaction, employeeIds);

      transaction.update(chatRef, { memberIds: [...chat.memberIds, ...employeeIds] });
      for (const employeeId of employeeIds) {
        createMember(transaction, chatRef, { employeeId, isAdmin: false });
      }
      addGroupEvent(transaction, chatRef, context.caller.id, { type: 'added', employeeIds });
    }),
);

export const removeGroupMember = defineCallable(
  { role: 'employee', schema: removeGroupMemberSchema },
  (context, { chatId, memberId }) =>
    updateAsGroupAdmin(context, chatId, (transaction, chatRef, chat) => {
      const adminId = context.caller.id;
      if (memberId === adminId) {
        const message = 'memberId equals the id of the caller: call leaveGroup instead';
        throw createError('invalid-argument', 'invalidInput', message);
      }
      if (!chat.memberIds.includes(memberId)) return;
      assertMinMemberCount(chat.memberIds.length - 1);

      transaction.update(chatRef, { memberIds: chat.memberIds.filter((id) => id !== memberId) });
      transaction.delete(getMemberRef(chatRef, memberId));
      addGroupEvent(transaction, chatRef, adminId, { type: 'removed', employeeIds: [memberId] });
    }),
);

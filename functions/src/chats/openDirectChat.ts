import { getDirectChatId, openDirectChatSchema } from '@domain/chats';

import { assertActiveEmployees, createChat, getChatRef } from './chatDocuments';
import { defineCallable } from '../shared/callable';
import { createError } from '../shared/errors';

/** Creates the caller's direct chat with `peerId`, unless it exists. */
export const openDirectChat = defineCallable(
  { role: 'employee', schema: openDirectChatSchema },
  async ({ db, caller }, { peerId }) => {
    if (peerId === caller.id) {
      throw createError('invalid-argument', 'invalidInput', 'peerId equals the id of the caller');
    }
    const chatRef = getChatRef(db, getDirectChatId(caller.id, peerId));

    await db.runTransaction(async (transaction) => {
      if ((await transaction.get(chatRef)).exists) return;
      await assertActiveEmployees(db, transaction, [peerId]);
      createChat(transaction, chatRef, {
        kind: 'direct',
        title: null,
        createdBy: caller.id,
        memberIds: [caller.id, peerId],
      });
    });
  },
);

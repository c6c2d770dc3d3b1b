import { FieldValue } from 'firebase-admin/firestore';

import { parseOptionalDocument } from '@domain/documents';
import { messageSchema, replaceReaction, setReactionSchema } from '@domain/messages';

import { getChatRef, getMemberRef, getMessageRef } from './chatDocuments';
import { defineCallable } from '../shared/callable';
import { createNotFoundError, createPermissionError } from '../shared/errors';

export const setReaction = defineCallable(
  { role: 'employee', schema: setReactionSchema },
  async ({ db, caller }, { chatId, messageId, reaction }) => {
    const chatRef = getChatRef(db, chatId);
    if (!(await getMemberRef(chatRef, caller.id).get()).exists) {
      throw createPermissionError(`Caller is not a member: chatId=${chatId}`);
    }

    const messageRef = getMessageRef(chatRef, messageId);
    await db.runTransaction(async (transaction) => {
      const message = parseOptionalDocument(messageSchema, await transaction.get(messageRef));
      if (!message || message.deleted || message.event) throw createNotFoundError(messageRef.path);
      transaction.update(messageRef, {
        reactions: replaceReaction(message.reactions, caller.id, reaction),
        updatedAt: FieldValue.serverTimestamp(),
      });
    });
  },
);

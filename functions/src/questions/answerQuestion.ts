import { FieldValue } from 'firebase-admin/firestore';

import { answerQuestionSchema } from '@domain/questions';

import { addInboxNotification, sendNotification } from '../notifications';
import { getQuestionRef, requireQuestion } from './questionStore';
import { defineCallable } from '../shared/callable';
import { createError } from '../shared/errors';

/** The first answer stands. Repeating it succeeds and notifies nobody. */
export const answerQuestion = defineCallable(
  { role: 'manager', schema: answerQuestionSchema },
  async (context, { questionId, answer }) => {
    const { db, caller } = context;
    const questionRef = getQuestionRef(db, questionId);
    const notification = { type: 'questionAnswered', targetId: questionId } as const;

    const recipientIds = await db.runTransaction(async (transaction) => {
      const question = requireQuestion(await transaction.get(questionRef));
      if (question.answeredBy === caller.id && question.answer === answer) return [];
      if (question.status === 'answered') {
        const message = `Question already has an answer: questionId=${questionId}`;
        throw createError('failed-precondition', 'questionAlreadyAnswered', message);
      }

      transaction.update(questionRef, {
        status: 'answered',
        answer,
        answeredBy: caller.id,
        answeredAt: FieldValue.serverTimestamp(),
      });
      addInboxNotification(db, transaction, question.authorId, notification);
      return [question.authorId];
    });

    await sendNotification(context, recipientIds, notification);
  },
);

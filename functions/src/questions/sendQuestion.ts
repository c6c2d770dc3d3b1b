import { isDeepStrictEqual } from 'node:util';

import { millisecondsInDay } from 'date-fns/constants';
import { FieldValue } from 'firebase-admin/firestore';

import { getCalendarDate } from '@domain/calendarDates';
import { type Question, QUESTION_MAX_SENDS_PER_DAY, sendQuestionSchema } from '@domain/questions';

import { getQuestionRef, requireQuestion } from './questionStore';
import { defineCallable } from '../shared/callable';
import { readCompany } from '../shared/company';
import { createError, createPermissionError } from '../shared/errors';
import { consumeRateLimit, type RateLimit } from '../shared/rateLimit';

const SEND_LIMIT: RateLimit = {
  name: 'sendQuestion',
  maxCallCount: QUESTION_MAX_SENDS_PER_DAY,
  windowMs: millisecondsInDay,
  reason: 'rateLimited',
};

/** A retry that switches `anonymous` on must not report success for the stored, signed question. */
function assertIsRetry(question: Question, content: Partial<Question>, callerId: string) {
  if (question.authorId !== callerId) {
    throw createPermissionError(`Question belongs to another employee: questionId=${question.id}`);
  }
  if (!isDeepStrictEqual({ ...question, ...content }, question)) {
    const message = `Question exists with other content: questionId=${question.id}`;
    throw createError('already-exists', 'questionAlreadySent', message);
  }
}

export const sendQuestion = defineCallable(
  { role: 'employee', schema: sendQuestionSchema },
  async ({ db, caller }, { questionId, ...content }) => {
    const { timeZone } = await readCompany(db);

    await db.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(getQuestionRef(db, questionId));
      if (snapshot.exists) return assertIsRetry(requireQuestion(snapshot), content, caller.id);

      await consumeRateLimit(db, transaction, SEND_LIMIT, caller.id);
      transaction.create(snapshot.ref, {
        ...content,
        authorId: caller.id,
        status: 'sent',
        answer: null,
        answeredBy: null,
        answeredAt: null,
        createdOn: getCalendarDate(Date.now(), timeZone),
        createdAt: FieldValue.serverTimestamp(),
      });
    });
  },
);

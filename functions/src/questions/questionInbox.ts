import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import {
  getQuestionSchema,
  type InboxQuestion,
  inboxQuestionSchema,
  listQuestionsSchema,
  QUESTION_LIST_MAX_COUNT,
  type QuestionStatus,
} from '@domain/questions';

import { getQuestionRef, requireQuestion } from './questionStore';
import { defineCallable } from '../shared/callable';

/** Parsing drops every field that `inboxQuestionSchema` does not list. */
function createInboxQuestion(snapshot: DocumentSnapshot): InboxQuestion {
  const question = requireQuestion(snapshot);
  const authorId = question.anonymous ? null : question.authorId;
  return inboxQuestionSchema.parse({ ...question, authorId });
}

/** Never ordered by `createdAt`: the position within a day would reveal when a question was sent. */
function createInboxQuery(db: Firestore, status: QuestionStatus) {
  const query = db.collection('questions').where('status', '==', status);
  return status === 'sent' ? query.orderBy('createdOn') : query.orderBy('answeredAt', 'desc');
}

export const listQuestions = defineCallable(
  { role: 'manager', schema: listQuestionsSchema },
  async ({ db }, { status, limitCount }) => {
    const snapshot = await createInboxQuery(db, status).limit(limitCount).get();
    return snapshot.docs.map(createInboxQuestion);
  },
);

export const getQuestion = defineCallable(
  { role: 'manager', schema: getQuestionSchema },
  async ({ db }, { questionId }) => createInboxQuestion(await getQuestionRef(db, questionId).get()),
);

export const countUnansweredQuestions = defineCallable(
  { role: 'manager', schema: z.null() },
  async ({ db }) => {
    const snapshot = await createInboxQuery(db, 'sent')
      .limit(QUESTION_LIST_MAX_COUNT)
      .count()
      .get();
    return snapshot.data().count;
  },
);

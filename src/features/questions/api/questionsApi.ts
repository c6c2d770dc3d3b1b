import { limit, orderBy, query, where } from 'firebase/firestore';

import {
  createCallable,
  getCollectionRef,
  getDocumentRef,
  type Observer,
  subscribeToDocument,
  subscribeToQuery,
} from '@/shared/firebase';
import { getCurrentUserId } from '@/shared/session';
import {
  type AnswerQuestionInput,
  type GetQuestionInput,
  type InboxQuestion,
  type ListQuestionsInput,
  type Question,
  questionSchema,
  type SendQuestionInput,
} from '@domain/questions';

export const sendQuestion = createCallable<SendQuestionInput>('sendQuestion');
export const listQuestions = createCallable<ListQuestionsInput, InboxQuestion[]>('listQuestions');
export const getQuestion = createCallable<GetQuestionInput, InboxQuestion>('getQuestion');
export const answerQuestion = createCallable<AnswerQuestionInput>('answerQuestion');
export const countUnansweredQuestions = createCallable<void, number>('countUnansweredQuestions');

export function subscribeToOwnQuestions(limitCount: number, observer: Observer<Question[]>) {
  const questionsQuery = query(
    getCollectionRef('questions'),
    where('authorId', '==', getCurrentUserId()),
    orderBy('createdAt', 'desc'),
    limit(limitCount),
  );
  return subscribeToQuery(questionsQuery, questionSchema, observer);
}

export function subscribeToOwnQuestion(questionId: string, observer: Observer<Question | null>) {
  return subscribeToDocument(getDocumentRef(`questions/${questionId}`), questionSchema, observer);
}

import { useCallback } from 'react';

import {
  subscribeToPromise,
  useFetch,
  usePagedSubscription,
  useRefreshOnFocus,
} from '@/shared/data';
import {
  type InboxQuestion,
  QUESTION_LIST_MAX_COUNT,
  type QuestionStatus,
} from '@domain/questions';

import { getQuestion, listQuestions } from '../api/questionsApi';

export function useQuestionInbox(status: QuestionStatus) {
  const questions = usePagedSubscription<InboxQuestion>(
    useCallback(
      (requestedCount, observer) => {
        const limitCount = Math.min(requestedCount, QUESTION_LIST_MAX_COUNT);
        return subscribeToPromise(listQuestions({ status, limitCount }), observer);
      },
      [status],
    ),
  );
  useRefreshOnFocus(questions.refresh);
  return questions;
}

export function useInboxQuestion(questionId: string) {
  return useFetch(useCallback(() => getQuestion({ questionId }), [questionId]));
}

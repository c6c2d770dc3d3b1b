import { useCallback } from 'react';

import {
  type Resource,
  useCachedItem,
  useCachedList,
  usePagedSubscription,
  useSubscription,
} from '@/shared/data';
import type { Question } from '@domain/questions';

import { subscribeToOwnQuestion, subscribeToOwnQuestions } from '../api/questionsApi';
import { ownQuestionsCache } from '../store/ownQuestionsCache';

export function useOwnQuestions() {
  return useCachedList(ownQuestionsCache, usePagedSubscription(subscribeToOwnQuestions));
}

export function useOwnQuestion(questionId: string): Resource<Question | null> {
  const resource = useSubscription<Question | null>(
    useCallback((observer) => subscribeToOwnQuestion(questionId, observer), [questionId]),
  );
  return useCachedItem(ownQuestionsCache, questionId, resource);
}

import { useCallback } from 'react';
import { useStore } from 'zustand';

import { type Resource, useCachedList, usePagedSubscription, useSubscription } from '@/shared/data';
import type { Question } from '@domain/questions';

import { subscribeToOwnQuestion, subscribeToOwnQuestions } from '../api/questionsApi';
import { ownQuestionsCache } from '../store/ownQuestionsCache';

export function useOwnQuestions() {
  return useCachedList(ownQuestionsCache, usePagedSubscription(subscribeToOwnQuestions));
}

export function useOwnQuestion(questionId: string): Resource<Question | null> {
  const cachedQuestion = useStore(ownQuestionsCache).items?.find(({ id }) => id === questionId);
  const { data = cachedQuestion, ...resource } = useSubscription<Question | null>(
    useCallback((observer) => subscribeToOwnQuestion(questionId, observer), [questionId]),
  );
  return { ...resource, data };
}

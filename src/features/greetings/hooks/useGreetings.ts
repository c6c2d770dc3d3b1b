import { useCallback } from 'react';

import { useCachedList, usePagedSubscription, useSubscription } from '@/shared/data';
import { getGreetableDates } from '@domain/birthdays';
import type { Greeting } from '@domain/greetings';

import { useCompanyDate } from './useCompanyDate';
import { subscribeToReceivedGreetings, subscribeToSentGreetings } from '../api/greetingsApi';
import { receivedGreetingsCache, sentGreetingsCache } from '../store/greetingCaches';

export function useReceivedGreetings() {
  return useCachedList(receivedGreetingsCache, usePagedSubscription(subscribeToReceivedGreetings));
}

/** The employee's greetings for the birthdays that can still be greeted. */
export function useSentGreetings(): readonly Greeting[] {
  const today = useCompanyDate();
  const resource = useSubscription<Greeting[]>(
    useCallback(
      (observer) => subscribeToSentGreetings(getGreetableDates(today), observer),
      [today],
    ),
  );
  return useCachedList(sentGreetingsCache, resource).data ?? [];
}

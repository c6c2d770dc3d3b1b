import { useCallback, useState } from 'react';

import type { Observer, Unsubscribe } from '../firebase';
import { type Resource, useSubscription } from './useSubscription';

const PAGE_SIZE = 20;

export interface ListResource<T> extends Resource<readonly T[]> {
  /** Undefined when the list has no further page. */
  loadMore?: () => void;
  isLoadingMore?: boolean;
}

interface LoadedRange<T> {
  items: T[];
  limitCount: number;
}

/** Holds one live query whose limit grows by a page on each `loadMore`. `subscribe` must be memoized. */
export function usePagedSubscription<T>(
  subscribe: (limitCount: number, observer: Observer<T[]>) => Unsubscribe,
): ListResource<T> {
  const [requestedRange, setRequestedRange] = useState({ subscribe, limitCount: PAGE_SIZE });
  const limitCount = requestedRange.subscribe === subscribe ? requestedRange.limitCount : PAGE_SIZE;

  const subscribeToRange = useCallback(
    ({ next, error }: Observer<LoadedRange<T>>) =>
      subscribe(limitCount, { next: (items) => next({ items, limitCount }), error }),
    [subscribe, limitCount],
  );
  const { data: range, ...resource } = useSubscription(subscribeToRange, subscribe);

  const hasMore = range !== undefined && range.items.length >= limitCount;
  return {
    ...resource,
    data: range?.items,
    isLoadingMore: range !== undefined && range.limitCount < limitCount && !resource.error,
    loadMore: hasMore
      ? () => setRequestedRange({ subscribe, limitCount: limitCount + PAGE_SIZE })
      : undefined,
  };
}

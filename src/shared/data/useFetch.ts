import { useCallback } from 'react';

import type { Observer, Unsubscribe } from '../firebase';
import { type Resource, useSubscription } from './useSubscription';

export function subscribeToPromise<T>(promise: Promise<T>, observer: Observer<T>): Unsubscribe {
  let activeObserver: Observer<T> | undefined = observer;
  promise.then(
    (value) => activeObserver?.next(value),
    (error: unknown) => activeObserver?.error(error),
  );
  return () => {
    activeObserver = undefined;
  };
}

/** Loads a value that has no listener, such as a count or a function's result. `fetchData` must be memoized. */
export function useFetch<T>(fetchData: () => Promise<T>): Resource<T> {
  return useSubscription(
    useCallback((observer: Observer<T>) => subscribeToPromise(fetchData(), observer), [fetchData]),
  );
}

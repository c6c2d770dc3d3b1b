import { useCallback, useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { DomainError } from '@domain/errors';

import { reportError } from '../errors';
import type { Observer, Unsubscribe } from '../firebase';
import { REQUEST_TIMEOUT_MS, useIsOnline } from '../network';

export interface Resource<T> {
  /** Undefined until the first value arrives. It keeps the last value after an error. */
  data: T | undefined;
  error: unknown;
  isRefreshing: boolean;
  /** Subscribes again, for a retry or pull to refresh. */
  refresh: () => void;
}

interface Result<T> {
  dataKey: unknown;
  attemptIndex: number;
  data?: T;
  error?: unknown;
}

/**
 * Holds a subscription while the component is mounted. `subscribe` must be memoized. The data
 * resets when `dataKey` changes, which by default is whenever `subscribe` does.
 */
export function useSubscription<T>(
  subscribe: (observer: Observer<T>) => Unsubscribe,
  dataKey: unknown = subscribe,
): Resource<T> {
  const isOnline = useIsOnline();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [result, setResult] = useState<Result<T>>();

  useEffect(() => {
    function handleError(error: unknown) {
      clearTimeout(timer);
      reportError(error);
      setResult((previous) => ({
        dataKey,
        attemptIndex,
        data: previous?.dataKey === dataKey ? previous?.data : undefined,
        error,
      }));
    }

    // A listener reports no error when the backend is unreachable; it recovers by itself later.
    const timer = isOnline
      ? setTimeout(
          handleError,
          REQUEST_TIMEOUT_MS,
          new DomainError('unreachable', 'No first value'),
        )
      : setTimeout(handleError, 0, new DomainError('offline', 'The device is offline'));
    const unsubscribe = subscribe({
      next(data) {
        clearTimeout(timer);
        const nextResult = { dataKey, attemptIndex, data };
        setResult((previous) => (shallow(previous, nextResult) ? previous : nextResult));
      },
      error: handleError,
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [subscribe, dataKey, attemptIndex, isOnline]);

  const currentResult = result?.dataKey === dataKey ? result : undefined;
  const isRefreshing = currentResult !== undefined && currentResult.attemptIndex !== attemptIndex;
  return {
    data: currentResult?.data,
    error: isRefreshing ? undefined : currentResult?.error,
    isRefreshing,
    refresh: useCallback(() => setAttemptIndex((index) => index + 1), []),
  };
}

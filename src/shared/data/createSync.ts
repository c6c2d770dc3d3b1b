import { useEffect } from 'react';
import { create } from 'zustand';

import { type Resource, useSubscription } from './useSubscription';
import type { Observer, Unsubscribe } from '../firebase';

/**
 * For a subscription that fills a store for the whole sign-in. One component runs it with `useSync`;
 * screens read its state with `useSyncState`, whose `data` is true once the server has answered.
 */
export function createSync(subscribe: (observer: Observer<true>) => Unsubscribe) {
  const useSyncState = create<Resource<true>>(() => ({
    data: undefined,
    error: undefined,
    isRefreshing: false,
    refresh: () => undefined,
  }));

  function useSync(): void {
    const { data, error, isRefreshing, refresh } = useSubscription(subscribe);
    useEffect(
      () => useSyncState.setState({ data, error, isRefreshing, refresh }),
      [data, error, isRefreshing, refresh],
    );
  }

  return { useSync, useSyncState };
}

import { useEffect } from 'react';
import { create } from 'zustand';

import { getAccountSignal } from '@/shared/accountScope';
import { type Resource, useSubscription } from '@/shared/data';
import type { Observer, Unsubscribe } from '@/shared/firebase';

import { fetchContactPage, subscribeToContactChanges } from '../api/directoryApi';
import { mergeContacts, useDirectoryStore } from '../store/directoryStore';

/** The state of the one running sync, for the lists that show the directory. */
export const useDirectorySyncStore = create<Omit<Resource<never>, 'data'>>(() => ({
  error: undefined,
  isRefreshing: false,
  refresh: () => undefined,
}));

/** The first download goes page by page: one snapshot of 10,000 documents would block the UI. */
async function downloadDirectory(isCancelled: () => boolean): Promise<void> {
  const { syncCursor } = useDirectoryStore.getState();
  let page: Awaited<ReturnType<typeof fetchContactPage>> | undefined;
  do {
    page = await fetchContactPage(syncCursor, page?.nextPageStart);
    if (isCancelled()) return;
    mergeContacts(page.contacts);
  } while (page.nextPageStart);
  useDirectoryStore.setState({ isComplete: true });
}

function syncDirectory({ next, error }: Observer<true>): Unsubscribe {
  const accountSignal = getAccountSignal();
  let isStopped = false;
  let unsubscribe: Unsubscribe | undefined;
  const isCancelled = () => isStopped || accountSignal.aborted;

  async function startSync() {
    if (!useDirectoryStore.getState().isComplete) await useDirectoryStore.persist.rehydrate();
    if (!useDirectoryStore.getState().isComplete) await downloadDirectory(isCancelled);
    if (isCancelled()) return;
    unsubscribe = subscribeToContactChanges(useDirectoryStore.getState().syncCursor, {
      next(contacts) {
        mergeContacts(contacts);
        next(true);
      },
      error,
    });
  }

  startSync().catch((syncError: unknown) => isCancelled() || error(syncError));
  return () => {
    isStopped = true;
    unsubscribe?.();
  };
}

/** Keeps the device's copy of the directory current while an employee is signed in. */
export function useDirectorySync(): void {
  const { error, isRefreshing, refresh } = useSubscription(syncDirectory);
  useEffect(
    () => useDirectorySyncStore.setState({ error, isRefreshing, refresh }),
    [error, isRefreshing, refresh],
  );
}

import { getAccountSignal } from '@/shared/accountScope';
import { createSync } from '@/shared/data';
import type { Observer, Unsubscribe } from '@/shared/firebase';

import { fetchContactPage, subscribeToContactChanges } from '../api/directoryApi';
import { loadDirectory, saveContacts } from '../store/directoryStorage';
import { useDirectoryStore } from '../store/directoryStore';

/** The first download goes page by page: one snapshot of 10,000 documents would block the UI. */
async function downloadDirectory(isCancelled: () => boolean): Promise<void> {
  const { syncCursor } = useDirectoryStore.getState();
  let page: Awaited<ReturnType<typeof fetchContactPage>> | undefined;
  do {
    page = await fetchContactPage(syncCursor, page?.nextPageStart);
    if (isCancelled()) return;
    saveContacts(page.contacts, { isComplete: !page.nextPageStart });
  } while (page.nextPageStart);
}

function syncDirectory({ next, error }: Observer<true>): Unsubscribe {
  const accountSignal = getAccountSignal();
  let isStopped = false;
  let unsubscribe: Unsubscribe | undefined;
  const isCancelled = () => isStopped || accountSignal.aborted;

  async function startSync() {
    await loadDirectory();
    if (!useDirectoryStore.getState().isComplete) await downloadDirectory(isCancelled);
    if (isCancelled()) return;
    unsubscribe = subscribeToContactChanges(useDirectoryStore.getState().syncCursor, {
      next(contacts) {
        saveContacts(contacts, { isComplete: true });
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
export const { useSync: useDirectorySync, useSyncState: useDirectorySyncState } =
  createSync(syncDirectory);

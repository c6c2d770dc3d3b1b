import type { z } from 'zod';
import { create } from 'zustand';
import { persist, type PersistStorage, type StorageValue } from 'zustand/middleware';

import { DomainError } from '@domain/errors';

import { addAccountCleanupTask, getAccountSignal } from '../accountScope';
import { showError } from '../feedback';
import { encryptedStorage } from './encryptedStorage';

type Scope = 'account' | 'device';

interface PersistedStoreOptions<State> {
  name: string;
  /** Increment it with each change of the stored shape, and convert the old one in `migrate`. */
  version: number;
  schema: z.ZodType<State>;
  initialState: NoInfer<State>;
  /** An `account` store, the default, is cleared on sign-out. */
  scope?: Scope;
  /** Returns the part of a growing state that is written to the device. */
  limitState?: (state: NoInfer<State>) => NoInfer<State>;
  migrate?: (storedState: unknown, storedVersion: number) => unknown;
  /** Keeps a large store out of start-up. Its owner awaits `hydrateOnce` before any write. */
  isHydrationDeferred?: boolean;
}

const startupHydrators: (() => Promise<void> | void)[] = [];
const accountStoreResetters: (() => void)[] = [];
const deferredHydrations = new Map<object, Promise<void> | void>();

addAccountCleanupTask(() => {
  deferredHydrations.clear();
  accountStoreResetters.forEach((resetStore) => resetStore());
  return encryptedStorage.removeItemsWithPrefix('account.');
});

function createStorage(scope: Scope): PersistStorage<unknown> {
  let latestValue: StorageValue<unknown> | undefined;
  return {
    async getItem(key) {
      const accountSignal = getAccountSignal();
      const json = await encryptedStorage.getItem(key);
      if (json === null || (scope === 'account' && accountSignal.aborted)) return null;
      return JSON.parse(json) as StorageValue<unknown>;
    },
    // Of the states that wait for their turn, only the newest is serialized and written.
    setItem(key, value) {
      latestValue = value;
      encryptedStorage
        .setItemLazily(key, () => (value === latestValue ? JSON.stringify(value) : null))
        .catch(() => showError(new DomainError('storageWriteFailed', `Write failed: key=${key}`)));
    },
    removeItem: encryptedStorage.removeItem,
  };
}

/** Creates a zustand store that is encrypted on the device, versioned and validated on load. */
export function createPersistedStore<State extends object>({
  name,
  version,
  schema,
  initialState,
  scope = 'account',
  limitState = (state) => state,
  migrate,
  isHydrationDeferred = false,
}: PersistedStoreOptions<State>) {
  const key = `${scope}.${name}`;
  const store = create<State>()(
    persist<State, [], [], unknown>(() => initialState, {
      name: key,
      version,
      migrate,
      storage: createStorage(scope),
      skipHydration: true,
      partialize: limitState,
      merge: (storedState, currentState) =>
        storedState === undefined ? currentState : schema.parse(storedState),
      // The original error is dropped: a JSON syntax error quotes the stored text.
      onRehydrateStorage: () => (_state, error) => {
        if (!error) return;
        showError(new DomainError('storageReadFailed', `Read failed: key=${key}`));
      },
    }),
  );

  if (!isHydrationDeferred) startupHydrators.push(store.persist.rehydrate);
  if (scope === 'account') accountStoreResetters.push(() => store.setState(initialState, true));
  return store;
}

export async function hydrateStores(): Promise<void> {
  await Promise.all(startupHydrators.map(async (hydrateStore) => hydrateStore()));
}

/** Reads a deferred store from the device, once for each sign-in. */
export async function hydrateOnce(store: {
  persist: { rehydrate: () => Promise<void> | void };
}): Promise<void> {
  if (!deferredHydrations.has(store)) deferredHydrations.set(store, store.persist.rehydrate());
  await deferredHydrations.get(store);
}

import {
  readChunkedValue,
  removeChunkedValue,
  removeMatchingKeys,
  writeChunkedValue,
} from './chunkedStorage';
import { decryptText, encryptText } from './cipher';

let lastOperation: Promise<unknown> = Promise.resolve();

/** Runs operations in call order, so an older write never lands after a newer one or a sign-out. */
function enqueueOperation<T>(operation: () => Promise<T>): Promise<T> {
  const result = lastOperation.then(operation);
  lastOperation = result.catch(() => undefined);
  return result;
}

async function writeValue(key: string, value: string): Promise<void> {
  await writeChunkedValue(key, await encryptText(value));
}

export const encryptedStorage = {
  getItem: (key: string) =>
    enqueueOperation(async () => {
      const encryptedText = await readChunkedValue(key);
      return encryptedText === null ? null : decryptText(encryptedText);
    }),

  setItem: (key: string, value: string) => enqueueOperation(() => writeValue(key, value)),

  /**
   * Calls `getValue` when the write's turn comes, and not in the current task: serializing a large
   * state would delay the frame that shows it. A null value skips the write.
   */
  setItemLazily(key: string, getValue: () => string | null) {
    const nextTask = new Promise((resolve) => setTimeout(resolve));
    return enqueueOperation(async () => {
      await nextTask;
      const value = getValue();
      if (value !== null) await writeValue(key, value);
    });
  },

  removeItem: (key: string) => enqueueOperation(() => removeChunkedValue(key)),

  removeItemsWithPrefix: (prefix: string) =>
    enqueueOperation(() => removeMatchingKeys((key) => key.startsWith(prefix))),
};

/** Firebase Auth never finishes starting after a failed read, so an unreadable user counts as signed out. */
export const authStorage = {
  ...encryptedStorage,
  getItem: (key: string) => encryptedStorage.getItem(key).catch(() => null),
};

import * as SecureStore from 'expo-secure-store';

import type { KeyStore } from './types';

// THIS_DEVICE_ONLY: a backup restored to another phone cannot decrypt the stored data.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeKeyStore: KeyStore = {
  getItem: (name) => SecureStore.getItemAsync(name, OPTIONS),
  setItem: (name, value) => SecureStore.setItemAsync(name, value, OPTIONS),
};

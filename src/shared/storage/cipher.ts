import { toByteArray } from 'base64-js';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import { getServices } from '../services';

const KEY_NAME = 'artel.storageKey';

let cachedKey: AESEncryptionKey | undefined;

async function loadOrCreateKey(): Promise<AESEncryptionKey> {
  const { keyStore } = getServices();
  const encodedKey = await keyStore.getItem(KEY_NAME);
  if (encodedKey) return AESEncryptionKey.import(encodedKey, 'hex');

  const key = await AESEncryptionKey.generate();
  await keyStore.setItem(KEY_NAME, await key.encoded('hex'));
  return key;
}

/** encryptedStorage runs one operation at a time, so two keys are never created. */
async function getKey(): Promise<AESEncryptionKey> {
  cachedKey ??= await loadOrCreateKey();
  return cachedKey;
}

/** Returns base64 of the AES-GCM nonce, ciphertext and tag. */
export async function encryptText(text: string): Promise<string> {
  const sealedData = await aesEncryptAsync(new TextEncoder().encode(text), await getKey());
  return sealedData.combined('base64');
}

export async function decryptText(encryptedText: string): Promise<string> {
  // The types accept base64, but Android's fromCombined takes bytes only.
  const sealedData = AESSealedData.fromCombined(toByteArray(encryptedText));
  return new TextDecoder().decode(await aesDecryptAsync(sealedData, await getKey()));
}

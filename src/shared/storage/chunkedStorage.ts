import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

// Android cannot read a value over about 2 MB, so a long value is stored in chunks.
const CHUNK_LENGTH = 512 * 1024;

/** The item at a value's own key: its first chunk, and the keys of the others in order. */
const headSchema = z.object({ firstChunk: z.string(), chunkKeys: z.array(z.string()) });

export async function removeMatchingKeys(isMatch: (key: string) => boolean): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter(isMatch);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export async function readChunkedValue(key: string): Promise<string | null> {
  const head = await AsyncStorage.getItem(key);
  if (head === null) return null;
  const { firstChunk, chunkKeys } = headSchema.parse(JSON.parse(head));
  const chunks = await Promise.all(chunkKeys.map((chunkKey) => AsyncStorage.getItem(chunkKey)));
  return firstChunk + chunks.join('');
}

/** The head is written last, so an interrupted write leaves the previous value readable. */
export async function writeChunkedValue(key: string, value: string): Promise<void> {
  const chunkKeys: string[] = [];
  for (let offset = CHUNK_LENGTH; offset < value.length; offset += CHUNK_LENGTH) {
    const chunkKey = `${key}#${randomUUID()}`;
    await AsyncStorage.setItem(chunkKey, value.slice(offset, offset + CHUNK_LENGTH));
    chunkKeys.push(chunkKey);
  }
  await AsyncStorage.setItem(
    key,
    JSON.stringify({ firstChunk: value.slice(0, CHUNK_LENGTH), chunkKeys }),
  );
  await removeMatchingKeys(
    (storedKey) => storedKey.startsWith(`${key}#`) && !chunkKeys.includes(storedKey),
  );
}

export function removeChunkedValue(key: string): Promise<void> {
  return removeMatchingKeys((storedKey) => storedKey === key || storedKey.startsWith(`${key}#`));
}

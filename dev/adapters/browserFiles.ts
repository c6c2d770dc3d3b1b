import type { FileAdapter } from '@/adapters/types';

const CACHE_NAME = 'artel-files';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Keeps stored files in the browser's Cache Storage, and opens a file by downloading it. */
export const browserFiles: FileAdapter = {
  async uploadFile({ url, headers, onProgress }, uri) {
    const response = await fetch(url, { method: 'PUT', headers, body: await readBlob(uri) });
    onProgress(1);
    return { status: response.status, body: await response.text() };
  },

  async downloadFile({ url, headers, onProgress }) {
    const response = await fetch(url, { headers });
    const uri = URL.createObjectURL(await response.blob());
    onProgress(1);
    return { status: response.status, uri };
  },

  async openFile({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },

  async storeFile(uri) {
    const relativePath = `outgoing/${crypto.randomUUID()}`;
    const cache = await caches.open(CACHE_NAME);
    await cache.put(relativePath, new Response(await readBlob(uri)));
    return relativePath;
  },

  async getStoredFileUri(relativePath) {
    const response = await caches.match(relativePath);
    if (!response) throw new Error(`Stored file not found: relativePath=${relativePath}`);
    return URL.createObjectURL(await response.blob());
  },

  async deleteStoredFile(relativePath) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(relativePath);
  },

  async deleteAllFiles() {
    await caches.delete(CACHE_NAME);
  },
};

import { randomUUID } from 'node:crypto';

import type { FileAdapter, LocalFile } from '@/adapters/types';

/** The device's files by URI. */
export const deviceFiles = new Map<string, Buffer<ArrayBuffer>>();
export const openedFiles: LocalFile[] = [];

/** Adds a file to the device and returns its URI. */
export function addDeviceFile(content: Uint8Array) {
  const uri = `file:///${randomUUID()}`;
  deviceFiles.set(uri, Buffer.from(content));
  return uri;
}

function readDeviceFile(uri: string) {
  const content = deviceFiles.get(uri);
  if (!content) throw new Error(`File not found: uri=${uri}`);
  return content;
}

/** Keeps files in memory and transfers them over real HTTP. */
export const fakeFiles: FileAdapter = {
  async uploadFile({ url, headers, onProgress }, uri) {
    const response = await fetch(url, { method: 'PUT', headers, body: readDeviceFile(uri) });
    onProgress(1);
    return { status: response.status, body: await response.text() };
  },
  async downloadFile({ url, headers }) {
    const response = await fetch(url, { headers });
    return {
      status: response.status,
      uri: addDeviceFile(Buffer.from(await response.arrayBuffer())),
    };
  },
  openFile: async (file) => void openedFiles.push(file),
  storeFile: async (uri) => addDeviceFile(readDeviceFile(uri)).replace('file:///', ''),
  getStoredFileUri: async (relativePath) => `file:///${relativePath}`,
  deleteStoredFile: async (relativePath) => void deviceFiles.delete(`file:///${relativePath}`),
  deleteAllFiles: async () => deviceFiles.clear(),
};

import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import BlobUtil from 'react-native-blob-util';

import type { FileAdapter } from './types';

const TRANSFER_TIMEOUT_MS = 120_000;
const STORED_DIRECTORY_NAME = 'outgoing';
const DOWNLOAD_DIRECTORY_NAME = 'downloads';
/** The last three are where the pickers and the image manipulator write their copies. */
const CACHE_DIRECTORY_NAMES = [
  DOWNLOAD_DIRECTORY_NAME,
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
];
/** A file name holds 255 bytes, and a code point takes up to 4. */
const FILE_NAME_MAX_CODE_POINTS = 63;

function createDirectory(parent: Directory, ...names: string[]): Directory {
  const directory = new Directory(parent, ...names);
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Removes path separators and keeps the end of a long name, which has the extension. */
function sanitizeFileName(fileName: string): string {
  const codePoints = Array.from(fileName.replace(/[/\\:*?"<>|]|^\./g, '_'));
  return codePoints.slice(-FILE_NAME_MAX_CODE_POINTS).join('');
}

export const nativeFiles: FileAdapter = {
  async uploadFile({ url, headers, onProgress }, uri) {
    const response = await BlobUtil.config({ timeout: TRANSFER_TIMEOUT_MS })
      .fetch('PUT', url, headers, BlobUtil.wrap(uri))
      .uploadProgress((sentBytes, totalBytes) => onProgress(sentBytes / totalBytes));
    return { status: response.info().status, body: String(await response.text()) };
  },

  async downloadFile({ url, headers, onProgress }, fileName) {
    const directory = createDirectory(Paths.cache, DOWNLOAD_DIRECTORY_NAME, randomUUID());
    const { uri } = new File(directory, sanitizeFileName(fileName));
    // react-native-blob-util takes a decoded path, not a URI.
    const path = decodeURIComponent(uri.replace('file://', ''));
    const response = await BlobUtil.config({ path, timeout: TRANSFER_TIMEOUT_MS })
      .fetch('GET', url, headers)
      .progress((receivedBytes, totalBytes) => onProgress(Math.max(0, receivedBytes / totalBytes)));
    return { status: response.info().status, uri };
  },

  openFile: ({ uri, name, contentType }) =>
    shareAsync(uri, { mimeType: contentType, dialogTitle: name }),

  // The path is relative because iOS moves the app's container on each update.
  async storeFile(uri) {
    const fileName = randomUUID();
    const directory = createDirectory(Paths.document, STORED_DIRECTORY_NAME);
    await new File(uri).copy(new File(directory, fileName));
    return `${STORED_DIRECTORY_NAME}/${fileName}`;
  },

  getStoredFileUri: async (relativePath) => new File(Paths.document, relativePath).uri,

  deleteStoredFile: async (relativePath) => deleteIfExists(new File(Paths.document, relativePath)),

  async deleteAllFiles() {
    deleteIfExists(new Directory(Paths.document, STORED_DIRECTORY_NAME));
    CACHE_DIRECTORY_NAMES.forEach((name) => deleteIfExists(new Directory(Paths.cache, name)));
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};

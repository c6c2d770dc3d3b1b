import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import BlobUtil from 'react-native-blob-util';

import { nativeFiles } from './nativeFiles';

const mockFetch = jest.fn();
const mockCopy = jest.fn();
const mockDelete = jest.fn();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));
jest.mock('react-native-blob-util', () => ({
  config: jest.fn(() => ({ fetch: mockFetch })),
  wrap: (path: string) => `wrapped:${path}`,
}));
jest.mock('expo-file-system', () => {
  class Entry {
    exists = true;
    uri;
    constructor(parent: { uri: string }, ...names: string[]) {
      this.uri = [parent.uri, ...names.map(encodeURI)].join('/');
    }
    create = () => undefined;
    copy = (target: { uri: string }) => mockCopy(this.uri, target.uri);
    delete = () => mockDelete(this.uri);
  }
  return {
    File: Entry,
    Directory: Entry,
    Paths: { cache: { uri: 'file:///cache' }, document: { uri: 'file:///documents' } },
  };
});

const REQUEST = {
  url: 'https://functions.example.com/files/1',
  headers: { Authorization: 'Bearer token' },
  onProgress: jest.fn(),
};

async function reportQuarterProgress(
  callback: (transferredBytes: number, totalBytes: number) => void,
) {
  callback(25, 100);
  return { info: () => ({ status: 200 }), text: () => '{}' };
}

beforeEach(() => {
  jest.clearAllMocks();
  mockFetch.mockReturnValue({
    progress: reportQuarterProgress,
    uploadProgress: reportQuarterProgress,
  });
});

describe('nativeFiles', () => {
  it('uploads from the file, with progress', async () => {
    const response = await nativeFiles.uploadFile(REQUEST, 'file:///cache/a.pdf');

    expect(mockFetch).toHaveBeenCalledWith(
      'PUT',
      REQUEST.url,
      REQUEST.headers,
      'wrapped:file:///cache/a.pdf',
    );
    expect(REQUEST.onProgress).toHaveBeenCalledWith(0.25);
    expect(response).toEqual({ status: 200, body: '{}' });
  });

  it.each([
    ['Справка о доходах.pdf', 'Справка о доходах.pdf'],
    ['../../1/2.pdf', '_._.._1_2.pdf'],
    [`${'я'.repeat(200)}.pdf`, `${'я'.repeat(59)}.pdf`],
  ])('downloads to a decoded path inside the cache: case %#', async (fileName, expectedName) => {
    await nativeFiles.downloadFile(REQUEST, fileName);

    const path = jest.mocked(BlobUtil.config).mock.lastCall?.[0].path;
    expect(path?.split('/')).toEqual(['', 'cache', 'downloads', expect.any(String), expectedName]);
  });

  it('opens a file in the share sheet', async () => {
    await nativeFiles.openFile({
      uri: 'file:///cache/a.pdf',
      name: 'a.pdf',
      contentType: 'application/pdf',
    });

    expect(shareAsync).toHaveBeenCalledWith('file:///cache/a.pdf', {
      mimeType: 'application/pdf',
      dialogTitle: 'a.pdf',
    });
  });

  it('stores a copy under a path relative to the document directory', async () => {
    const relativePath = await nativeFiles.storeFile('file:///cache/a.pdf');

    expect(mockCopy.mock.lastCall[1]).toBe(`file:///documents/${relativePath}`);
  });

  it('deletes stored, downloaded and picked files and the image cache', async () => {
    await nativeFiles.deleteAllFiles();

    expect(mockDelete.mock.calls.flat()).toEqual([
      'file:///documents/outgoing',
      'file:///cache/downloads',
      'file:///cache/DocumentPicker',
      'file:///cache/ImagePicker',
      'file:///cache/ImageManipulator',
    ]);
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });
});

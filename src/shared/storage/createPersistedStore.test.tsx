import AsyncStorage from '@react-native-async-storage/async-storage';
import { inMemoryPersistence } from 'firebase/auth';
import Toast from 'react-native-toast-message';
import { z } from 'zod';

import { readDeviceStorage, testAdapters } from '@tests/support/phone/device';

import { clearAccountData } from '../accountScope';
import { initializeServices } from '../services';
import { createPersistedStore } from './createPersistedStore';

const NOTE_OPTIONS = {
  name: 'note',
  version: 1,
  schema: z.object({ text: z.string() }),
  initialState: { text: '' },
};
const LONG_TEXT = 'я'.repeat(300 * 4000);

const showToast = jest.spyOn(Toast, 'show');

function writeNote(text: string, options = {}) {
  createPersistedStore({ ...NOTE_OPTIONS, ...options }).setState({ text });
}

/** Reads through a new store, as the next start of the app would. */
async function readNote(options = {}) {
  const store = createPersistedStore({ ...NOTE_OPTIONS, ...options });
  await store.persist.rehydrate();
  return store.getState().text;
}

beforeAll(() => {
  initializeServices({
    firebaseOptions: { apiKey: 'unused', projectId: 'unused' },
    functionsUrl: 'http://127.0.0.1',
    adapters: { ...testAdapters, authPersistence: inMemoryPersistence },
  });
});

beforeEach(async () => {
  await clearAccountData();
  await AsyncStorage.clear();
  showToast.mockClear();
});

describe('createPersistedStore', () => {
  it('restores the newest of several quick writes', async () => {
    const store = createPersistedStore(NOTE_OPTIONS);

    [LONG_TEXT, 'second', 'Привет'].forEach((text) => store.setState({ text }));

    expect(await readNote()).toBe('Привет');
  });

  it('stores no plain text', async () => {
    writeNote('confidential');

    const [[, storedValue] = ['', '']] = await readDeviceStorage();

    expect(Buffer.from(JSON.parse(storedValue).firstChunk, 'base64').toString()).not.toContain(
      'confidential',
    );
  });

  it('keeps each stored value of a long state under 1 MB', async () => {
    writeNote(LONG_TEXT);

    const lengths = (await readDeviceStorage()).map(([, value]) => value.length);

    expect(Math.max(...lengths)).toBeLessThan(1_000_000);
    expect(await readNote()).toBe(LONG_TEXT);
  });

  it('removes the chunks of a replaced state', async () => {
    writeNote(LONG_TEXT);
    writeNote('short');

    expect(await readDeviceStorage()).toHaveLength(1);
  });

  it('keeps the previous state and tells the user when the device is full', async () => {
    writeNote('previous');
    await readDeviceStorage();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

    writeNote(LONG_TEXT);

    expect(await readNote()).toBe('previous');
    expect(showToast).toHaveBeenCalledWith({
      type: 'error',
      text1: expect.stringContaining('Free up some space'),
    });
  });

  it('starts from the initial state and tells the user when the value is corrupt', async () => {
    await AsyncStorage.setItem('account.note', '{"firstChunk":"AAAA","chunkKeys":[]}');

    expect(await readNote()).toBe('');
    expect(showToast).toHaveBeenCalledWith({
      type: 'error',
      text1: expect.stringContaining('could not be read'),
    });
  });

  it('rejects a stored state that fails the schema', async () => {
    writeNote('too long');

    expect(await readNote({ schema: z.object({ text: z.string().max(3) }) })).toBe('');
  });

  it('migrates a state of an earlier version', async () => {
    writeNote('draft');

    const text = await readNote({
      version: 2,
      migrate: (state: { text: string }) => ({ text: state.text.toUpperCase() }),
    });

    expect(text).toBe('DRAFT');
  });

  it('leaves no value when sign-out follows a pending write', async () => {
    writeNote(LONG_TEXT);

    await clearAccountData();

    expect(await readDeviceStorage()).toEqual([]);
  });

  it('ignores a read that finishes after sign-out', async () => {
    writeNote('confidential');
    const pendingRead = readNote();

    await clearAccountData();

    expect(await pendingRead).toBe('');
  });

  it('keeps a device store through sign-out', async () => {
    writeNote('dark', { scope: 'device' });

    await clearAccountData();

    expect(await readNote({ scope: 'device' })).toBe('dark');
  });
});

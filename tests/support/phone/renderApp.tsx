import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, configure, render, screen, userEvent } from '@testing-library/react-native';
import { signInWithEmailAndPassword } from 'firebase/auth';

import { App } from '@/App';
import { clearAccountData } from '@/shared/accountScope';
import { usePreferencesStore } from '@/shared/preferences';
import { getServices } from '@/shared/services';

import { connectToEmulators } from '../../../dev/connectToEmulators';
import { pushGateway } from '../backend';
import type { TestEmployee } from '../employees';
import {
  type FunctionsServer,
  startFunctionsServer,
  unavailableFunctions,
} from '../functionsServer';
import {
  device,
  readDeviceStorage,
  resetDevice,
  setAppState,
  setOnline,
  testAdapters,
} from './device';
import { deviceFiles } from './fakeFiles';

configure({ asyncUtilTimeout: 20_000 });

export const user = userEvent.setup();

let functionsServer: FunctionsServer;

beforeAll(async () => {
  functionsServer = await startFunctionsServer();
  connectToEmulators(functionsServer.address, testAdapters);
});

// Snapshots from the emulator update state at any time, so no act() call can enclose them.
const logError = console.error;
console.error = (...args: unknown[]) => {
  if (!String(args[0]).includes('not wrapped in act')) logError(...args);
};

beforeEach(() => {
  unavailableFunctions.clear();
  resetDevice();
  setOnline(true);
  setAppState('active');
});

afterEach(async () => {
  cleanup();
  await clearAccountData();
  await getServices().auth.signOut();
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  expect(device.reportedErrors).toEqual([]);
});

afterAll(() => functionsServer.stop());

/** Starts the whole app, signed in as `employee` if one is given. */
export async function renderApp(employee?: TestEmployee) {
  pushGateway.deviceOwnerId = employee?.id;
  if (employee)
    await signInWithEmailAndPassword(getServices().auth, employee.email, employee.password);
  render(<App />);
}

/** Drops the account's in-memory state and starts the app again from what the device has stored. */
export async function restartApp() {
  cleanup();
  const storedItems = await readDeviceStorage();
  const storedFiles = new Map(deviceFiles);
  await clearAccountData();
  await AsyncStorage.multiSet(storedItems);
  storedFiles.forEach((content, uri) => deviceFiles.set(uri, content));
  render(<App />);
}

export async function pressControl(role: string, name: string | RegExp) {
  await user.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function openTab(name: string) {
  return pressControl('tab', new RegExp(`^${name}`));
}

/** Replaces the text of the field labelled `label`. */
export async function fillField(label: string, text: string) {
  await user.paste(await screen.findByLabelText(label), text);
}

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type * as NativeModule from '@/adapters/nativeAdapters';
import { App } from '@/App';

import type * as BrowserModule from './adapters/browserAdapters';
import { connectToEmulators } from './connectToEmulators';
import { type BackendAddress, getEmulatorAddress, LOOPBACK_HOST } from './emulators';

declare global {
  /** Set by the gallery and the benchmarks, which run the preview against a database of their own. */
  var artelBackendAddress: BackendAddress | undefined;
}

// Each set is loaded on demand: the native modules throw when a browser evaluates them.
const adapters =
  Platform.OS === 'web'
    ? (require('./adapters/browserAdapters') as typeof BrowserModule).browserAdapters
    : (require('@/adapters/nativeAdapters') as typeof NativeModule).nativeAdapters;

// The emulators run on the machine that serves the bundle.
const host =
  Platform.OS === 'web'
    ? window.location.hostname
    : (Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST);

connectToEmulators(globalThis.artelBackendAddress ?? getEmulatorAddress(host), {
  ...adapters,
  crashReporter: { reportError: console.error },
});

registerRootComponent(App);

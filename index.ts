import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createBugsnagCrashReporter } from '@/adapters/bugsnagCrashReporter';
import { nativeAdapters } from '@/adapters/nativeAdapters';
import { App } from '@/App';
import { parseReleaseConfig } from '@/releaseConfig';
import { initializeServices } from '@/shared/services';

const { bugsnagApiKey, ...backend } = parseReleaseConfig(Constants.expoConfig?.extra);

initializeServices({
  ...backend,
  adapters: { ...nativeAdapters, crashReporter: createBugsnagCrashReporter(bugsnagApiKey) },
});

registerRootComponent(App);

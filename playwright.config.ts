import './tests/support/silenceDebugLogs';

import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { defineConfig } from '@playwright/test';

import { LOOPBACK_HOST } from './dev/emulators';

const env: Record<string, string | undefined> = process.env;

const previewPort = env.ARTEL_PREVIEW_PORT ?? '8090';
const baseURL = `http://${LOOPBACK_HOST}:${previewPort}`;

function findChromium(): string {
  const executablePath =
    env.CHROMIUM_PATH ??
    env.PATH?.split(delimiter)
      .flatMap((directory) => [join(directory, 'chromium'), join(directory, 'chromium-browser')])
      .find(existsSync);
  if (!executablePath) throw new Error('chromium is not on PATH and CHROMIUM_PATH is not set');
  return executablePath;
}

/** The gallery captures every state in its first variant, and main states in the others. */
const GALLERY_VARIANTS = [
  { name: 'phone-en-light', width: 390, height: 844, locale: 'en', colorScheme: 'light' },
  { name: 'phone-ru-dark', width: 390, height: 844, locale: 'ru', colorScheme: 'dark' },
  { name: 'small-ru-light', width: 320, height: 568, locale: 'ru', colorScheme: 'light' },
  { name: 'tablet-en-portrait', width: 820, height: 1180, locale: 'en', colorScheme: 'light' },
  { name: 'tablet-ru-landscape', width: 1180, height: 820, locale: 'ru', colorScheme: 'light' },
] as const;

export default defineConfig({
  workers: 1,
  timeout: 120_000,
  // The Functions emulator starts a process on each function's first call.
  expect: { timeout: 25_000 },
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 25_000,
    viewport: { width: 390, height: 844 },
    locale: 'en',
    timezoneId: 'Europe/Moscow',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // After a transport error the Firestore SDK probes a Google address.
      args: [
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
        '--no-proxy-server',
      ],
    },
  },
  webServer: {
    command: `sirv dev/dist --single --dev --etag --quiet --host ${LOOPBACK_HOST} --port ${previewPort}`,
    url: baseURL,
    reuseExistingServer: true,
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'faults', testDir: 'tests/faults' },
    { name: 'benchmark', testDir: 'benchmarks', timeout: 30 * 60_000 },
    ...GALLERY_VARIANTS.map(({ name, width, height, ...options }, index) => ({
      name,
      testDir: 'tests/gallery',
      grepInvert: index === 0 ? undefined : /@state/,
      use: { ...options, viewport: { width, height }, deviceScaleFactor: 2 },
    })),
  ],
});

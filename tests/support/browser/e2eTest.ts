import {
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
  test as baseTest,
} from '@playwright/test';

import { PORTS } from '../../../dev/emulators';
import { startSmtpServer } from '../../../dev/smtpServer';
import { resetBackend, sentMails } from '../backend';
import type { TestEmployee } from '../employees';
import { signIn } from './app';

/** Opens the app on another device, signed in as `employee`. */
export type OpenApp = (employee: TestEmployee, options?: BrowserContextOptions) => Promise<Page>;

interface TestFixtures {
  openApp: OpenApp;
  emptyCompany: void;
}

/** A test on the Functions emulator and real SMTP, starting from an empty company. */
export const test = baseTest.extend<TestFixtures, { smtpServer: void }>({
  smtpServer: [
    async ({}, runTests) => {
      const server = await startSmtpServer(PORTS.smtp, (mail) => sentMails.push(mail));
      await runTests();
      server.close();
    },
    { scope: 'worker', auto: true },
  ],

  emptyCompany: [
    async ({}, runTest) => {
      await resetBackend();
      await runTest();
    },
    { auto: true },
  ],

  async openApp({ browser }, runTest) {
    const contexts: BrowserContext[] = [];
    await runTest(async (employee, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      const page = await context.newPage();
      await signIn(page, employee);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

import { expect, type Page, test as baseTest } from '@playwright/test';
import axe from 'axe-core';

import { en, ru } from '@/shared/i18n/resources';

import { seedCompany } from '../../../dev/seed';
import { getSeedEmployeeId, type Login } from '../../../dev/seed/people';
import testAccounts from '../../../dev/testAccounts.json';
import { db, loadRules, resetBackend, services } from '../backend';
import { startFunctionsServer, unavailableFunctions } from '../functionsServer';
import { connectToBackend, signIn } from './app';

/** Longer than the app's transitions. */
const SETTLE_DELAY_MS = 600;

interface GalleryFixtures {
  /** The app's texts in the variant's language. */
  texts: typeof en | typeof ru;
  /** Signs in to a test login, in the variant's language. By default, the employee whose content is in it. */
  signInAs: (login?: Login) => Promise<void>;
  /** Writes `screenshots/<variant>/<name>.png` and checks the screen with axe-core. */
  captureScreen: (name: string) => Promise<void>;
}

async function emulateSafeArea(page: Page, windowWidth: number) {
  const hasNotch = windowWidth === 390;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: hasNotch ? { top: 47, bottom: 24 } : { top: 20, bottom: 0 },
  });
}

async function findSeriousViolations(page: Page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)} ${nodes[0]?.failureSummary}`);
}

/** A test on a freshly seeded database of its own. */
export const test = baseTest.extend<GalleryFixtures>({
  async page({ page, context, viewport }, runTest) {
    await loadRules();
    await resetBackend();
    await seedCompany(services);
    unavailableFunctions.clear();
    const functionsServer = await startFunctionsServer();

    await connectToBackend(context, functionsServer.address);
    await emulateSafeArea(page, viewport?.width ?? 0);
    await runTest(page);
    functionsServer.stop();
  },

  texts: ({ locale }, runTest) => runTest(locale === 'ru' ? ru : en),

  signInAs: ({ page, locale, texts }, runTest) =>
    runTest(async (login = locale === 'ru' ? 'colleague' : 'employee') => {
      const account = testAccounts.find(({ email }) => email.startsWith(`${login}@`));
      if (!account) throw new Error(`Not a test login: login=${login}`);
      await db.doc(`employees/${getSeedEmployeeId(login)}`).update({ locale });
      await signIn(page, account, texts.auth);
    }),

  captureScreen: ({ page }, runTest, { project }) =>
    runTest(async (name) => {
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
      expect.soft(await findSeriousViolations(page), `axe-core on ${name}`).toEqual([]);
    }),
});

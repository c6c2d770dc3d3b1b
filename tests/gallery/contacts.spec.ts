import { expect } from '@playwright/test';

import { getButton, openTab } from '@tests/support/browser/app';
import { test } from '@tests/support/browser/galleryTest';

test.beforeEach(async ({ page, texts, signInAs }) => {
  await signInAs();
  await openTab(page, texts.common.tabs.Contacts);
  await expect(getButton(page, /Amara Okafor/)).toBeVisible();
});

test('contacts', async ({ page, captureScreen }) => {
  await captureScreen('contacts');

  await page.getByRole('searchbox').fill('орл');
  await captureScreen('contacts-search');

  await getButton(page, /Игорь Орлов/).click();
  await captureScreen('contact-card');
});

test('contacts @state', async ({ page, context, captureScreen }) => {
  await page.getByRole('searchbox').fill('astronaut');
  await captureScreen('contacts-no-matches');

  await page.getByRole('searchbox').fill('');
  await context.setOffline(true);
  await captureScreen('contacts-offline');
});

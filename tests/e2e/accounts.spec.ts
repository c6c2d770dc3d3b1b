import { expect } from '@playwright/test';

import { auth, sentMails } from '@tests/support/backend';
import { fillField, getButton, getVisibleText } from '@tests/support/browser/app';
import { test } from '@tests/support/browser/e2eTest';

test('registration with another domain is refused and creates no account', async ({ page }) => {
  const email = 'nina@elsewhere.test';
  await page.goto('/');

  await getButton(page, 'Register').click();
  await fillField(page, 'Work e-mail', email);
  await getButton(page, 'Send code').click();

  await expect(getVisibleText(page, 'Use your work e-mail')).toBeVisible();
  expect((await auth.getUsers([{ email }])).users).toEqual([]);
  expect(sentMails).toEqual([]);
});

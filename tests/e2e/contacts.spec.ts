import { expect } from '@playwright/test';

import { getButton, getVisibleText, openTab } from '@tests/support/browser/app';
import { test } from '@tests/support/browser/e2eTest';
import { createTestEmployee } from '@tests/support/employees';

test('typing "орл" finds Орлова in Logistics', async ({ openApp }) => {
  await createTestEmployee({ fullName: 'Анна Орлова', department: 'Logistics' });
  const page = await openApp(await createTestEmployee());
  await openTab(page, 'Contacts');

  await page.getByRole('searchbox').pressSequentially('орл');

  await expect(getVisibleText(page, '1 found')).toBeVisible();
  await expect(getButton(page, /Анна Орлова.*Logistics/)).toBeVisible();
});

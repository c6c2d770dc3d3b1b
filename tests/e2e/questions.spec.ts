import { expect } from '@playwright/test';

import { fillField, getButton, getVisibleText } from '@tests/support/browser/app';
import { test } from '@tests/support/browser/e2eTest';
import { openService } from '@tests/support/browser/services';
import { createTestEmployee } from '@tests/support/employees';

test('a manager answers an anonymous question without seeing its author', async ({ openApp }) => {
  const authorPage = await openApp(await createTestEmployee({ fullName: 'Nina Park' }));
  await openService(authorPage, 'Ask management');
  await fillField(authorPage, 'Subject', 'Salary review');
  await fillField(authorPage, 'Your question', 'Is one planned this year?');
  await authorPage.getByRole('switch', { name: 'Ask anonymously' }).click();
  await getButton(authorPage, 'Send question').click();
  await getButton(authorPage, 'View question').click();

  const managerPage = await openApp(await createTestEmployee({ role: 'manager' }));
  await openService(managerPage, 'Questions inbox');
  await getButton(managerPage, /Anonymous.*Salary review/).click();
  await fillField(managerPage, 'Your answer', 'Yes, in April.');
  await expect(managerPage.getByText('Nina Park')).toHaveCount(0);
  await getButton(managerPage, 'Send answer').click();

  await expect(getVisibleText(authorPage, 'Yes, in April.')).toBeVisible();
  await expect(getVisibleText(authorPage, 'Answered')).toBeVisible();
});

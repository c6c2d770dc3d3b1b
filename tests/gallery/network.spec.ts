import { expect, type Page } from '@playwright/test';

import { db } from '@tests/support/backend';
import { fillField, getButton, getVisibleText, openTab } from '@tests/support/browser/app';
import { test } from '@tests/support/browser/galleryTest';
import { openService, pickFile } from '@tests/support/browser/services';
import { unavailableFunctions } from '@tests/support/functionsServer';
import { TEST_PDF, TEST_PDF_NAME } from '@tests/support/requests';

const PAGE_SIZE = 20;

/** Leaves each matching request without a response. */
function stallRequests(page: Page, urlPattern: RegExp) {
  return page.route(urlPattern, () => undefined);
}

async function addPageOfQuestions() {
  const questions = db.collection('questions');
  const [question] = (await questions.where('status', '==', 'sent').get()).docs;
  await Promise.all(
    Array.from({ length: PAGE_SIZE }, () => questions.add({ ...question?.data() })),
  );
}

test('failed image @state', async ({ page, context, texts, signInAs, captureScreen }) => {
  unavailableFunctions.add('files');
  await signInAs();
  await expect(getButton(page, /Kazan/)).toBeVisible();
  await captureScreen('network-image-placeholder');

  await getButton(page, /Kazan/).click();
  await expect(getButton(page, texts.common.imageFailed)).toBeVisible();
  await captureScreen('network-image-failed');

  unavailableFunctions.clear();
  await context.setOffline(true);
  await expect(getVisibleText(page, 'Offline')).toBeVisible();
  await context.setOffline(false);
  await expect(getButton(page, texts.common.imageFailed)).toBeHidden();
});

test('slow form @state', async ({ page, signInAs, captureScreen }) => {
  await signInAs();
  await openService(page, 'Ask management');
  await fillField(page, 'Subject', 'Bicycle parking');
  await fillField(page, 'Your question', 'Could we have a covered rack by the main entrance?');
  await stallRequests(page, /sendQuestion/);
  await getButton(page, 'Send question').click();
  await captureScreen('network-submitting');
});

test('slow list @state', async ({ page, signInAs, captureScreen }) => {
  await addPageOfQuestions();
  await signInAs('manager');
  await openService(page, 'Questions inbox');
  await getButton(page, /Sent/).first().hover();
  await stallRequests(page, /listQuestions/);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByRole('progressbar')).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  await captureScreen('network-loading-more');

  await page.getByRole('tab', { name: 'Answered', exact: true }).click();
  await captureScreen('network-list-skeleton');
});

test('slow transfers @state', async ({ page, signInAs, captureScreen }) => {
  await signInAs('hr');
  await openService(page, 'HR queue');
  await openTab(page, 'Ready');
  await getButton(page, /Income certificate/)
    .first()
    .click();
  await stallRequests(page, /\/files\//);

  await getButton(page, 'Open').click();
  await pickFile(page, 'Replace PDF', {
    name: TEST_PDF_NAME,
    mimeType: 'application/pdf',
    buffer: TEST_PDF,
  });
  await captureScreen('network-transfers');
});

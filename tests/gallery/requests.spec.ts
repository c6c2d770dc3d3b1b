import { expect } from '@playwright/test';

import { db } from '@tests/support/backend';
import { fillField, getButton, getVisibleText, openTab } from '@tests/support/browser/app';
import { test } from '@tests/support/browser/galleryTest';
import { openService, pickFile } from '@tests/support/browser/services';
import { unavailableFunctions } from '@tests/support/functionsServer';
import { TEST_PDF, TEST_PDF_NAME } from '@tests/support/requests';

test('own requests', async ({ page, texts, signInAs, captureScreen }) => {
  const { common, requests, services } = texts;
  const incomeRequest = getButton(page, new RegExp(requests.certificate.kinds.income.title));
  await signInAs();
  await openTab(page, common.tabs.Services);
  await expect(getVisibleText(page, `${requests.statusGroup.submitted} · 1`)).toBeVisible();
  await captureScreen('services');

  await getButton(page, new RegExp(services.certificate.description)).click();
  await getButton(page, requests.certificate.moreCopies).click();
  await captureScreen('request-certificate-form');

  await getButton(page, requests.submit).click();
  await expect(getVisibleText(page, requests.success.title)).toBeVisible();
  await captureScreen('request-success');

  await getButton(page, common.done).click();
  await getButton(page, new RegExp(services.insurance.description)).click();
  await page.getByRole('radio').last().click();
  await getButton(page, requests.insurance.addRelative).click();
  await fillField(page, requests.insurance.relativeName, 'Lily Clarke');
  await fillField(page, common.birthDate, '08.11.2019');
  await captureScreen('request-insurance-form');

  await getButton(page, requests.submit).click();
  await getButton(page, requests.success.open).click();
  await captureScreen('request-submitted');

  await getButton(page, common.back).click();
  await incomeRequest.click();
  await captureScreen('request-ready');
});

test('own requests @state', async ({ page, context, signInAs, captureScreen }) => {
  await signInAs();
  await openService(page, 'Employment certificate');
  await getButton(page, 'Cancel request').click();
  await captureScreen('request-cancel-dialog');

  await getButton(page, 'Yes, cancel it').click();
  await expect(getButton(page, 'Cancel request')).toBeHidden();
  await captureScreen('request-cancelled');

  await getButton(page, 'Back').click();
  await getButton(page, /Other certificate/).click();
  await captureScreen('request-rejected');

  await db.recursiveDelete(db.collection('requests'));
  await expect(getVisibleText(page, 'No longer available')).toBeVisible();
  await captureScreen('request-unavailable');

  await getButton(page, 'Back').click();
  await captureScreen('services-empty');

  await getButton(page, /Medical insurance/).click();
  await getButton(page, 'Add a relative').click();
  await getButton(page, 'Submit request').click();
  await captureScreen('request-insurance-errors');

  await getButton(page, 'Back').click();
  await captureScreen('request-discard-dialog');

  await getButton(page, 'Discard').click();
  unavailableFunctions.add('submitRequest');
  await getButton(page, /^Certificate/).click();
  await fillField(page, 'Comment', 'For the bank');
  await getButton(page, 'Submit request').click();
  await captureScreen('request-server-error');

  await context.setOffline(true);
  await getButton(page, 'Submit request').click();
  await captureScreen('request-form-offline');
});

test('HR queue', async ({ page, texts: { common, requests }, signInAs, captureScreen }) => {
  await signInAs('hr');
  await openTab(page, common.tabs.Services);
  await captureScreen('services-work-tools');

  await getButton(page, new RegExp(requests.queue.title)).click();
  await expect(getButton(page, /Тимур Сафин/)).toBeVisible();
  await captureScreen('hr-queue');

  await openTab(page, requests.statusGroup.in_progress);
  await captureScreen('hr-queue-in-progress');

  await getButton(page, /Amara Okafor/).click();
  await captureScreen('hr-request');
});

test('HR queue @state', async ({ page, context, signInAs, captureScreen }) => {
  await signInAs('hr');
  await openService(page, 'HR queue');
  await getButton(page, /Daniel Chen/).click();
  await getButton(page, 'Reject').click();
  await captureScreen('hr-request-comment-required');

  await getButton(page, 'Mark ready').click();
  await captureScreen('hr-request-document-required');

  await pickFile(page, 'Attach PDF', {
    name: TEST_PDF_NAME,
    mimeType: 'application/pdf',
    buffer: TEST_PDF,
  });
  await expect(getVisibleText(page, TEST_PDF_NAME)).toBeVisible();
  await captureScreen('hr-request-document-attached');

  await getButton(page, 'Mark ready').click();
  await openTab(page, 'Ready');
  await captureScreen('hr-queue-ready');

  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill('орл');
  await captureScreen('hr-queue-search');

  await getButton(page, /Анна Орлова/).click();
  await captureScreen('hr-queue-employee');

  await getButton(page, 'Close search').click();
  await openTab(page, 'Cancelled');
  await page.getByRole('radio', { name: 'Insurance' }).click();
  await captureScreen('hr-queue-empty');

  await context.setOffline(true);
  await openTab(page, 'Rejected');
  await captureScreen('hr-queue-offline');
});

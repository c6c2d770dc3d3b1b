import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { getButton, getVisibleText } from '@tests/support/browser/app';
import { test } from '@tests/support/browser/e2eTest';
import { openService, pickFile } from '@tests/support/browser/services';
import { createTestEmployee } from '@tests/support/employees';
import {
  createTestRequest,
  readRequest,
  TEST_PDF,
  TEST_PDF_NAME,
  updateTestRequest,
} from '@tests/support/requests';

/** Spans several stored chunks and holds every byte value. */
const LARGE_PDF = Buffer.concat([
  TEST_PDF,
  Uint8Array.from({ length: 2_000_000 }, (_value, index) => index % 257),
]);

test('a certificate goes from the form to a push and the PDF that HR attached', async ({
  openApp,
}) => {
  const employeePage = await openApp(await createTestEmployee());
  await openService(employeePage, 'Certificate');
  await getButton(employeePage, 'More copies').click();
  await getButton(employeePage, 'Submit request').click();
  await getButton(employeePage, 'Done').click();
  await expect(getVisibleText(employeePage, 'Submitted · 1')).toBeVisible();

  const hrPage = await openApp(await createTestEmployee({ role: 'hr' }));
  await openService(hrPage, 'HR queue');
  await getButton(hrPage, /Employment certificate 2 copies/).click();
  await pickFile(hrPage, 'Attach PDF', {
    name: TEST_PDF_NAME,
    mimeType: 'application/pdf',
    buffer: LARGE_PDF,
  });
  await expect(getVisibleText(hrPage, TEST_PDF_NAME)).toBeVisible();
  await getButton(hrPage, 'Mark ready').click();

  await getButton(employeePage, 'Your request is ready').click();
  const downloadEvent = employeePage.waitForEvent('download');
  await getButton(employeePage, 'Open').click();
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toBe(TEST_PDF_NAME);
  expect(LARGE_PDF.equals(await readFile(await download.path()))).toBe(true);
});

test('a rejection without a comment is blocked', async ({ openApp }) => {
  const requestId = await createTestRequest(await createTestEmployee());
  const page = await openApp(await createTestEmployee({ role: 'hr' }));
  await openService(page, 'HR queue');
  await getButton(page, /Income certificate/).click();

  await getButton(page, 'Reject').click();

  await expect(getVisibleText(page, 'Explain why the request is rejected')).toBeVisible();
  expect((await readRequest(requestId)).status).toBe('submitted');
});

test('the cancel button disappears once the request is in progress', async ({ openApp }) => {
  const owner = await createTestEmployee();
  const officer = await createTestEmployee({ role: 'hr' });
  const requestId = await createTestRequest(owner);
  const page = await openApp(owner);
  await openService(page, 'Income certificate');
  await expect(getButton(page, 'Cancel request')).toBeVisible();

  await updateTestRequest(officer, requestId, { status: 'in_progress' });

  await expect(getVisibleText(page, 'In progress').first()).toBeVisible();
  await expect(getButton(page, 'Cancel request')).toBeHidden();
});

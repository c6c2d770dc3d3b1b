import { expect } from '@playwright/test';

import { fillField, getButton, openTab } from '@tests/support/browser/app';
import { test } from '@tests/support/browser/galleryTest';
import { openService } from '@tests/support/browser/services';
import { createTestEmployee } from '@tests/support/employees';
import { createTestPost, saveTestPost } from '@tests/support/posts';

test.beforeEach(async ({ page, texts: { common, editor }, signInAs }) => {
  await signInAs('editor');
  await openService(page, editor.title, common.tabs.Services);
  await expect(getButton(page, /Kazan|Казани/)).toBeVisible();
});

test('editor console', async ({ page, texts: { common, editor }, captureScreen }) => {
  await captureScreen('editor-console');

  await getButton(page, /all-hands|общая встреча/).click();
  await captureScreen('editor-post');

  await getButton(page, new RegExp(editor.responses.eventSubtitle)).click();
  await captureScreen('editor-responses');

  await getButton(page, common.back).click();
  await getButton(page, common.edit).click();
  await captureScreen('editor-form');

  await page.getByRole('switch').last().scrollIntoViewIfNeeded();
  await captureScreen('editor-form-options');

  await page.reload();
  await openService(page, editor.title, common.tabs.Services);
  await getButton(page, editor.create.title).click();
  await captureScreen('editor-new-post-sheet');

  await getButton(page, editor.create.event).click();
  await captureScreen('editor-form-new');
});

test('new post @state', async ({ page, captureScreen }) => {
  await getButton(page, 'New post').click();
  await getButton(page, 'Announce an event').click();
  await getButton(page, /^Ends, Time/).click();
  await page.locator('input[type=time]').fill('09:00');
  await captureScreen('editor-time-picker');

  await getButton(page, 'Done').click();
  await getButton(page, 'Publish').click();
  await captureScreen('editor-form-errors');

  await fillField(page, 'Title', 'First aid training');
  await fillField(page, 'Text', 'A paramedic will teach the basics. No experience needed.');
  await fillField(page, 'Place', 'Room 305');
  await getButton(page, 'Preview').click();
  await captureScreen('editor-form-preview');

  await page.reload();
  await openService(page, 'Editor console');
  await openTab(page, 'Drafts');
  await captureScreen('editor-unsaved-text');

  await getButton(page, 'Continue').click();
  await captureScreen('editor-form-restored');
});

test('stored posts @state', async ({ page, captureScreen }) => {
  await getButton(page, /access rules/).click();
  await getButton(page, /Responses/).click();
  await openTab(page, 'Not confirmed');
  await captureScreen('editor-not-confirmed');

  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Scheduled');
  await getButton(page, /bicycle/).click();
  await captureScreen('editor-post-scheduled');

  await getButton(page, 'Delete post').click();
  await captureScreen('editor-delete-dialog');

  await getButton(page, 'Delete post').click();
  await expect(getButton(page, 'Create a post')).toBeVisible();
  await captureScreen('editor-console-empty');
});

test('conflict @state', async ({ page, captureScreen }) => {
  const otherEditor = await createTestEmployee({ fullName: 'Nina Park', role: 'editor' });
  const postId = await createTestPost();
  await getButton(page, /New warehouse/).click();
  await getButton(page, 'Edit').click();
  await fillField(page, 'Text', 'It opens on Monday at nine.');
  await saveTestPost(otherEditor, { postId, expectedRevision: 1, body: 'It opens on Tuesday.' });
  await getButton(page, 'Save').click();
  await captureScreen('editor-conflict');

  await getButton(page, 'Review it').click();
  await captureScreen('editor-conflict-review');
});

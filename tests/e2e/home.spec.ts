import { expect } from '@playwright/test';

import { readCollection } from '@tests/support/backend';
import { fillField, getButton, getVisibleText } from '@tests/support/browser/app';
import { test } from '@tests/support/browser/e2eTest';
import { openService, pickFile } from '@tests/support/browser/services';
import { createTestEmployee } from '@tests/support/employees';
import { createTestPost, TEST_EVENT } from '@tests/support/posts';

import { COVERS } from '../../dev/seed/covers';
import { renderPng } from '../../dev/seed/files';
import { getBirthDate } from '../../dev/seed/time';

test('Home without posts reads "No news yet"', async ({ openApp }) => {
  const page = await openApp(await createTestEmployee());

  await expect(getVisibleText(page, 'No news yet')).toBeVisible();
});

test("a published post reaches the top of another employee's Home", async ({ openApp }) => {
  await createTestPost({ title: 'Older news' });
  const readerPage = await openApp(await createTestEmployee());
  const editorPage = await openApp(await createTestEmployee({ role: 'editor' }));
  await openService(editorPage, 'Editor console');
  await getButton(editorPage, 'New post').click();
  await getButton(editorPage, 'Write news').click();
  await pickFile(editorPage, 'Add a cover', {
    name: 'cover.png',
    mimeType: 'image/png',
    buffer: renderPng(COVERS.warehouse),
  });
  await expect(getButton(editorPage, 'Remove the cover')).toBeVisible();
  await fillField(editorPage, 'Title', 'Latest news');
  await fillField(editorPage, 'Text', 'The warehouse is open.');

  await getButton(editorPage, 'Publish').click();

  const latestCard = getButton(readerPage, /Latest news/);
  await expect(latestCard.locator('img').first()).toHaveJSProperty('naturalWidth', 1400);
  const latestBox = await latestCard.boundingBox();
  const olderBox = await getButton(readerPage, /Older news/).boundingBox();
  expect(latestBox?.y).toBeLessThan(olderBox?.y ?? 0);
});

test('"Add to calendar" keeps the start and end in another time zone', async ({ openApp }) => {
  await createTestPost(TEST_EVENT);
  const page = await openApp(await createTestEmployee(), { timezoneId: 'Asia/Yekaterinburg' });
  await getButton(page, /All-hands meeting/).click();
  await expect(getVisibleText(page, '12:00–13:30')).toBeVisible();

  await getButton(page, 'Add to calendar').click();

  await expect(getVisibleText(page, 'Added to your calendar')).toBeVisible();
  expect(await page.evaluate('JSON.parse(localStorage.calendarEntries)')).toMatchObject([
    {
      title: 'All-hands meeting',
      startDate: '2090-01-21T07:00:00.000Z',
      endDate: '2090-01-21T08:30:00.000Z',
      timeZone: 'Asia/Yekaterinburg',
    },
  ]);
});

test('a colleague receives one greeting, and a second is refused', async ({ openApp }) => {
  const colleague = await createTestEmployee({ fullName: 'Nina Park', birthDate: getBirthDate(0) });
  const colleaguePage = await openApp(colleague);
  await expect.poll(() => readCollection('deviceTokens')).toHaveLength(1);
  const page = await openApp(await createTestEmployee({ fullName: 'Emma Clarke' }));
  await getButton(page, /Nina Park/).click();
  await fillField(page, 'Your greeting', 'Many happy returns!');
  await getButton(page, 'Send greeting').click();
  await getButton(colleaguePage, 'Emma Clarke wishes you a happy birthday').click();
  await expect(getVisibleText(colleaguePage, 'Many happy returns!')).toBeVisible();

  await getButton(page, 'Done').click();
  await getButton(page, /Nina Park/).click();

  await expect(getVisibleText(page, 'Already congratulated')).toBeVisible();
  await expect(getButton(page, 'Send greeting')).toBeHidden();
});

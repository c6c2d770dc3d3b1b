import { expect } from '@playwright/test';

import { db } from '@tests/support/backend';
import { fillField, getButton, getVisibleText, openTab } from '@tests/support/browser/app';
import { test } from '@tests/support/browser/galleryTest';

const NEWS_TITLE = /Kazan|Казани/;
const EVENT_TITLE = /all-hands|общая встреча/;

test('home and posts', async ({ page, texts: { common, feed }, signInAs, captureScreen }) => {
  await signInAs();
  await expect(getButton(page, NEWS_TITLE).locator('img').first()).toBeVisible();
  await captureScreen('home');

  await getButton(page, NEWS_TITLE).click();
  await captureScreen('post-news');

  await getButton(page, common.back).click();
  await getButton(page, EVENT_TITLE).click();
  await page.getByRole('radio').first().click();
  await captureScreen('post-event');

  await getButton(page, common.back).click();
  await getButton(page, new RegExp(feed.mustRead.required)).click();
  await captureScreen('post-must-read');
});

test('greeting', async ({ page, texts: { common, greetings }, signInAs, captureScreen }) => {
  await signInAs();
  await getButton(page, /Oliver Bennett/).click();
  await captureScreen('greeting-form');

  await getButton(page, /🎂/).click();
  await getButton(page, greetings.form.submit).click();
  await expect(getVisibleText(page, greetings.success.title)).toBeVisible();
  await captureScreen('greeting-success');

  await getButton(page, common.done).click();
  await getButton(page, /Oliver Bennett/).click();
  await captureScreen('greeting-already-sent');

  await getButton(page, common.back).click();
  await openTab(page, common.tabs.Profile);
  await getButton(page, new RegExp(`^${greetings.title}`)).click();
  await captureScreen('greetings-received');
});

test('home @state', async ({ page, context, signInAs, captureScreen }) => {
  await signInAs();
  await getButton(page, /Oliver Bennett/).click();
  await fillField(page, 'Your greeting', 'Happy birthday! '.repeat(32));
  await getButton(page, 'Send greeting').click();
  await captureScreen('greeting-too-long');

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await page.evaluate('localStorage.calendarPermission = "denied"');
  await getButton(page, EVENT_TITLE).click();
  await getButton(page, 'Add to calendar').click();
  await captureScreen('post-calendar-denied');

  await page.evaluate('delete localStorage.calendarPermission');
  await getButton(page, 'Back').click();
  await getButton(page, /Must read/).click();
  await getButton(page, 'I have read this').click();
  await captureScreen('post-confirmed');

  await getButton(page, 'Back').click();
  await page.getByTestId('feed').hover();
  await page.mouse.wheel(0, 520);
  await captureScreen('home-scrolled');

  await getButton(page, /Two days/).click();
  await getButton(page, 'Add to calendar').click();
  await captureScreen('post-calendar-added');

  await page.reload();
  await expect(getButton(page, NEWS_TITLE).locator('img').first()).toBeVisible();
  await context.setOffline(true);
  await captureScreen('home-offline');

  await context.setOffline(false);
  await page.route(/Firestore\/Listen/, () => undefined);
  await page.addInitScript('localStorage.removeItem("account.feed")');
  await page.reload();
  await expect(page.getByRole('progressbar').first()).toBeVisible();
  await captureScreen('home-skeleton');

  await context.setOffline(true);
  await captureScreen('home-offline-without-cache');
});

test('home without content @state', async ({ page, signInAs, captureScreen }) => {
  await db.recursiveDelete(db.collection('greetings'));
  await signInAs();
  await getButton(page, NEWS_TITLE).click();
  await db.recursiveDelete(db.collection('posts'));
  await expect(getVisibleText(page, 'No longer available')).toBeVisible();
  await captureScreen('post-unavailable');

  await getButton(page, 'Back').click();
  await captureScreen('home-empty');

  await openTab(page, 'Profile');
  await getButton(page, /^Greetings/).click();
  await captureScreen('greetings-empty');
});

import { expect } from '@playwright/test';

import { db } from '@tests/support/backend';
import { fillField, getButton, getRow, openTab } from '@tests/support/browser/app';
import { test } from '@tests/support/browser/galleryTest';

import { getSeedEmployeeId } from '../../dev/seed/people';

test('profile', async ({
  page,
  texts: { common, profile, notifications },
  signInAs,
  captureScreen,
}) => {
  await signInAs();
  await getButton(page, notifications.bellWithUnread).click();
  await getButton(page, notifications.permission.undetermined.action).click();
  await captureScreen('notifications');
  await getButton(page, common.back).click();

  await openTab(page, common.tabs.Profile);
  await captureScreen('profile');

  await getRow(page, common.notifications).click();
  await page.getByRole('switch', { name: notifications.quietHours.title }).click();
  await captureScreen('notification-settings');
  await getButton(page, common.back).click();

  await getRow(page, profile.phone.title).click();
  await captureScreen('profile-phone');
  await getButton(page, common.back).click();

  await getRow(page, profile.theme).click();
  await captureScreen('profile-theme');
  await page.getByRole('radio', { name: profile.themes.system }).click();

  await getRow(page, profile.security.title).click();
  await captureScreen('profile-security');

  await getRow(page, profile.changePassword.title).click();
  await captureScreen('profile-change-password');
  await getButton(page, common.back).click();

  await getRow(page, profile.deleteAccount.title).click();
  await captureScreen('profile-delete-account');
});

test('profile @state', async ({
  page,
  texts: { auth, common, profile, notifications },
  signInAs,
  captureScreen,
}) => {
  await db.recursiveDelete(
    db.collection(`employees/${getSeedEmployeeId('employee')}/notifications`),
  );
  await signInAs();
  await getButton(page, common.notifications).click();
  await expect(page.getByText(notifications.empty.title)).toBeVisible();
  await captureScreen('notifications-empty');
  await getButton(page, common.back).click();

  await page.evaluate(() => localStorage.setItem('notificationPermission', 'denied'));
  await openTab(page, common.tabs.Profile);
  await captureScreen('profile-permission-denied');

  await getRow(page, profile.phone.title).click();
  await fillField(page, profile.phone.label, '123-45');
  await getButton(page, common.save).click();
  await captureScreen('profile-phone-error');

  await getButton(page, common.back).click();
  await captureScreen('profile-phone-discard');
  await getButton(page, common.discard.confirm).click();

  await getButton(page, auth.signOut).click();
  await captureScreen('profile-sign-out');
  await getButton(page, common.cancel).click();

  await getButton(page, profile.photo.change).click();
  await captureScreen('profile-photo-menu');
});

import { expect } from '@playwright/test';

import { getMailedCode } from '@tests/support/backend';
import { fillField, getButton, getVisibleText, signIn } from '@tests/support/browser/app';
import { test } from '@tests/support/browser/galleryTest';
import { createTestEmployee } from '@tests/support/employees';

test('sign-in and registration', async ({ page, texts: { auth }, captureScreen }) => {
  const email = 'nina.park@example.com';
  await page.goto('/');
  await expect(getButton(page, auth.signIn)).toBeVisible();
  await captureScreen('auth-sign-in');

  await getButton(page, auth.register).click();
  await fillField(page, auth.email, email);
  await captureScreen('auth-request-code');

  await getButton(page, auth.requestCode.submit).click();
  await fillField(page, auth.verifyCode.code, '482');
  await captureScreen('auth-verify-code');

  await fillField(page, auth.verifyCode.code, getMailedCode(email));
  await expect(getVisibleText(page, auth.details.title)).toBeVisible();
  await captureScreen('auth-details');
});

test('new password', async ({ page, texts: { auth }, locale, captureScreen }) => {
  const { email } = await createTestEmployee({ locale: locale === 'ru' ? 'ru' : 'en' });
  await page.goto('/');
  await getButton(page, auth.forgotPassword).click();
  await fillField(page, auth.email, email);
  await getButton(page, auth.requestCode.submit).click();
  await expect(getVisibleText(page, auth.verifyCode.title)).toBeVisible();
  await fillField(page, auth.verifyCode.code, getMailedCode(email));
  await expect(getVisibleText(page, auth.resetPassword.title)).toBeVisible();
  await captureScreen('auth-new-password');
});

test('pending account', async ({ signInAs, captureScreen }) => {
  await signInAs('pending');
  await captureScreen('auth-pending');
});

test('deletion of a pending account @state', async ({ page, texts, signInAs, captureScreen }) => {
  await signInAs('pending');
  await getButton(page, texts.profile.deleteAccount.title).click();
  await captureScreen('auth-pending-delete');
});

test('declined account @state', async ({ page, captureScreen }) => {
  await signIn(page, await createTestEmployee({ approved: false, declined: true }));
  await captureScreen('auth-declined');
});

test('deactivated account @state', async ({ page, captureScreen }) => {
  await signIn(page, await createTestEmployee({ deactivated: true }));
  await captureScreen('auth-deactivated');
});

test('sign-in failures @state', async ({ page, context, texts: { auth }, captureScreen }) => {
  await page.goto('/');
  await fillField(page, auth.email, 'emma');
  await getButton(page, auth.signIn).click();
  await captureScreen('auth-sign-in-field-errors');

  await fillField(page, auth.email, 'emma@example.com');
  await fillField(page, auth.password, 'a wrong password');
  await context.setOffline(true);
  await getButton(page, auth.signIn).click();
  await captureScreen('auth-sign-in-offline');
});

import { type BrowserContext, expect, type Page } from '@playwright/test';

import { en } from '@/shared/i18n/resources';

import type { BackendAddress } from '../../../dev/emulators';

/** Points the preview at a backend other than the emulators' own project. */
export function connectToBackend(context: BrowserContext, address: BackendAddress) {
  return context.addInitScript((value) => (globalThis.artelBackendAddress = value), address);
}

/** Screens lower in the stack stay in the page, so a text query must skip what is hidden. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** A row's accessible name is its title followed by its other texts. */
export function getRow(page: Page, title: string) {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

export function fillField(page: Page, label: string, text: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export async function signIn(
  page: Page,
  { email, password }: { email: string; password: string },
  labels: Record<'email' | 'password' | 'signIn', string> = en.auth,
) {
  await page.goto('/');
  await fillField(page, labels.email, email);
  await fillField(page, labels.password, password);
  await getButton(page, labels.signIn).click();
  await expect(getButton(page, labels.signIn)).toBeHidden();
}

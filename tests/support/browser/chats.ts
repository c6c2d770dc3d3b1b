import { expect, type Locator, type Page } from '@playwright/test';

import { getButton, openTab } from './app';
import { pickFile } from './services';
import { WAREHOUSE_PHOTO } from '../../../dev/seed/chatFiles';
import { renderPng } from '../../../dev/seed/files';

const SWIPE_DISTANCE = 160;

export const TEST_PHOTO = {
  name: 'warehouse.png',
  mimeType: 'image/png',
  buffer: renderPng(WAREHOUSE_PHOTO.svg),
};

export function getChatRow(page: Page, title: string) {
  return page.getByTestId('chatList').getByRole('button', { name: new RegExp(`^${title}`) });
}

export function getComposer(page: Page) {
  return page.getByRole('textbox');
}

export function getMessageList(page: Page) {
  return page.getByTestId('messageList');
}

/** Skips a quote of the message, which is a button. */
export function getMessage(page: Page, text: string) {
  return getMessageList(page).getByText(text, { exact: true }).and(page.locator(':not(button *)'));
}

export function pressAndHold(locator: Locator) {
  return locator.click({ delay: 700 });
}

export async function swipeLeft(locator: Locator) {
  await locator.hover();
  const box = await locator.boundingBox();
  if (!box) throw new Error('The locator has no bounding box');
  const { mouse } = locator.page();
  const startX = Math.max(SWIPE_DISTANCE, box.x + box.width - 4);
  const y = box.y + box.height / 2;
  await mouse.move(startX, y);
  await mouse.down();
  await mouse.move(startX - SWIPE_DISTANCE, y, { steps: 12 });
  await mouse.up();
}

export async function sendMessage(page: Page, text: string, sendLabel = 'Send') {
  await getComposer(page).fill(text);
  await getButton(page, sendLabel).click();
  await expect(getComposer(page)).toHaveValue('');
}

/** Chooses `file` in the picker that the attachment menu's row `label` opens. */
export async function attachFile(...[page, label, file]: Parameters<typeof pickFile>) {
  await getButton(page, 'Attach').click();
  await pickFile(page, label, file);
  await expect(getButton(page, 'Remove the attachment')).toBeVisible();
}

export async function openChat(page: Page, title: string) {
  await openTab(page, 'Chats');
  await getChatRow(page, title).click();
  await expect(getMessageList(page)).toBeVisible();
  return page;
}

export function getTop(locator: Locator) {
  return locator.evaluate((element) => element.getBoundingClientRect().top);
}

export async function chooseMenuAction(page: Page, messageText: string, label: string) {
  await pressAndHold(getMessage(page, messageText));
  await getButton(page, label).click();
}

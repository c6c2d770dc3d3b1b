import { expect, type Page } from '@playwright/test';

import { fillField, getButton, openTab } from '@tests/support/browser/app';
import {
  getChatRow,
  getComposer,
  getMessage,
  getMessageList,
  pressAndHold,
  swipeLeft,
} from '@tests/support/browser/chats';
import { test } from '@tests/support/browser/galleryTest';

const SAMPLES = {
  en: {
    group: 'Route planning',
    peer: 'Maria Petrova',
    ownMessage: 'Thanks, reading it now',
    query: 'quarterly',
    draft: 'I will update them before we meet',
    newGroup: 'Kazan launch',
  },
  ru: {
    group: 'Отдел логистики',
    peer: 'Елена Ким',
    ownMessage: 'Спасибо, уже смотрю',
    query: 'встреч',
    draft: 'Обновлю до встречи',
    newGroup: 'Запуск в Казани',
  },
};

function getSamples(locale: string | undefined) {
  return locale === 'ru' ? SAMPLES.ru : SAMPLES.en;
}

function closeSheet(page: Page, label: string) {
  return getButton(page, label).click({ position: { x: 8, y: 8 } });
}

test.beforeEach(async ({ page, texts, locale, signInAs }) => {
  await signInAs();
  await openTab(page, texts.common.tabs.Chats);
  await expect(getChatRow(page, getSamples(locale).peer)).toBeVisible();
});

test('chat list', async ({ page, texts, locale, captureScreen }) => {
  const { group, peer } = getSamples(locale);
  await captureScreen('chats');

  await pressAndHold(getChatRow(page, group));
  await captureScreen('chats-menu');
  await closeSheet(page, texts.common.close);

  await swipeLeft(getChatRow(page, group));
  await captureScreen('chats-swipe');

  await getChatRow(page, peer).click();
  await captureScreen('chat-direct');
});

test('group chat', async ({ page, texts, locale, captureScreen }) => {
  const { group, ownMessage, query, draft } = getSamples(locale);
  const { menu, composer, search, message } = texts.chats;
  await getChatRow(page, group).click();
  await expect(getMessage(page, ownMessage)).toBeVisible();
  await captureScreen('chat-group');

  await pressAndHold(getMessage(page, ownMessage));
  await captureScreen('chat-message-menu');
  await getButton(page, menu.readers).click();
  await captureScreen('chat-readers');
  await closeSheet(page, texts.common.close);

  await pressAndHold(page.getByRole('checkbox', { name: '👍', checked: true }));
  await captureScreen('chat-reactions');
  await closeSheet(page, texts.common.close);

  await swipeLeft(getMessage(page, ownMessage));
  await getComposer(page).pressSequentially(`${draft} @`);
  await captureScreen('chat-reply-mention');

  await getButton(page, composer.attach).click();
  await captureScreen('chat-attach');
  await closeSheet(page, texts.common.close);

  await getButton(page, search.open).click();
  await page.getByRole('searchbox').fill(query);
  await captureScreen('chat-search');

  await getMessageList(page).getByRole('button', { name: message.photo }).scrollIntoViewIfNeeded();
  await getButton(page, search.close).click();
  await getButton(page, composer.cancelReply).click();
  await getComposer(page).fill('');
  await captureScreen('chat-photo');
  await getButton(page, message.photo).click();
  await captureScreen('chat-photo-viewer');
});

test('group info', async ({ page, texts, locale, captureScreen }) => {
  const { group } = getSamples(locale);
  await getChatRow(page, group).click();
  await getButton(page, new RegExp(`^${group} \\d+ `)).click();
  await captureScreen('chat-group-info');

  await getButton(page, texts.chats.group.rename).click();
  await captureScreen('chat-group-rename');
  await closeSheet(page, texts.common.close);

  await getButton(page, texts.chats.group.leave).click();
  await captureScreen('chat-group-leave');
  await getButton(page, texts.common.cancel).click();

  await getButton(page, /Oliver Bennett|Дмитрий Морозов/).click();
  await captureScreen('chat-group-member-menu');
  await closeSheet(page, texts.common.close);

  await getButton(page, texts.chats.group.addMembers).click();
  await page.getByRole('checkbox', { name: 'Leo Carter' }).click();
  await captureScreen('chat-group-add-members');
});

test('new chat', async ({ page, texts, locale, captureScreen }) => {
  await getButton(page, texts.chats.picker.title).click();
  await page.getByRole('checkbox', { name: 'Leo Carter' }).click();
  await page.getByRole('checkbox', { name: 'Sophie Reed' }).click();
  await captureScreen('chat-picker');

  await getButton(page, / · 2$/).click();
  await fillField(page, texts.chats.group.titleLabel, getSamples(locale).newGroup);
  await captureScreen('chat-new-group');

  await getButton(page, texts.chats.group.create).click();
  await expect(getMessageList(page)).toBeVisible();
  await captureScreen('chat-group-created');
});

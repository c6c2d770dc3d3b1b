import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';
import { FieldValue } from 'firebase-admin/firestore';

import { db } from '@tests/support/backend';
import { getButton, getVisibleText, openTab } from '@tests/support/browser/app';
import {
  attachFile,
  getChatRow,
  getComposer,
  getMessage,
  pressAndHold,
  sendMessage,
  TEST_PHOTO,
} from '@tests/support/browser/chats';
import { test } from '@tests/support/browser/galleryTest';
import { createTestChat } from '@tests/support/chats';
import { unavailableFunctions } from '@tests/support/functionsServer';

import { getSeedEmployeeId } from '../../dev/seed/people';

/** Leaves the first Firestore query on `collectionId` unanswered, and with it all later ones. */
function stallQueries(page: Page, collectionId: string) {
  return page.route(/Firestore\/Listen/, async (route) => {
    const body = decodeURIComponent(route.request().postData() ?? '');
    if (!body.includes(`"collectionId":"${collectionId}"`)) await route.fallback();
  });
}

test('chat list that does not load @state', async ({ page, context, signInAs, captureScreen }) => {
  await stallQueries(page, 'chats');
  await signInAs();
  await openTab(page, 'Chats');
  await captureScreen('chats-skeleton');

  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen('chats-error');

  await context.setOffline(true);
  await captureScreen('chats-offline-without-cache');
});

test.describe('with a loaded list @state', () => {
  test.beforeEach(async ({ page, signInAs }) => {
    await signInAs();
    await openTab(page, 'Chats');
    await expect(getChatRow(page, 'Maria Petrova')).toBeVisible();
  });

  test('chat list', async ({ page, captureScreen }) => {
    await getButton(page, 'Search').click();
    await page.getByRole('searchbox').fill('astronaut');
    await captureScreen('chats-no-matches');
    await getButton(page, 'Close search').click();

    await db.recursiveDelete(db.collection('chats'));
    await expect(getVisibleText(page, 'No chats yet')).toBeVisible();
    await captureScreen('chats-empty');

    await openTab(page, 'Unread');
    await captureScreen('chats-all-read');
  });

  test('chat that does not load', async ({ page, context, captureScreen }) => {
    await stallQueries(page, 'messages');
    await getChatRow(page, 'Route planning').click();
    await captureScreen('chat-skeleton');

    await expect(getButton(page, 'Try again')).toBeVisible();
    await captureScreen('chat-error');

    await context.setOffline(true);
    await captureScreen('chat-offline-without-cache');
  });

  test('composer', async ({ page, context, captureScreen }) => {
    await getChatRow(page, 'Oliver Bennett').click();
    await pressAndHold(getMessage(page, 'Happy birthday, Oliver! 🎂'));
    await getButton(page, 'Edit').click();
    await captureScreen('chat-edit');

    await pressAndHold(getMessage(page, 'Happy birthday, Oliver! 🎂'));
    await getButton(page, 'Delete').click();
    await captureScreen('chat-delete-confirmation');
    await getButton(page, 'Cancel').click();
    await getButton(page, 'Cancel editing').click();

    await getComposer(page).fill('The minutes of the planning meeting. '.repeat(110));
    await captureScreen('chat-length-limit');

    await attachFile(page, 'Photo', TEST_PHOTO);
    await getComposer(page).fill('Save me a slice, I am still in Kazan');
    await captureScreen('chat-photo-caption');

    await context.setOffline(true);
    await getButton(page, 'Send').click();
    await captureScreen('chat-offline-queue');

    await getComposer(page).fill('Back on Tuesday');
    await getButton(page, 'Back').click();
    await captureScreen('chats-offline-draft');
  });

  test('new direct chat', async ({ page, captureScreen }) => {
    await getButton(page, 'New chat').click();
    await page.getByRole('checkbox', { name: 'Leo Carter' }).click();
    await getButton(page, 'Open chat').click();
    await captureScreen('chat-empty');

    unavailableFunctions.add('openDirectChat');
    await sendMessage(page, 'Hi Leo! Do you have the new map of our routes?');
    await expect(getButton(page, 'Not sent — tap to retry')).toBeVisible();
    await captureScreen('chat-not-sent');

    await getButton(page, 'Back').click();
    await captureScreen('chats-not-sent');
    await getChatRow(page, 'Кирилл Денисов').click();
    await captureScreen('chat-former-colleague');
  });

  test('long group', async ({ page, captureScreen }) => {
    const id = randomUUID();
    const userId = getSeedEmployeeId('employee');
    const chatId = await createTestChat([{ id: getSeedEmployeeId('l.novak') }, { id: userId }], {
      title: 'Dispatch log',
      unreadCounts: { [userId]: 30 },
      messages: [
        { id, text: 'Every truck gets a seal at the gate. Post its number here when it leaves.' },
        ...Array.from({ length: 510 }, (_, index) => ({ text: `Truck ${101 + index} has left` })),
        { text: '', deleted: true },
        { text: 'A reminder for the new shift', replyToId: id },
      ],
    });
    await getChatRow(page, 'Dispatch log').click();
    await expect(getVisibleText(page, 'New messages')).toBeVisible();
    await captureScreen('chat-many-unread');
    await expect(getVisibleText(page, 'New messages')).toBeInViewport();

    await getButton(page, 'Go to the newest message').click();
    await getButton(page, /Every truck gets a seal/).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureScreen('chat-original-message');

    await db.doc(`chats/${chatId}`).update({ memberIds: FieldValue.arrayRemove(userId) });
    await expect(getVisibleText(page, 'You are not in this chat')).toBeVisible();
    await captureScreen('chat-removed');
  });
});

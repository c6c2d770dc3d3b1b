import { expect, type Route } from '@playwright/test';

import { getButton, openTab } from '@tests/support/browser/app';
import { getChatRow, getMessage, openChat, sendMessage } from '@tests/support/browser/chats';
import { test } from '@tests/support/browser/e2eTest';
import { COLLEAGUE_NAME, createDirectChat, readMessageTexts } from '@tests/support/chats';
import { createTestEmployee, EMPLOYEE_NAME } from '@tests/support/employees';

const WRITE_TIMEOUT_MS = 10_000;

test('a new direct message shows live with a badge of 1, which opening the chat clears', async ({
  openApp,
}) => {
  const receiver = await openApp(await createTestEmployee({ fullName: COLLEAGUE_NAME }));
  const sender = await openApp(await createTestEmployee());
  await openTab(receiver, 'Chats');
  await openTab(sender, 'Chats');

  await getButton(sender, 'New chat').click();
  await sender.getByRole('checkbox', { name: COLLEAGUE_NAME }).click();
  await getButton(sender, 'Open chat').click();
  await sendMessage(sender, 'Привет');

  await expect(getChatRow(receiver, EMPLOYEE_NAME)).toHaveAccessibleName(/Привет 1 unread$/);
  await expect(getButton(sender, /^Sent, /)).toBeVisible();

  await getChatRow(receiver, EMPLOYEE_NAME).click();
  await expect(getMessage(receiver, 'Привет')).toBeVisible();
  await getButton(receiver, 'Back').click();

  await expect(getChatRow(receiver, EMPLOYEE_NAME)).toHaveAccessibleName(/Привет$/);
  await expect(getButton(sender, /^Read, /)).toBeVisible();
});

test('a message sent offline shows a clock and is delivered once after reconnecting', async ({
  openApp,
}) => {
  const { employee, chatId } = await createDirectChat([{ text: 'Hello' }]);
  const page = await openChat(await openApp(employee), COLLEAGUE_NAME);
  await page.context().setOffline(true);

  await sendMessage(page, 'Привет');
  await expect(getButton(page, /^Sending, /)).toBeVisible();
  await page.context().setOffline(false);

  await expect(getButton(page, /^Sent, /)).toBeVisible();
  await expect(getMessage(page, 'Привет')).toHaveCount(1);
  expect(await readMessageTexts(chatId)).toEqual(['Hello', 'Привет']);
});

test('a message fails after three timeouts, and a late commit turns it into sent', async ({
  openApp,
}) => {
  const { employee, chatId } = await createDirectChat([{ text: 'Hello' }]);
  const page = await openChat(await openApp(employee), COLLEAGUE_NAME);
  const stalledCommits: Route[] = [];
  await page.route(/documents:commit/, (route) => void stalledCommits.push(route));
  await page.clock.install();

  await sendMessage(page, 'Привет');
  for (const attemptCount of [1, 2, 3]) {
    await expect.poll(() => stalledCommits.length).toBe(attemptCount);
    await page.clock.fastForward(WRITE_TIMEOUT_MS);
  }
  await expect(getButton(page, 'Not sent — tap to retry')).toBeVisible();
  await stalledCommits[2]?.continue();

  await expect(getButton(page, /^Sent, /)).toBeVisible();
  expect(await readMessageTexts(chatId)).toEqual(['Hello', 'Привет']);
});

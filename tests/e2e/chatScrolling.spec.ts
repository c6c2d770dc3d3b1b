import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { getButton, getVisibleText } from '@tests/support/browser/app';
import { getMessage, getMessageList, getTop, openChat } from '@tests/support/browser/chats';
import { test } from '@tests/support/browser/e2eTest';
import { addTestMessage, COLLEAGUE_NAME, createDirectChat } from '@tests/support/chats';
import { createNumberedTexts } from '@tests/support/messages';

test('scrolling back through 150 messages shows each of them, and new ones move nothing', async ({
  openApp,
}) => {
  const { employee, colleague, chatId } = await createDirectChat(createNumberedTexts(150));
  const page = await openChat(await openApp(employee), COLLEAGUE_NAME);
  await expect(getMessage(page, 'Message 150')).toBeInViewport();
  await getMessageList(page).hover();
  const renderedTexts = new Set<string>();

  await expect(async () => {
    const texts = await getMessageList(page)
      .getByText(/^Message \d+$/)
      .allTextContents();
    texts.forEach((text) => renderedTexts.add(text));
    await page.mouse.wheel(0, -400);
    expect(renderedTexts.size).toBe(150);
  }).toPass({ intervals: [150], timeout: 25_000 });

  await getMessage(page, 'Message 1').hover();
  const expectedTop = await getTop(getMessage(page, 'Message 1'));
  await addTestMessage(chatId, colleague, { text: 'Newest' });
  await expect(getVisibleText(page, '1')).toBeVisible();
  expect(await getTop(getMessage(page, 'Message 1'))).toBe(expectedTop);
});

test('a quote and a search scroll to a message beyond the loaded page', async ({ openApp }) => {
  const id = randomUUID();
  const { employee } = await createDirectChat([
    { text: 'The gate code is 4417' },
    ...createNumberedTexts(200),
    { id, text: 'Original' },
    { text: 'After the original' },
    ...createNumberedTexts(100),
    { text: 'Reply', replyToId: id },
  ]);
  const page = await openChat(await openApp(employee), COLLEAGUE_NAME);

  await getButton(page, `${COLLEAGUE_NAME} Original`).click();
  await expect(getMessage(page, 'After the original')).toBeInViewport();

  await getButton(page, 'Go to the newest message').click();
  await expect(getMessage(page, 'Reply')).toBeInViewport();

  await getButton(page, 'Search in the chat').click();
  await page.getByRole('searchbox').fill('gate');
  await expect(getMessage(page, 'The gate code is 4417')).toBeInViewport();
});

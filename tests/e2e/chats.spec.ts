import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page, type Route } from '@playwright/test';
import { millisecondsInMinute } from 'date-fns/constants';

import { fillField, getButton, getVisibleText, openTab } from '@tests/support/browser/app';
import {
  attachFile,
  getChatRow,
  getComposer,
  getMessage,
  getMessageList,
  pressAndHold,
  sendMessage,
  swipeLeft,
  TEST_PHOTO,
} from '@tests/support/browser/chats';
import { test } from '@tests/support/browser/e2eTest';
import {
  addTestMessage,
  COLLEAGUE_NAME,
  createDirectChat,
  createTestChat,
  createTestGroup,
  PDF_CONTENT,
  readMessages,
  readMessageTexts,
} from '@tests/support/chats';
import { createTestEmployee } from '@tests/support/employees';
import { createNumberedTexts } from '@tests/support/messages';

const EMPLOYEE_NAME = 'Emma Clarke';
const WRITE_TIMEOUT_MS = 10_000;

async function openChat(page: Page, title: string) {
  await openTab(page, 'Chats');
  await getChatRow(page, title).click();
  await expect(getMessageList(page)).toBeVisible();
  return page;
}

function getTop(locator: Locator) {
  return locator.evaluate((element) => element.getBoundingClientRect().top);
}

async function chooseMenuAction(page: Page, messageText: string, label: string) {
  await pressAndHold(getMessage(page, messageText));
  await getButton(page, label).click();
}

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

test('a reply follows its original', async ({ openApp }) => {
  const { employee, colleague, chatId } = await createDirectChat([{ text: 'Lunch?' }]);
  const asker = await openChat(await openApp(colleague), EMPLOYEE_NAME);
  const replier = await openChat(await openApp(employee), COLLEAGUE_NAME);

  await test.step("in order, although the replier's clock is 10 minutes slow", async () => {
    await replier.clock.setSystemTime(Date.now() - 10 * millisecondsInMinute);
    await swipeLeft(getMessage(replier, 'Lunch?'));
    await sendMessage(replier, 'Yes');

    for (const page of [asker, replier]) {
      await expect(getMessage(page, 'Yes')).toBeVisible();
      expect(await getTop(getMessage(page, 'Lunch?'))).toBeLessThan(
        await getTop(getMessage(page, 'Yes')),
      );
    }
    expect(await readMessageTexts(chatId)).toEqual(['Lunch?', 'Yes']);
  });

  await test.step('through an edit', async () => {
    await chooseMenuAction(asker, 'Lunch?', 'Edit');
    await sendMessage(asker, 'Dinner?', 'Save');

    await expect(getButton(replier, `${COLLEAGUE_NAME} Dinner?`)).toBeVisible();
  });

  await test.step('through a deletion', async () => {
    await chooseMenuAction(asker, 'Dinner?', 'Delete');
    await asker
      .getByRole('dialog', { name: 'Delete the message?' })
      .getByRole('button', { name: 'Delete' })
      .click();

    await expect(getButton(replier, `${COLLEAGUE_NAME} Message deleted`)).toBeVisible();
    await expect(getMessage(replier, 'Dinner?')).toHaveCount(0);
  });
});

test('a colleague opens the attachments that they receive', async ({ openApp }) => {
  const { employee, colleague } = await createDirectChat([{}]);
  const sender = await openChat(await openApp(employee), COLLEAGUE_NAME);
  const receiver = await openChat(await openApp(colleague), EMPLOYEE_NAME);

  await test.step('a PDF', async () => {
    await attachFile(sender, 'PDF up to 10 MB', {
      name: 'Отчёт.pdf',
      mimeType: 'application/pdf',
      buffer: PDF_CONTENT,
    });
    await getButton(sender, 'Send').click();

    const download = receiver.waitForEvent('download');
    await getButton(receiver, /^Отчёт\.pdf/).click();
    expect(await readFile(await (await download).path())).toEqual(PDF_CONTENT);
  });

  await test.step('a photo with a caption, full screen', async () => {
    await attachFile(sender, 'Photo', TEST_PHOTO);
    await sendMessage(sender, 'The new racks');

    await getButton(receiver, 'Photo').click();
    await expect(receiver.getByRole('dialog')).toContainText('The new racks');
    await receiver.getByRole('dialog').locator('img').dblclick();
    await expect(getButton(receiver, 'Zoom out')).toBeVisible();
  });
});

test("a group's members see one another's actions", async ({ openApp }) => {
  const group = await createTestGroup({ messages: [{}] });
  const admin = await openChat(await openApp(group.admin), 'Logistics');
  const member = await openChat(await openApp(group.member), 'Logistics');
  const text = `Ready, @${COLLEAGUE_NAME}`;

  await test.step('a mention', async () => {
    await getComposer(admin).pressSequentially('Ready, @орл');
    await getButton(admin, `${COLLEAGUE_NAME} Analyst`).click();
    await getButton(admin, 'Send').click();

    await expect(getMessage(member, text)).toBeVisible();
    expect((await readMessages(group.chatId))[1]?.mentionIds).toEqual([group.member.id]);
  });

  await test.step('a reaction, which its author sees before the server has it', async () => {
    await member.route(/setReaction/, async (route) => {
      await expect(member.getByRole('checkbox', { name: '🔥 1' })).toBeChecked();
      await route.continue();
    });
    await pressAndHold(getMessage(member, text));
    await member.getByRole('checkbox', { name: '🔥' }).click();

    await pressAndHold(admin.getByRole('checkbox', { name: '🔥 1' }));
    await expect(admin.getByRole('dialog', { name: 'Who reacted' })).toContainText(COLLEAGUE_NAME);
    await getButton(admin, 'Close').click();
  });

  await test.step('a read receipt', async () => {
    await chooseMenuAction(admin, text, 'Who has read');

    const sheet = admin.getByRole('dialog', { name: 'Who has read' });
    await expect(sheet).toContainText(COLLEAGUE_NAME);
    await expect(sheet).not.toContainText(group.newestMember.fullName);
    await sheet.getByRole('button', { name: 'Close' }).click();
  });

  await test.step('a new title', async () => {
    await getButton(admin, 'Logistics 3 members').click();
    await getButton(admin, 'Rename group').click();
    await fillField(admin, 'Group name', 'Kazan');
    await getButton(admin, 'Save').click();

    await expect(getMessage(member, 'Emma Clarke renamed the group to “Kazan”')).toBeVisible();
  });

  await test.step('an addition', async () => {
    await createTestEmployee({ fullName: 'Leo Carter' });
    await getButton(admin, 'Add members').click();
    await admin.getByRole('checkbox', { name: 'Leo Carter' }).click();
    await getButton(admin, 'Add · 1').click();

    await expect(getMessage(member, 'Emma Clarke added Leo Carter')).toBeVisible();
  });

  await test.step('a removal', async () => {
    await getButton(admin, `${COLLEAGUE_NAME} Analyst`).click();
    await getButton(admin, 'Remove from group').click();
    await getButton(admin, 'Remove').click();

    await expect(getVisibleText(member, 'You are not in this chat')).toBeVisible();
  });
});

test('a chat that is pinned and muted stays first and out of the total', async ({ openApp }) => {
  const { chatId: groupId, admin, member } = await createTestGroup({ messages: [{}] });
  const directChatId = await createTestChat([admin, member], { messages: [{}] });
  const page = await openApp(member);
  await openTab(page, 'Chats');

  await pressAndHold(getChatRow(page, 'Logistics'));
  await getButton(page, 'Pin').click();
  await swipeLeft(getChatRow(page, 'Logistics'));
  await page.locator('button:has-text("Unpin") + button').click();
  await addTestMessage(groupId, admin, { text: 'In the group' });
  await addTestMessage(directChatId, admin, { text: 'Direct' });

  await expect(getChatRow(page, 'Logistics')).toHaveAccessibleName(/Muted.*Pinned 1 unread$/);
  await expect(getChatRow(page, EMPLOYEE_NAME)).toHaveAccessibleName(/1 unread$/);
  await expect(page.getByRole('tab', { name: 'Chats, 1 unread' })).toBeVisible();
  expect(await getTop(getChatRow(page, 'Logistics'))).toBeLessThan(
    await getTop(getChatRow(page, EMPLOYEE_NAME)),
  );
});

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

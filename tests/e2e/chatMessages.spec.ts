import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';
import { millisecondsInMinute } from 'date-fns/constants';

import { getButton } from '@tests/support/browser/app';
import {
  attachFile,
  chooseMenuAction,
  getMessage,
  getTop,
  openChat,
  sendMessage,
  swipeLeft,
  TEST_PHOTO,
} from '@tests/support/browser/chats';
import { type OpenApp, test } from '@tests/support/browser/e2eTest';
import {
  COLLEAGUE_NAME,
  createDirectChat,
  PDF_CONTENT,
  readMessageTexts,
} from '@tests/support/chats';
import { EMPLOYEE_NAME } from '@tests/support/employees';

async function openBothSides(openApp: OpenApp, messages: Parameters<typeof createDirectChat>[0]) {
  const { employee, colleague, chatId } = await createDirectChat(messages);
  const employeePage = await openChat(await openApp(employee), COLLEAGUE_NAME);
  const colleaguePage = await openChat(await openApp(colleague), EMPLOYEE_NAME);
  return { employeePage, colleaguePage, chatId };
}

function createQuestionAndReply() {
  const id = randomUUID();
  return [
    { id, text: 'Lunch?' },
    { text: 'Yes', replyToId: id, isOwn: true },
  ];
}

test("a reply follows its original although the replier's clock is 10 minutes slow", async ({
  openApp,
}) => {
  const { employeePage, colleaguePage, chatId } = await openBothSides(openApp, [
    { text: 'Lunch?' },
  ]);
  await employeePage.clock.setSystemTime(Date.now() - 10 * millisecondsInMinute);

  await swipeLeft(getMessage(employeePage, 'Lunch?'));
  await sendMessage(employeePage, 'Yes');

  for (const page of [employeePage, colleaguePage]) {
    await expect(getMessage(page, 'Yes')).toBeVisible();
    await expect(getButton(page, `${COLLEAGUE_NAME} Lunch?`)).toBeVisible();
    expect(await getTop(getMessage(page, 'Lunch?'))).toBeLessThan(
      await getTop(getMessage(page, 'Yes')),
    );
  }
  expect(await readMessageTexts(chatId)).toEqual(['Lunch?', 'Yes']);
});

test('a quote shows the edit of its original', async ({ openApp }) => {
  const { employeePage, colleaguePage } = await openBothSides(openApp, createQuestionAndReply());

  await chooseMenuAction(colleaguePage, 'Lunch?', 'Edit');
  await sendMessage(colleaguePage, 'Dinner?', 'Save');

  await expect(getButton(employeePage, `${COLLEAGUE_NAME} Dinner?`)).toBeVisible();
});

test('a quote shows the deletion of its original', async ({ openApp }) => {
  const { employeePage, colleaguePage } = await openBothSides(openApp, createQuestionAndReply());

  await chooseMenuAction(colleaguePage, 'Lunch?', 'Delete');
  await colleaguePage
    .getByRole('dialog', { name: 'Delete the message?' })
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(getButton(employeePage, `${COLLEAGUE_NAME} Message deleted`)).toBeVisible();
  await expect(getMessage(employeePage, 'Lunch?')).toHaveCount(0);
});

test('a colleague downloads a PDF', async ({ openApp }) => {
  const { employeePage, colleaguePage } = await openBothSides(openApp, [{}]);

  await attachFile(employeePage, 'PDF up to 10 MB', {
    name: 'Отчёт.pdf',
    mimeType: 'application/pdf',
    buffer: PDF_CONTENT,
  });
  await getButton(employeePage, 'Send').click();
  const download = colleaguePage.waitForEvent('download');
  await getButton(colleaguePage, /^Отчёт\.pdf/).click();

  expect(await readFile(await (await download).path())).toEqual(PDF_CONTENT);
});

test('a colleague opens a photo with a caption full screen', async ({ openApp }) => {
  const { employeePage, colleaguePage } = await openBothSides(openApp, [{}]);

  await attachFile(employeePage, 'Photo', TEST_PHOTO);
  await sendMessage(employeePage, 'The new racks');
  await getButton(colleaguePage, 'Photo').click();

  await expect(colleaguePage.getByRole('dialog')).toContainText('The new racks');
  await colleaguePage.getByRole('dialog').locator('img').dblclick();
  await expect(getButton(colleaguePage, 'Zoom out')).toBeVisible();
});

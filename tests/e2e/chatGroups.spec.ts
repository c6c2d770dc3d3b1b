import { expect } from '@playwright/test';

import { chatCallables } from '@functions/chats';
import { fillField, getButton, getVisibleText } from '@tests/support/browser/app';
import {
  chooseMenuAction,
  getComposer,
  getMessage,
  openChat,
  pressAndHold,
  sendMessage,
} from '@tests/support/browser/chats';
import { type OpenApp, test } from '@tests/support/browser/e2eTest';
import { callFunction } from '@tests/support/callFunction';
import { COLLEAGUE_NAME, createTestGroup, readMessages } from '@tests/support/chats';
import { createTestEmployee } from '@tests/support/employees';

async function openGroup(openApp: OpenApp) {
  const group = await createTestGroup({ messages: [{ text: 'Welcome' }] });
  const adminPage = await openChat(await openApp(group.admin), 'Logistics');
  const memberPage = await openChat(await openApp(group.member), 'Logistics');
  return { group, adminPage, memberPage };
}

test('a mention is completed from a part of the name', async ({ openApp }) => {
  const { group, adminPage, memberPage } = await openGroup(openApp);

  await getComposer(adminPage).pressSequentially('Ready, @орл');
  await getButton(adminPage, `${COLLEAGUE_NAME} Analyst`).click();
  await getButton(adminPage, 'Send').click();

  await expect(getMessage(memberPage, `Ready, @${COLLEAGUE_NAME}`)).toBeVisible();
  expect((await readMessages(group.chatId))[1]?.mentionIds).toEqual([group.member.id]);
});

test('a reaction shows to its author at once, and then to the others', async ({ openApp }) => {
  const { adminPage, memberPage } = await openGroup(openApp);
  await memberPage.route(/setReaction/, async (route) => {
    await expect(memberPage.getByRole('checkbox', { name: '🔥 1' })).toBeChecked();
    await route.continue();
  });

  await pressAndHold(getMessage(memberPage, 'Welcome'));
  await memberPage.getByRole('checkbox', { name: '🔥' }).click();
  await pressAndHold(adminPage.getByRole('checkbox', { name: '🔥 1' }));

  await expect(adminPage.getByRole('dialog', { name: 'Who reacted' })).toContainText(
    COLLEAGUE_NAME,
  );
});

test('a sender sees who has read a message', async ({ openApp }) => {
  const { group, adminPage } = await openGroup(openApp);
  await sendMessage(adminPage, 'Ready?');
  await expect(getButton(adminPage, /^Read, /)).toHaveCount(2);

  await chooseMenuAction(adminPage, 'Ready?', 'Who has read');

  const sheet = adminPage.getByRole('dialog', { name: 'Who has read' });
  await expect(sheet).toContainText(COLLEAGUE_NAME);
  await expect(sheet).not.toContainText(group.newestMember.fullName);
});

test('members see a new title', async ({ openApp }) => {
  const { adminPage, memberPage } = await openGroup(openApp);

  await getButton(adminPage, 'Logistics 3 members').click();
  await getButton(adminPage, 'Rename group').click();
  await fillField(adminPage, 'Group name', 'Kazan');
  await getButton(adminPage, 'Save').click();

  await expect(getMessage(memberPage, 'Emma Clarke renamed the group to “Kazan”')).toBeVisible();
});

test('members see an addition', async ({ openApp }) => {
  const { adminPage, memberPage } = await openGroup(openApp);
  await createTestEmployee({ fullName: 'Leo Carter' });

  await getButton(adminPage, 'Logistics 3 members').click();
  await getButton(adminPage, 'Add members').click();
  await adminPage.getByRole('checkbox', { name: 'Leo Carter' }).click();
  await getButton(adminPage, 'Add · 1').click();

  await expect(getMessage(memberPage, 'Emma Clarke added Leo Carter')).toBeVisible();
});

test('a removed member loses the open chat', async ({ openApp }) => {
  const { group, adminPage, memberPage } = await openGroup(openApp);
  // A group of three is at its minimum size.
  const memberIds = [(await createTestEmployee()).id];
  await callFunction(chatCallables.addGroupMembers, group.admin, {
    chatId: group.chatId,
    memberIds,
  });

  await getButton(adminPage, 'Logistics 4 members').click();
  await getButton(adminPage, `${COLLEAGUE_NAME} Analyst`).click();
  await getButton(adminPage, 'Remove from group').click();
  await getButton(adminPage, 'Remove').click();

  await expect(getVisibleText(memberPage, 'You are not in this chat')).toBeVisible();
});

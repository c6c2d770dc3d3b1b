import { expect } from '@playwright/test';

import { getButton, openTab } from '@tests/support/browser/app';
import { getChatRow, getTop, pressAndHold, swipeLeft } from '@tests/support/browser/chats';
import { test } from '@tests/support/browser/e2eTest';
import { addTestMessage, createTestChat, createTestGroup } from '@tests/support/chats';
import { EMPLOYEE_NAME } from '@tests/support/employees';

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

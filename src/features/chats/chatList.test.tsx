import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { i18n } from '@/shared/i18n';
import { PINNED_CHATS_MAX_COUNT } from '@domain/privateProfile';
import { chatCallables } from '@functions/chats';
import { sendNotification } from '@functions/notifications';
import { db, readCollection, services } from '@tests/support/backend';
import { callFunction } from '@tests/support/callFunction';
import {
  addTestMessage,
  COLLEAGUE_NAME,
  createDirectChat,
  createTestChat,
  createTestGroup,
  readChat,
  readMembers,
  readMessages,
} from '@tests/support/chats';
import { createTestEmployee } from '@tests/support/employees';
import { createNumberedTexts } from '@tests/support/messages';
import {
  findMessage,
  openChat,
  renderChatList,
  renderDirectChat,
  sendMessage,
} from '@tests/support/phone/chats';
import { device, setOnline, setWindowSize } from '@tests/support/phone/device';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  user,
} from '@tests/support/phone/renderApp';

import * as chatsApi from './api/chatsApi';
import { getOpenChatId } from './hooks/useOpenChat';
import { markChatRead } from './list/readPositions';
import { getDraft } from './store/draftStore';
import { useMessageCacheStore } from './store/messageCacheStore';

async function renderDirectChatAndGroup() {
  const { employee, colleague } = await createDirectChat([{ text: 'Hello' }], 1);
  await createTestChat([employee, colleague], {
    title: 'Logistics',
    messages: [{ text: 'Welcome' }],
  });
  await renderChatList(employee);
  await screen.findByText(COLLEAGUE_NAME);
}

function getRowTitles() {
  return screen.queryAllByText(/^(Logistics|Анна Орлова)$/).map((title) => title.props.children);
}

describe('unread badges', () => {
  it('shows a direct message live, with a badge of 1', async () => {
    const { employee, colleague, chatId } = await createDirectChat([]);
    await renderChatList(employee);
    await screen.findByText('No chats yet');

    await addTestMessage(chatId, colleague, { text: 'Привет' });

    expect(await screen.findByText('Привет')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 unread')).toBeOnTheScreen();
  });

  it("counts only other senders' messages", async () => {
    const { employee } = await createDirectChat([{}, { isOwn: true }, {}, {}], 4);

    await renderChatList(employee);

    expect(await screen.findByLabelText('Chats, 3 unread')).toBeOnTheScreen();
  });

  it("saves the read position with the newest message's microseconds", async () => {
    const createdAt = Date.now() - 90_000 + 0.999;
    const { chatId } = await renderDirectChat([{ createdAt }], 1);

    await pressButton('Back');

    expect(await screen.findByLabelText('Chats')).toBeOnTheScreen();
    const { lastMessageAt: lastReadAt } = await readChat(chatId);
    await waitFor(async () =>
      expect(await readMembers(chatId)).toMatchObject([{ lastReadAt }, { lastReadAt }]),
    );
  });

  it('saves a burst of read positions with one write', async () => {
    const { employee, chatId } = await createDirectChat([{}, {}, {}], 3);
    await renderChatList(employee);
    await screen.findByLabelText('Chats, 3 unread');
    const instants = (await readMessages(chatId)).map((message) => message.createdAt);
    const savePosition = jest.spyOn(chatsApi, 'saveReadPosition');

    instants.forEach((instant) => markChatRead(chatId, instant));

    await waitFor(() => expect(savePosition.mock.calls).toEqual([[chatId, instants[2]]]));
    savePosition.mockRestore();
  });

  it('shows none for messages that arrive in a chat that was open offline', async () => {
    const { colleague, chatId } = await renderDirectChat([{}]);
    setOnline(false);

    setOnline(true);
    for (const fields of createNumberedTexts(3)) await addTestMessage(chatId, colleague, fields);
    await findMessage('Message 3');
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Message 3' })).toBeOnTheScreen();
    expect(screen.queryByLabelText(/unread/)).not.toBeOnTheScreen();
  });

  it('saves a position that was read offline on reconnection', async () => {
    const { colleague, chatId } = await renderDirectChat([{}]);
    setOnline(false);
    await addTestMessage(chatId, colleague, { text: 'Привет' });
    await findMessage('Привет');
    await pressButton('Back');

    setOnline(true);

    await waitFor(async () =>
      expect((await readChat(chatId)).lastMessage).toMatchObject({ text: 'Привет', isRead: true }),
    );
  });
});

describe('the list', () => {
  it('filters unread chats', async () => {
    await renderDirectChatAndGroup();

    await pressControl('tab', 'Unread');

    await waitFor(() => expect(getRowTitles()).toEqual([COLLEAGUE_NAME]));
  });

  it('finds a chat by its title', async () => {
    await renderDirectChatAndGroup();

    await pressButton('Search');
    await fillField('Search chats', 'logi');

    expect(getRowTitles()).toEqual(['Logistics']);
  });

  it('leaves a chat that a screen reader action muted out of the total', async () => {
    await renderDirectChatAndGroup();
    await screen.findByLabelText('Chats, 1 unread');

    fireEvent(screen.getByRole('button', { name: COLLEAGUE_NAME }), 'accessibilityAction', {
      nativeEvent: { actionName: 'mute' },
    });

    expect(await screen.findByLabelText('Chats')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 unread')).toBeOnTheScreen();
  });

  it('refuses a pin over the limit', async () => {
    const { employee, colleague } = await createDirectChat([{}]);
    const pinnedChatIds = await Promise.all(
      Array.from({ length: PINNED_CHATS_MAX_COUNT }, () =>
        createTestChat([employee, colleague], { title: 'Sales' }),
      ),
    );
    await db.doc(`employees/${employee.id}/private/profile`).update({ pinnedChatIds });
    await renderChatList(employee);

    await user.longPress(await screen.findByText(COLLEAGUE_NAME), { duration: 600 });
    await pressButton('Pin');

    expect(await screen.findByText('You can pin up to 10 chats.')).toBeOnTheScreen();
  });

  it('keeps the open chat and its text when a rotation makes a tablet window narrow', async () => {
    setWindowSize(1133, 744);
    const { chatId } = await renderDirectChat([{}]);
    await fillField('Message', 'Привет');

    setWindowSize(744, 1133);

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Привет');
    expect(getOpenChatId()).toBe(chatId);
  });
});

describe('groups', () => {
  it('creates one from two chosen colleagues and a title', async () => {
    await createTestEmployee({ fullName: COLLEAGUE_NAME });
    await createTestEmployee({ fullName: 'Oliver Bennett' });
    await renderChatList(await createTestEmployee());

    await pressButton('New chat');
    await pressControl('checkbox', COLLEAGUE_NAME);
    await pressControl('checkbox', 'Oliver Bennett');
    await pressButton('New group · 2');
    await fillField('Group name', 'Kazan');
    await pressButton('Create group');

    expect(await findMessage('Emma Clarke created the group “Kazan”')).toBeOnTheScreen();
    expect(await readCollection('chats')).toMatchObject([{ kind: 'group', title: 'Kazan' }]);
  });

  it("gives a member the admin's controls when the admin leaves", async () => {
    const { chatId, admin, member } = await createTestGroup({ messages: [{}] });
    await renderChatList(member);
    await openChat('Logistics');
    await pressButton('3 members');
    expect(screen.queryByText('Add members')).not.toBeOnTheScreen();

    await callFunction(chatCallables.leaveGroup, admin, { chatId });

    expect(await screen.findByText('Add members')).toBeOnTheScreen();
  });

  it('returns to the list without the group after leaving it', async () => {
    const { member } = await createTestGroup({ messages: [{}] });
    await renderChatList(member);
    await openChat('Logistics');

    await pressButton('3 members');
    await pressButton('Leave group');
    await pressButton('Leave');

    expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
    expect(getOpenChatId()).toBeUndefined();
  });

  it("closes a removed member's chat and drops its messages and draft", async () => {
    const { chatId, admin, member } = await createTestGroup({ messages: [{}] });
    const memberIds = [(await createTestEmployee()).id];
    await callFunction(chatCallables.addGroupMembers, admin, { chatId, memberIds });
    await renderChatList(member);
    await openChat('Logistics');
    await fillField('Message', 'Привет');

    await callFunction(chatCallables.removeGroupMember, admin, { chatId, memberId: member.id });

    expect(await screen.findByText('You are not in this chat')).toBeOnTheScreen();
    expect(useMessageCacheStore.getState().pages).toEqual([]);
    expect(getDraft(chatId).text).toBe('');
  });

  it('counts members in Russian plural forms', () => {
    const texts = [1, 2, 5, 21].map((count) => i18n.t('chats.memberCount', { count, lng: 'ru' }));

    expect(texts).toEqual(['1 участник', '2 участника', '5 участников', '21 участник']);
  });
});

it("shows another chat's push, but not the open chat's", async () => {
  const { employee, chatId } = await renderDirectChat([{}]);

  await sendNotification(services, [employee.id], { type: 'chatMessage', targetId: chatId });
  await sendNotification(services, [employee.id], { type: 'chatMessage', targetId: 'other-chat' });

  expect(device.shownNotifications).toMatchObject([{ targetId: 'other-chat' }]);
});

it('warns of an unsent message before sign-out', async () => {
  await renderDirectChat([{}]);
  setOnline(false);
  await sendMessage('On my way');
  await pressButton('Back');

  await openTab('Profile');
  await pressButton('Sign out');

  expect(await screen.findByText(/^1 message has not been sent/)).toBeOnTheScreen();
});

import { randomUUID } from 'node:crypto';

import { renderHook, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { setStringAsync } from 'expo-clipboard';
import { disableNetwork } from 'firebase/firestore';
import { FieldValue } from 'firebase-admin/firestore';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getAccountSignal } from '@/shared/accountScope';
import { getServices } from '@/shared/services';
import { EMPTY_MESSAGE_FIELDS } from '@domain/messages';
import { db } from '@tests/support/backend';
import {
  addTestMessage,
  createDirectChat,
  createTestChat,
  readMessages,
} from '@tests/support/chats';
import { unavailableFunctions } from '@tests/support/functionsServer';
import { createNumberedTexts } from '@tests/support/messages';
import {
  findMessage,
  openChat,
  openMessageMenu,
  renderChatList,
  renderDirectChat,
  waitForStoredTexts,
} from '@tests/support/phone/chats';
import { setAppState, setOnline } from '@tests/support/phone/device';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  restartApp,
} from '@tests/support/phone/renderApp';

import { MESSAGE_PAGE_SIZE } from './history/history';
import { useMessageHistory } from './hooks/useMessageHistory';
import { useMessageRows } from './hooks/useMessageRows';
import {
  CACHED_CHATS_MAX_COUNT,
  cacheMessages,
  useMessageCacheStore,
} from './store/messageCacheStore';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

/** Creates a message "Original", `distance` other messages, and a reply to the first. */
function createReplyThread(distance: number) {
  const originalId = randomUUID();
  const messages = [
    { id: originalId, text: 'Original' },
    ...createNumberedTexts(distance),
    { text: 'Reply', replyToId: originalId },
  ];
  return { originalId, messages };
}

describe('the loaded range', () => {
  /** Opens a chat's data without its list, which renders only the rows in view. */
  async function renderHistory(chatId: string) {
    const view = renderHook(() => {
      const history = useMessageHistory(chatId);
      return { ...history, rows: useMessageRows(chatId, history) };
    });
    await waitFor(() => expect(view.result.current.rows).not.toEqual([]), { interval: 5 });
    return view;
  }

  async function renderLongChat(messageCount: number, unreadCount: number) {
    const { employee, chatId } = await createDirectChat(
      createNumberedTexts(messageCount),
      unreadCount,
    );
    await renderChatList(employee);
    return (await renderHistory(chatId)).result.current;
  }

  it.each([0, 501])('is one page with %i unread messages', async (unreadCount) => {
    const { messages, firstUnreadId } = await renderLongChat(520, unreadCount);

    expect(messages).toHaveLength(MESSAGE_PAGE_SIZE);
    expect(firstUnreadId).toBeUndefined();
  });

  it('reaches the first of 500 unread messages', async () => {
    const { rows } = await renderLongChat(520, 500);

    expect(rows.find((row) => row.hasUnreadSeparator)?.message.text).toBe('Message 21');
  });

  it('grows to all 150 messages, once each, from a cache of the first 20', async () => {
    const { employee, chatId } = await createDirectChat(createNumberedTexts(150));
    const expectedMessages = await readMessages(chatId);
    await renderChatList(employee);
    await cacheMessages(chatId, { messages: expectedMessages.slice(0, 20), hasOlder: false });
    const { result } = await renderHistory(chatId);

    await waitFor(async () => {
      const { pageCursor, loadPageBefore } = result.current;
      if (pageCursor) await loadPageBefore(pageCursor);
      expect(result.current.messages).toHaveLength(150);
    });

    expect(result.current.messages).toEqual(expectedMessages);
  });

  it('leaves no listener and a bounded cache after 100 chats were opened and closed', async () => {
    const { employee, colleague } = await createDirectChat([]);
    const chatIds = await Promise.all(
      Array.from({ length: 100 }, () =>
        createTestChat([colleague, employee], { title: 'Sales', messages: [{}] }),
      ),
    );
    await renderChatList(employee);
    await screen.findAllByText('Анна:');
    // Every Firestore listener is registered on the account's signal for as long as it is open.
    const addListener = jest.spyOn(getAccountSignal(), 'addEventListener');
    const removeListener = jest.spyOn(getAccountSignal(), 'removeEventListener');

    for (const chatId of chatIds) (await renderHistory(chatId)).unmount();

    expect(addListener).toHaveBeenCalledTimes(200);
    expect(removeListener).toHaveBeenCalledTimes(200);
    expect(useMessageCacheStore.getState().pages).toHaveLength(CACHED_CHATS_MAX_COUNT);
  });
});

describe('the conversation', () => {
  it('opens from the cache after a restart while offline', async () => {
    await renderDirectChat([{ text: 'Hello' }]);
    setOnline(false);

    await restartApp();
    await openTab('Chats');
    await openChat();

    expect(await findMessage('Hello')).toBeOnTheScreen();
  });

  it('shows a message that arrived while the app was in the background with a stalled connection', async () => {
    const { colleague, chatId } = await renderDirectChat([{}]);
    setAppState('background');
    await disableNetwork(getServices().db);
    await addTestMessage(chatId, colleague, { text: 'Привет' });

    setAppState('active');

    expect(await findMessage('Привет')).toBeOnTheScreen();
  });

  it('opens a photo in a viewer that zooms without a gesture', async () => {
    const attachment = {
      kind: 'photo',
      name: 'photo.jpg',
      contentType: 'image/jpeg',
      width: 800,
      height: 600,
    } as const;
    await renderDirectChat([{ attachment }]);

    await pressButton('Photo');
    await pressButton('Zoom in');

    expect(screen.getByRole('button', { name: 'Zoom out' })).toBeOnTheScreen();
  });

  it('finds matches beyond the loaded page and steps through them', async () => {
    await renderDirectChat([
      { text: 'Отчёт готов' },
      ...createNumberedTexts(60),
      { text: 'Где отчет?' },
    ]);
    await pressButton('Search in the chat');
    await fillField('Search in the chat', 'ОТЧЕТ');
    await screen.findByText('1 of 2');

    await pressButton('Earlier match');

    expect(screen.getByText('2 of 2')).toBeOnTheScreen();
    expect(await findMessage('Отчёт готов')).toBeOnTheScreen();
  });
});

describe('the message menu', () => {
  it('copies the text', async () => {
    await renderDirectChat([{ text: 'Hello' }]);

    await pressButton(/Message actions$/);
    await pressButton('Copy');

    expect(setStringAsync).toHaveBeenCalledWith('Hello');
  });

  it('edits an own message and marks it', async () => {
    const { chatId } = await renderDirectChat([{ text: 'At 14:00', isOwn: true }]);

    await openMessageMenu('At 14:00');
    await pressButton('Edit');
    await fillField('Message', 'At 15:00');
    await pressButton('Save');

    expect(await screen.findByText(/^edited \d/)).toBeOnTheScreen();
    await waitForStoredTexts(chatId, ['At 15:00']);
  });

  it('keeps the text of an edit that fails offline', async () => {
    await renderDirectChat([{ text: 'At 14:00', isOwn: true }]);
    await openMessageMenu('At 14:00');
    await pressButton('Edit');
    await fillField('Message', 'At 15:00');
    setOnline(false);

    await pressButton('Save');

    expect(await screen.findByText(/^You are offline/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('At 15:00');
  });

  it('offers deletion but no edit after 24 hours', async () => {
    await renderDirectChat([
      { text: 'Hello', isOwn: true, createdAt: Date.now() - millisecondsInDay },
    ]);

    await openMessageMenu('Hello');

    expect(await screen.findByRole('button', { name: 'Delete' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit' })).not.toBeOnTheScreen();
  });

  it('takes a reaction back when the server does not answer', async () => {
    await renderDirectChat([{ text: 'Hello' }]);
    unavailableFunctions.add('setReaction');

    await openMessageMenu('Hello');
    await pressControl('checkbox', '👍');

    expect(await screen.findByText(/^The server is not responding/)).toBeOnTheScreen();
    expect(screen.queryByText('👍 1')).not.toBeOnTheScreen();
  });
});

describe('a reply', () => {
  it('starts with a swipe', async () => {
    await renderDirectChat([{ text: 'Hello' }]);

    fireGestureHandler(getByGestureTestId('swipeToReply'), [
      { state: State.ACTIVE, translationX: -20 },
      { translationX: -80 },
    ]);

    expect(await screen.findByRole('button', { name: 'Cancel the reply' })).toBeOnTheScreen();
  });

  it('stops quoting an original outside the loaded range when it is deleted', async () => {
    const { originalId, messages } = createReplyThread(60);
    const { chatId } = await renderDirectChat(messages);
    await screen.findByText('Original');

    await db
      .doc(`chats/${chatId}/messages/${originalId}`)
      .update({ ...EMPTY_MESSAGE_FIELDS, deleted: true, updatedAt: FieldValue.serverTimestamp() });

    expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
    expect(screen.queryByText('Original')).not.toBeOnTheScreen();
  });

  it('shows an original beyond the newest 500 messages in a sheet', async () => {
    await renderDirectChat(createReplyThread(510).messages);

    await pressButton('Original');

    expect(await screen.findByRole('heading', { name: 'Original message' })).toBeOnTheScreen();
  });
});

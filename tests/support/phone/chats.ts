import { screen, waitFor, within } from '@testing-library/react-native';

import { COLLEAGUE_NAME, createDirectChat, readMessageTexts } from '../chats';
import type { TestEmployee } from '../employees';
import { fillField, openTab, pressButton, renderApp, user } from './renderApp';

export async function renderChatList(employee: TestEmployee) {
  await renderApp(employee);
  await openTab('Chats');
}

export async function openChat(title = COLLEAGUE_NAME) {
  await pressButton(title);
  await screen.findByTestId('messageList');
}

export async function renderDirectChat(...args: Parameters<typeof createDirectChat>) {
  const chat = await createDirectChat(...args);
  await renderChatList(chat.employee);
  await openChat();
  return chat;
}

export function findMessage(text: string) {
  return waitFor(() => within(screen.getByTestId('messageList')).getByText(text));
}

export async function openMessageMenu(text: string) {
  await user.longPress(await findMessage(text), { duration: 600 });
}

export async function sendMessage(text: string) {
  await fillField('Message', text);
  await pressButton('Send');
}

export function waitForStoredTexts(chatId: string, expectedTexts: string[]) {
  return waitFor(async () => expect(await readMessageTexts(chatId)).toEqual(expectedTexts));
}

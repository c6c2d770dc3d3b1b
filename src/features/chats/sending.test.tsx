import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';

import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

import { signInWithPassword, signOut } from '@/shared/session';
import { encryptedStorage } from '@/shared/storage/encryptedStorage';
import { getDirectChatId } from '@domain/chats';
import { MESSAGE_MAX_LENGTH } from '@domain/messages';
import { db, pushGateway } from '@tests/support/backend';
import {
  addTestMessage,
  COLLEAGUE_NAME,
  PDF_ATTACHMENT,
  PDF_CONTENT,
  readMessages,
  readMessageTexts,
} from '@tests/support/chats';
import { createTestEmployee, updateEmployee } from '@tests/support/employees';
import { unavailableFunctions } from '@tests/support/functionsServer';
import { createTestMessage } from '@tests/support/messages';
import {
  findMessage,
  openChat,
  openMessageMenu,
  renderChatList,
  renderDirectChat,
  sendMessage,
  waitForStoredTexts,
} from '@tests/support/phone/chats';
import { device, readDeviceStorage, setOnline } from '@tests/support/phone/device';
import { addDeviceFile, deviceFiles } from '@tests/support/phone/fakeFiles';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  restartApp,
} from '@tests/support/phone/renderApp';

import { createMessage } from './api/messageWritesApi';
import { getUnsentMessageCount, messageQueue } from './queue/messageQueue';

jest.mock('expo-document-picker');

const RETRY_LABEL = 'Not sent — tap to retry';

async function restartIntoChat() {
  await restartApp();
  await openTab('Chats');
  await openChat();
}

async function renderNewDirectChat() {
  const colleague = await createTestEmployee({ fullName: COLLEAGUE_NAME });
  const employee = await createTestEmployee();
  await renderChatList(employee);
  await pressButton('New chat');
  await pressControl('checkbox', COLLEAGUE_NAME);
  await pressButton('Open chat');
  await screen.findByText('No messages yet');
  return getDirectChatId(employee.id, colleague.id);
}

/** Returns the URI of the picker's temporary copy. */
async function pickDocument(mimeType: string) {
  const uri = addDeviceFile(PDF_CONTENT);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [
      { uri, mimeType, name: PDF_ATTACHMENT.name, size: PDF_CONTENT.length, lastModified: 0 },
    ],
  });
  await pressButton('Attach');
  await pressButton('PDF up to 10 MB');
  return uri;
}

describe('the queue', () => {
  it('delivers a first message that was sent offline, once, after a restart', async () => {
    const chatId = await renderNewDirectChat();
    setOnline(false);
    await sendMessage('Привет');
    await screen.findByLabelText(/^Sending, /);

    await restartApp();
    await openTab('Chats');
    setOnline(true);

    await waitForStoredTexts(chatId, ['Привет']);
  });

  it('offers a retry after three failed attempts', async () => {
    const chatId = await renderNewDirectChat();
    unavailableFunctions.add('openDirectChat');
    await sendMessage('Привет');
    await screen.findByText(RETRY_LABEL);
    unavailableFunctions.clear();

    await pressButton(RETRY_LABEL);

    expect(await screen.findByLabelText(/^Sent, /)).toBeOnTheScreen();
    expect(await readMessageTexts(chatId)).toEqual(['Привет']);
  });

  it('keeps createdAt when an attempt is repeated after a lost acknowledgement', async () => {
    const { employee, chatId } = await renderDirectChat([{}]);
    const message = createTestMessage({ senderId: employee.id });
    await createMessage(chatId, message);
    const expectedMessages = await readMessages(chatId);

    await createMessage(chatId, message);

    expect(await readMessages(chatId)).toEqual(expectedMessages);
  });

  it('takes a message out when its commit arrives without an acknowledgement', async () => {
    const { employee, chatId } = await renderDirectChat([{}]);
    setOnline(false);
    await sendMessage('Привет');
    const id = messageQueue.getUnsentEntries()[0]?.message.id;

    await addTestMessage(chatId, employee, { id, text: 'Привет' });

    expect(await screen.findByLabelText(/^Sent, /)).toBeOnTheScreen();
    expect(getUnsentMessageCount()).toBe(0);
  });

  it('keeps 300 of the longest messages through a restart, in values under 1 MB', async () => {
    const text = 'я'.repeat(MESSAGE_MAX_LENGTH);
    const { employee, chatId } = await renderDirectChat(
      Array.from({ length: 300 }, () => ({ text })),
    );
    await pressButton('Back');
    setOnline(false);
    for (let index = 0; index < 300; index++) {
      const message = createTestMessage({ senderId: employee.id, text });
      messageQueue.enqueueMessage({ chatId, message, peerId: null, storedFilePath: null });
    }

    await restartApp();
    await openTab('Chats');

    const valueSizes = (await readDeviceStorage()).map(([, value]) => Buffer.byteLength(value));
    expect(Math.max(...valueSizes)).toBeLessThan(1024 * 1024);
    expect(getUnsentMessageCount()).toBe(300);
  });
});

describe('the composer', () => {
  it('keeps a draft through a restart', async () => {
    await renderDirectChat([{}]);
    await fillField('Message', 'Привет');

    await restartIntoChat();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Привет');
  });

  it('is empty after a send and a restart', async () => {
    await renderDirectChat([{}]);
    await sendMessage('Привет');

    await restartIntoChat();

    expect(await findMessage('Привет')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('sends 4,000 emoji', async () => {
    const { chatId } = await renderDirectChat([{ text: 'Hello' }]);
    const text = '🎂'.repeat(MESSAGE_MAX_LENGTH);

    await sendMessage(text);

    await waitForStoredTexts(chatId, ['Hello', text]);
  });

  it('keeps 4,001 pasted emoji and refuses to send them', async () => {
    await renderDirectChat([{}]);

    await fillField('Message', '🎂'.repeat(MESSAGE_MAX_LENGTH + 1));

    expect(screen.getByText('The text is too long · 4001 / 4000')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('is replaced by a notice when the colleague is deactivated', async () => {
    const { colleague } = await renderDirectChat([{ text: 'Hello' }]);

    await updateEmployee(colleague, { deactivated: true });

    expect(await screen.findByText(/^This colleague no longer works here/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
    expect(await findMessage('Hello')).toBeOnTheScreen();
  });
});

describe('an attachment', () => {
  it('is sent with its caption after a restart, and its copy is then deleted', async () => {
    const { chatId } = await renderDirectChat([{ text: 'Hello' }]);
    setOnline(false);
    const pickedUri = await pickDocument('application/pdf');
    await screen.findByText(PDF_ATTACHMENT.name);
    await sendMessage('The report');
    deviceFiles.delete(pickedUri);

    await restartIntoChat();
    setOnline(true);

    await waitForStoredTexts(chatId, ['Hello', 'The report']);
    expect((await readMessages(chatId))[1]?.attachment).toEqual(PDF_ATTACHMENT);
    await waitFor(() => expect(deviceFiles.size).toBe(0));
  });

  it('of another type is refused with the limit', async () => {
    await renderDirectChat([{}]);

    await pickDocument('application/zip');

    expect(
      await screen.findByText('Only photos and PDFs up to 10 MB can be sent.'),
    ).toBeOnTheScreen();
  });
});

describe('privacy', () => {
  const logSpies: jest.SpyInstance[] = [];
  afterEach(() => logSpies.splice(0).forEach((spy) => spy.mockRestore()));

  async function readDecryptedStorage() {
    const keys = (await readDeviceStorage()).map(([key]) => key);
    return (await Promise.all(keys.map(encryptedStorage.getItem))).join();
  }

  it("shows, stores and sends nothing of the previous employee's after a sign-out", async () => {
    const { colleague, chatId } = await renderDirectChat([{ text: 'Secret history' }]);
    const nextEmployee = await createTestEmployee({ fullName: 'Oliver Bennett' });
    setOnline(false);
    await sendMessage('Secret queued');
    await fillField('Message', 'Secret draft');

    await Promise.all([signOut(), addTestMessage(chatId, colleague, { text: 'Secret late' })]);
    await screen.findByRole('button', { name: 'Sign in' });
    setOnline(true);
    await signInWithPassword(nextEmployee);
    await openTab('Chats');

    expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
    expect(await readDecryptedStorage()).not.toContain('Secret');
    expect(await readMessageTexts(chatId)).toEqual(['Secret history', 'Secret late']);
  });

  it('puts no message text in a log, a crash report or a push, also when a write is denied', async () => {
    const secretText = randomUUID();
    const logMethods = ['debug', 'log', 'info', 'warn', 'error'] as const;
    logSpies.push(
      ...logMethods.map((method) => jest.spyOn(console, method).mockImplementation()),
      jest.spyOn(process.stdout, 'write'),
      jest.spyOn(process.stderr, 'write'),
    );
    const { employee, chatId } = await renderDirectChat([{ text: `Received ${secretText}` }]);

    await sendMessage(`Sent ${secretText}`);
    await waitFor(() => expect(pushGateway.sentPushes).toHaveLength(1));
    await db.doc(`chats/${chatId}/members/${employee.id}`).delete();
    await sendMessage(`Denied ${secretText}`);
    await screen.findByText(RETRY_LABEL);
    await openMessageMenu(`Sent ${secretText}`);
    await pressButton('Edit');
    await fillField('Message', `Edited ${secretText}`);
    await pressButton('Save');
    await screen.findByText('A message can be edited for 24 hours.');

    const outputs = [
      logSpies.map((spy) => spy.mock.calls),
      device.reportedErrors,
      pushGateway.sentPushes,
    ];
    expect(
      inspect(outputs, { depth: 8, maxStringLength: null, maxArrayLength: null }),
    ).not.toContain(secretText);
  });
});

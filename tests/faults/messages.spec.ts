import { expect, type Page, test } from '@playwright/test';
import fc from 'fast-check';

import { loadRules, resetBackend } from '@tests/support/backend';
import { connectToBackend, getButton, openTab, signIn } from '@tests/support/browser/app';
import { getChatRow, getComposer, getMessage, sendMessage } from '@tests/support/browser/chats';
import { createTestChat, readMessageTexts } from '@tests/support/chats';
import { createTestEmployee, type TestEmployee } from '@tests/support/employees';
import { type Fault, startFirestoreProxy } from '@tests/support/firestoreProxy';
import { startFunctionsServer } from '@tests/support/functionsServer';

const SEED = 2027;
const SENDER_COUNT = 5;
const MESSAGE_COUNT = Number(process.env.ARTEL_FAULT_MESSAGE_COUNT ?? 40);
const MESSAGES_PER_RESTART = 8;
/** The time that a person needs to close the app after sending. */
const RESTART_DELAY_MS = 1000;
const DELIVERY_TIMEOUT_MS = 180_000;
const GROUP_TITLE = 'Logistics';

function createFaultSequence() {
  const fault = fc.oneof(
    { weight: 15, arbitrary: fc.constant(undefined) },
    { weight: 4, arbitrary: fc.constantFrom<Fault>('dropRequest', 'dropResponse') },
    { weight: 1, arbitrary: fc.constantFrom<Fault>('stallRequest', 'stallResponse') },
  );
  return fc.sample(fault, { seed: SEED, numRuns: MESSAGE_COUNT * 2, unbiased: true });
}

function createTexts(senderIndex: number) {
  return Array.from(
    { length: MESSAGE_COUNT / SENDER_COUNT },
    (_, index) => `Sender ${senderIndex} message ${index}`,
  );
}

async function openGroup(page: Page) {
  await openTab(page, 'Chats');
  await getChatRow(page, GROUP_TITLE).click();
  await expect(getComposer(page)).toBeVisible();
}

/** Taps "Not sent", as the sender would, until each of `texts` is stored. */
function retryUntilStored(page: Page, chatId: string, texts: string[]) {
  const controls = page
    .getByText('Not sent — tap to retry')
    .or(getButton(page, 'Go to the newest message'));
  return expect(async () => {
    await controls.evaluateAll((elements: HTMLElement[]) =>
      elements.forEach((element) => element.click()),
    );
    const storedTexts = await readMessageTexts(chatId);
    expect(texts.filter((text) => !storedTexts.includes(text))).toEqual([]);
  }).toPass({ timeout: DELIVERY_TIMEOUT_MS, intervals: [2000] });
}

test('messages sent through faults and restarts arrive once, in order, with right badges', async ({
  browser,
}) => {
  test.setTimeout(DELIVERY_TIMEOUT_MS + MESSAGE_COUNT * 5000);
  await loadRules();
  await resetBackend();
  const functionsServer = await startFunctionsServer();
  const faults = createFaultSequence();
  const proxy = await startFirestoreProxy({
    chooseFault: (url) => (/:(batchGet|commit)/.test(url) ? faults.shift() : undefined),
  });

  async function openApp(employee: TestEmployee) {
    const context = await browser.newContext();
    await connectToBackend(context, { ...functionsServer.address, firestorePort: proxy.port });
    const page = await context.newPage();
    await signIn(page, employee);
    return page;
  }

  async function sendWithRestarts(page: Page, senderIndex: number) {
    const texts = createTexts(senderIndex);
    while (texts.length > 0) {
      const batch = texts.splice(0, MESSAGES_PER_RESTART);
      for (const text of batch) await sendMessage(page, text);
      await page.waitForTimeout(RESTART_DELAY_MS);
      await page.reload();
      await openGroup(page);
      if (senderIndex === 0) proxy.cutConnections();
      await retryUntilStored(page, chatId, batch);
    }
  }

  const [creator, reader] = await Promise.all([createTestEmployee(), createTestEmployee()]);
  const senders = await Promise.all(
    Array.from({ length: SENDER_COUNT }, () => createTestEmployee()),
  );
  const chatId = await createTestChat([creator, reader, ...senders], { title: GROUP_TITLE });
  const readerPage = await openApp(reader);
  const senderPages: Page[] = [];
  for (const sender of senders) senderPages.push(await openApp(sender));
  await Promise.all(senderPages.map(openGroup));

  await Promise.all(senderPages.map(sendWithRestarts));

  const storedTexts = await readMessageTexts(chatId);
  for (const [senderIndex, page] of senderPages.entries()) {
    expect(storedTexts.filter((text) => text.startsWith(`Sender ${senderIndex} `))).toEqual(
      createTexts(senderIndex),
    );
    await page.reload();
    await openGroup(page);
    await expect(getMessage(page, storedTexts.at(-1) ?? '')).toBeAttached();
    await getButton(page, 'Back').click();
    await expect(page.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
  }
  await expect(
    readerPage.getByRole('tab', { name: `Chats, ${Math.min(MESSAGE_COUNT, 100)} unread` }),
  ).toBeVisible();

  proxy.stop();
  functionsServer.stop();
});

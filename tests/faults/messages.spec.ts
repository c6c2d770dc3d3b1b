import { expect, type Page, test } from '@playwright/test';
import fc from 'fast-check';

import { loadRules, resetBackend } from '@tests/support/backend';
import { connectToBackend, getButton, openTab, signIn } from '@tests/support/browser/app';
import { getChatRow, getComposer, sendMessage } from '@tests/support/browser/chats';
import { createTestChat, readMembers, readMessages, readMessageTexts } from '@tests/support/chats';
import { createTestEmployee, type TestEmployee } from '@tests/support/employees';
import { type Fault, startFirestoreProxy } from '@tests/support/firestoreProxy';
import { startFunctionsServer } from '@tests/support/functionsServer';

const SEED = 2027;
const SENDER_COUNT = 5;
const MESSAGE_COUNT = Number(process.env.ARTEL_FAULT_MESSAGE_COUNT ?? 40);
const MESSAGES_PER_SENDER = 8;
/** The emulator resends a listener's whole result on each change, so a long run uses many groups. */
const GROUP_COUNT = MESSAGE_COUNT / SENDER_COUNT / MESSAGES_PER_SENDER;
const GROUPS_PER_RESTART = 5;
/** The time that a person needs to close the app after sending. */
const RESTART_DELAY_MS = 1000;
const DELIVERY_TIMEOUT_MS = 180_000;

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
    { length: MESSAGES_PER_SENDER },
    (_, index) => `Sender ${senderIndex} message ${index}`,
  );
}

async function openGroup(page: Page, title: string) {
  await openTab(page, 'Chats');
  const searchBox = page.getByRole('searchbox');
  if (!(await searchBox.isVisible())) await getButton(page, 'Search').click();
  await searchBox.fill(title);
  await getChatRow(page, title).click();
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

async function countUnreadMessages(chatId: string, { id }: TestEmployee) {
  const lastReadAt =
    (await readMembers(chatId)).find((member) => member.employeeId === id)?.lastReadAt ?? 0;
  return (await readMessages(chatId)).filter(
    ({ senderId, createdAt }) => senderId !== id && createdAt > lastReadAt,
  ).length;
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

  const [creator, reader] = await Promise.all([createTestEmployee(), createTestEmployee()]);
  const senders = await Promise.all(
    Array.from({ length: SENDER_COUNT }, () => createTestEmployee()),
  );
  const groups = await Promise.all(
    Array.from({ length: GROUP_COUNT }, async (_, index) => {
      const title = `Warehouse ${100 + index}`;
      return { title, chatId: await createTestChat([creator, reader, ...senders], { title }) };
    }),
  );

  async function sendToEachGroup(page: Page, senderIndex: number) {
    const texts = createTexts(senderIndex);
    for (const [groupIndex, { title, chatId }] of groups.entries()) {
      await openGroup(page, title);
      for (const text of texts) await sendMessage(page, text);
      if (groupIndex % GROUPS_PER_RESTART === 0) {
        await page.waitForTimeout(RESTART_DELAY_MS);
        await page.reload();
        await openGroup(page, title);
        if (senderIndex === 0) proxy.cutConnections();
      }
      await retryUntilStored(page, chatId, texts);
      await getButton(page, 'Back').click();
    }
  }

  async function expectUnreadTotal(page: Page, employee: TestEmployee) {
    await expect(async () => {
      const counts = await Promise.all(
        groups.map(({ chatId }) => countUnreadMessages(chatId, employee)),
      );
      const total = counts.reduce((sum, count) => sum + count);
      const name = total === 0 ? 'Chats' : `Chats, ${total} unread`;
      await expect(page.getByRole('tab', { name, exact: true })).toBeVisible({ timeout: 2000 });
    }).toPass({ timeout: DELIVERY_TIMEOUT_MS });
  }

  const readerPage = await openApp(reader);
  const senderApps = [];
  for (const sender of senders) senderApps.push({ sender, page: await openApp(sender) });

  await Promise.all(senderApps.map(({ page }, senderIndex) => sendToEachGroup(page, senderIndex)));

  for (const { chatId } of groups) {
    const storedTexts = await readMessageTexts(chatId);
    const textsBySender = senders.map((_, index) =>
      storedTexts.filter((text) => text.startsWith(`Sender ${index} `)),
    );
    expect(textsBySender).toEqual(senders.map((_, index) => createTexts(index)));
  }
  for (const { page, sender } of senderApps) await expectUnreadTotal(page, sender);
  await expectUnreadTotal(readerPage, reader);

  proxy.stop();
  functionsServer.stop();
});

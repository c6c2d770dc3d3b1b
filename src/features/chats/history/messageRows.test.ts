import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import type { Message } from '@domain/messages';
import { createTestMessage } from '@tests/support/messages';

import { createMessageRows } from './messageRows';
import type { QueueEntry } from '../queue/createMessageQueue';

const NOON = new Date(2027, 0, 11, 12).getTime();

function createRows(input: Partial<Parameters<typeof createMessageRows>[0]>) {
  return createMessageRows({
    messages: [],
    hasOlder: false,
    queueEntries: [],
    userId: 'user',
    firstUnreadId: undefined,
    othersReadAt: 0,
    ...input,
  });
}

function createMessageAt(offsetMs: number, fields: Partial<Message> = {}) {
  return createTestMessage({ createdAt: NOON + offsetMs, ...fields });
}

function createQueueEntry(message: Message): QueueEntry {
  return {
    chatId: 'chat',
    peerId: null,
    message,
    storedFilePath: null,
    status: 'pending',
    attemptCount: 0,
  };
}

describe('createMessageRows', () => {
  it('puts a date separator before the first message of each day', () => {
    const rows = createRows({
      messages: [createMessageAt(0), createMessageAt(1), createMessageAt(millisecondsInDay)],
    });

    expect(rows.map((row) => row.hasDateSeparator)).toEqual([true, false, true]);
  });

  it('separates two messages that midnight divides', () => {
    const midnightOffsetMs = 12 * millisecondsInHour;

    const rows = createRows({
      messages: [createMessageAt(midnightOffsetMs - 0.5), createMessageAt(midnightOffsetMs)],
    });

    expect(rows[1]).toMatchObject({ hasDateSeparator: true, isFirstInSeries: true });
  });

  it('keeps the object of a row that a new message does not change', () => {
    const messages = [createMessageAt(0), createMessageAt(1)];
    const [expectedRow] = createRows({ messages });

    const [row] = createRows({ messages: [...messages, createMessageAt(2)] });

    expect(row).toBe(expectedRow);
  });

  it("joins one sender's consecutive messages into a series", () => {
    expect(createRows({ messages: [createMessageAt(0), createMessageAt(1)] })).toMatchObject([
      { isFirstInSeries: true, isLastInSeries: false },
      { isFirstInSeries: false, isLastInSeries: true },
    ]);
  });

  it.each([
    ['another sender', createMessageAt(1, { senderId: 'other' })],
    ['a pause', createMessageAt(millisecondsInHour)],
    ['a group event', createMessageAt(1, { event: { type: 'renamed', title: 'Sales' } })],
    ['the unread separator', createMessageAt(1, { id: 'unread' })],
  ])('ends a series at %s', (_name, secondMessage) => {
    const rows = createRows({
      messages: [createMessageAt(0), secondMessage],
      firstUnreadId: 'unread',
    });

    expect(rows).toMatchObject([{ isLastInSeries: true }, { isFirstInSeries: true }]);
  });

  it("marks own messages as read up to the other members' position", () => {
    const messages = [0, 1].map((offsetMs) => createMessageAt(offsetMs, { senderId: 'user' }));

    const rows = createRows({ messages, othersReadAt: NOON });

    expect(rows.map((row) => row.status)).toEqual(['read', 'sent']);
  });

  it("puts a queued message last when the device's clock is slow", () => {
    const rows = createRows({
      messages: [createMessageAt(0, { text: 'Question' })],
      queueEntries: [createQueueEntry(createMessageAt(-600_000, { text: 'Reply' }))],
    });

    expect(rows.map((row) => row.message.text)).toEqual(['Question', 'Reply']);
  });

  it('shows a message that is both queued and stored once', () => {
    const message = createMessageAt(0, { senderId: 'user' });

    const rows = createRows({ messages: [message], queueEntries: [createQueueEntry(message)] });

    expect(rows).toMatchObject([{ status: 'sent' }]);
  });
});

import { addDays } from 'date-fns/addDays';
import { millisecondsInMinute } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';

import type { Message } from '@domain/messages';

import type { MessagePage } from './history';
import type { QueueEntry } from '../queue/createMessageQueue';

/** The longest pause between two messages of one series. */
const SERIES_MAX_GAP_MS = 10 * millisecondsInMinute;

export type MessageStatus = QueueEntry['status'] | 'read';

/** Apart from the two messages, every field is a primitive, so that rows compare shallowly. */
export interface MessageRowData {
  message: Message;
  /** The original of a reply, when it is in the loaded range. */
  loadedOriginal: Message | undefined;
  /** Undefined for another sender's message. */
  status: MessageStatus | undefined;
  /** The device's copy of a queued attachment. */
  storedFilePath: string | null;
  hasDateSeparator: boolean;
  hasUnreadSeparator: boolean;
  isFirstInSeries: boolean;
  isLastInSeries: boolean;
}

interface MessageRowsInput extends MessagePage {
  queueEntries: QueueEntry[];
  userId: string;
  firstUnreadId: string | undefined;
  othersReadAt: number;
}

export function isUnsent(status: MessageStatus | undefined): boolean {
  return status === 'pending' || status === 'failed';
}

const rowsByMessage = new WeakMap<Message, MessageRowData>();

/** Returns the message's previous row if it is equal: FlashList compares its items by identity. */
function reuseRow(row: MessageRowData): MessageRowData {
  const previousRow = rowsByMessage.get(row.message);
  const keys = Object.keys(row) as (keyof MessageRowData)[];
  if (previousRow && keys.every((key) => previousRow[key] === row[key])) return previousRow;
  rowsByMessage.set(row.message, row);
  return row;
}

/** Returns whether each instant is on another day than the previous one. Only a change of day constructs a `Date`. */
function findDayChanges(instants: number[]): boolean[] {
  let day = { start: Infinity, end: Infinity };
  return instants.map((instant) => {
    if (instant >= day.start && instant < day.end) return false;
    const start = startOfDay(instant);
    day = { start: start.getTime(), end: addDays(start, 1).getTime() };
    return true;
  });
}

/** Returns the rows of the stored messages, followed by those of the queued ones. */
export function createMessageRows({
  messages,
  hasOlder,
  queueEntries,
  userId,
  firstUnreadId,
  othersReadAt,
}: MessageRowsInput): MessageRowData[] {
  const messagesById = new Map(messages.map((message) => [message.id, message]));

  function getStoredStatus({ senderId, createdAt }: Message): MessageStatus | undefined {
    if (senderId !== userId) return undefined;
    return createdAt <= othersReadAt ? 'read' : 'sent';
  }

  const entries = [
    ...messages.map((message) => ({
      message,
      status: getStoredStatus(message),
      storedFilePath: null,
    })),
    ...queueEntries.filter(({ message }) => !messagesById.has(message.id)),
  ];

  const dayChanges = findDayChanges(entries.map(({ message }) => message.createdAt));

  function continuesSeries(index: number): boolean {
    const earlier = entries[index - 1]?.message;
    const later = entries[index]?.message;
    if (!earlier || !later || earlier.event || later.event) return false;
    return (
      earlier.senderId === later.senderId &&
      later.id !== firstUnreadId &&
      later.createdAt - earlier.createdAt <= SERIES_MAX_GAP_MS &&
      !dayChanges[index]
    );
  }

  return entries.map(({ message, status, storedFilePath }, index) =>
    reuseRow({
      message,
      status,
      storedFilePath,
      loadedOriginal: message.replyToId ? messagesById.get(message.replyToId) : undefined,
      hasDateSeparator: index === 0 ? !hasOlder : !!dayChanges[index],
      hasUnreadSeparator: message.id === firstUnreadId,
      isFirstInSeries: !continuesSeries(index),
      isLastInSeries: !continuesSeries(index + 1),
    }),
  );
}

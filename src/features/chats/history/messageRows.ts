import { millisecondsInMinute } from 'date-fns/constants';
import { isSameDay } from 'date-fns/isSameDay';

import type { Message } from '@domain/messages';

import type { MessagePage } from './history';
import type { QueueEntry } from '../queue/createMessageQueue';

/** The longest pause between two messages of one series. */
const SERIES_MAX_GAP_MS = 10 * millisecondsInMinute;

export type MessageStatus = QueueEntry['status'] | 'read';

/** Apart from the two messages, every field is a primitive, so that a memoized row compares them by value. */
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

  function areInOneSeries(earlier: Message | undefined, later: Message | undefined): boolean {
    if (!earlier || !later || earlier.event || later.event) return false;
    return (
      earlier.senderId === later.senderId &&
      later.id !== firstUnreadId &&
      later.createdAt - earlier.createdAt <= SERIES_MAX_GAP_MS &&
      isSameDay(earlier.createdAt, later.createdAt)
    );
  }

  const entries = [
    ...messages.map((message) => ({
      message,
      status: getStoredStatus(message),
      storedFilePath: null,
    })),
    ...queueEntries.filter(({ message }) => !messagesById.has(message.id)),
  ];

  return entries.map(({ message, status, storedFilePath }, index) => {
    const previous = entries[index - 1]?.message;
    return {
      message,
      status,
      storedFilePath,
      loadedOriginal: message.replyToId ? messagesById.get(message.replyToId) : undefined,
      hasDateSeparator: previous ? !isSameDay(previous.createdAt, message.createdAt) : !hasOlder,
      hasUnreadSeparator: message.id === firstUnreadId,
      isFirstInSeries: !areInOneSeries(previous, message),
      isLastInSeries: !areInOneSeries(message, entries[index + 1]?.message),
    };
  });
}

import { z } from 'zod';
import type { StoreApi } from 'zustand';

import { DomainError } from '@domain/errors';
import { messageSchema } from '@domain/messages';

export const QUEUE_MAX_LENGTH = 500;
export const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 1000;
/** A sent entry stays on screen until the chat list reports its message, and at most this long. */
const SENT_RETENTION_MS = 30_000;

const queueEntrySchema = z.object({
  chatId: z.string(),
  /** The other member of a direct chat, which may not exist on the server yet. */
  peerId: z.string().nullable(),
  /** Its times are the device's; the server sets its own. */
  message: messageSchema,
  storedFilePath: z.string().nullable(),
  status: z.enum(['pending', 'failed', 'sent']),
  attemptCount: z.number(),
});
export type QueueEntry = z.infer<typeof queueEntrySchema>;

export const queueStateSchema = z.object({ entries: z.array(queueEntrySchema) });
export type QueueState = z.infer<typeof queueStateSchema>;

export interface MessageQueueOptions {
  store: Pick<StoreApi<QueueState>, 'getState' | 'setState'>;
  isOnline: () => boolean;
  /** Makes one attempt. It must be idempotent, and must reject after a timeout. */
  sendEntry: (entry: QueueEntry) => Promise<void>;
  isPermanentError: (error: unknown) => boolean;
  onFailure: (error: unknown) => void;
  onRemoval: (entry: QueueEntry) => void;
}

/** Sends each chat's messages in order. A failed message holds the later ones of its chat. */
export function createMessageQueue(options: MessageQueueOptions) {
  const { store, isOnline } = options;
  const sendingChatIds = new Set<string>();

  function getUnsentEntries(): QueueEntry[] {
    return store.getState().entries.filter((entry) => entry.status !== 'sent');
  }

  function isPending(messageId: string): boolean {
    return getUnsentEntries().some(
      ({ message, status }) => message.id === messageId && status === 'pending',
    );
  }

  function updateEntry(messageId: string, changes: Partial<QueueEntry>): void {
    store.setState(({ entries }) => ({
      entries: entries.map((entry) =>
        entry.message.id === messageId ? { ...entry, ...changes } : entry,
      ),
    }));
  }

  function removeEntries(isMatch: (entry: QueueEntry, index: number) => boolean): void {
    const { entries } = store.getState();
    const removedEntries = entries.filter(isMatch);
    if (removedEntries.length === 0) return;
    store.setState({ entries: entries.filter((entry) => !removedEntries.includes(entry)) });
    removedEntries.forEach((entry) => options.onRemoval(entry));
  }

  function removeMessage(messageId: string): void {
    removeEntries((entry) => entry.message.id === messageId);
    resumeSending();
  }

  /** Records that the server has these messages, whatever their attempts reported. */
  function markSent(messageIds: string[]): void {
    for (const { message } of getUnsentEntries()) {
      if (!messageIds.includes(message.id)) continue;
      updateEntry(message.id, { status: 'sent' });
      setTimeout(() => removeMessage(message.id), SENT_RETENTION_MS);
    }
    resumeSending();
  }

  async function attemptSend(entry: QueueEntry): Promise<void> {
    const messageId = entry.message.id;
    try {
      await options.sendEntry(entry);
      markSent([messageId]);
    } catch (error) {
      if (!isOnline() || !isPending(messageId)) return;
      const attemptCount = entry.attemptCount + 1;
      const hasFailed = attemptCount >= MAX_ATTEMPT_COUNT || options.isPermanentError(error);
      updateEntry(messageId, { attemptCount, status: hasFailed ? 'failed' : 'pending' });
      if (hasFailed) options.onFailure(error);
      else await new Promise((resolve) => setTimeout(resolve, attemptCount * RETRY_DELAY_MS));
    }
  }

  function findSendableEntry(chatId: string): QueueEntry | undefined {
    const oldestEntry = getUnsentEntries().find((entry) => entry.chatId === chatId);
    return isOnline() && oldestEntry?.status === 'pending' ? oldestEntry : undefined;
  }

  async function drainChat(chatId: string): Promise<void> {
    if (sendingChatIds.has(chatId)) return;
    sendingChatIds.add(chatId);
    for (let entry = findSendableEntry(chatId); entry; entry = findSendableEntry(chatId)) {
      await attemptSend(entry);
    }
    sendingChatIds.delete(chatId);
  }

  function resumeSending(): void {
    const chatIds = new Set(getUnsentEntries().map((entry) => entry.chatId));
    chatIds.forEach((chatId) => void drainChat(chatId));
  }

  function enqueueMessage(entry: Omit<QueueEntry, 'status' | 'attemptCount'>): void {
    if (getUnsentEntries().length >= QUEUE_MAX_LENGTH) {
      throw new DomainError('messageQueueFull', `Queue is full: maxLength=${QUEUE_MAX_LENGTH}`);
    }
    store.setState(({ entries }) => ({
      entries: [...entries, { ...entry, status: 'pending', attemptCount: 0 }],
    }));
    resumeSending();
  }

  function retryMessage(messageId: string): void {
    updateEntry(messageId, { status: 'pending', attemptCount: 0 });
    resumeSending();
  }

  /** Removes a chat's entries up to its stored last message. They were sent in order, so all are stored. */
  function confirmLastMessage(chatId: string, messageId: string): void {
    const lastIndex = store.getState().entries.findIndex(({ message }) => message.id === messageId);
    if (lastIndex === -1) return;
    removeEntries((entry, index) => entry.chatId === chatId && index <= lastIndex);
    resumeSending();
  }

  function removeChatMessages(chatId: string): void {
    removeEntries((entry) => entry.chatId === chatId);
  }

  return {
    enqueueMessage,
    retryMessage,
    removeMessage,
    removeChatMessages,
    markSent,
    confirmLastMessage,
    resumeSending,
    isPending,
    getUnsentEntries,
  };
}

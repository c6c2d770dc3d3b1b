import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getErrorReason, reportError } from '@/shared/errors';
import { showError } from '@/shared/feedback';
import { uploadFile } from '@/shared/files';
import { useConnectionStore } from '@/shared/network';
import { getServices } from '@/shared/services';
import { createPersistedStore } from '@/shared/storage';
import { DomainError, type ErrorReason } from '@domain/errors';

import { createMessageQueue, type QueueEntry, queueStateSchema } from './createMessageQueue';
import { openDirectChat } from '../api/chatsApi';
import { createMessage } from '../api/messageWritesApi';
import { deleteStoredFile } from '../composer/attachments';
import { useChatListStore } from '../store/chatListStore';

const TRANSIENT_REASONS: ErrorReason[] = ['offline', 'unreachable', 'unknown'];

export const useQueueStore = createPersistedStore({
  name: 'messageQueue',
  version: 1,
  schema: queueStateSchema,
  initialState: { entries: [] },
  limitState: ({ entries }) => ({ entries: entries.filter((entry) => entry.status !== 'sent') }),
});

/** The fraction of each running upload, by message id. */
export const useUploadProgressStore = create<Record<string, number>>(() => ({}));

async function uploadAttachment({ chatId, message, storedFilePath }: QueueEntry): Promise<void> {
  if (!message.attachment || !storedFilePath) return;
  const uri = await getServices().files.getStoredFileUri(storedFilePath);
  const onProgress = (progress: number) =>
    useUploadProgressStore.setState({ [message.id]: progress });
  onProgress(0);
  try {
    await uploadFile(
      { ...message.attachment, uri },
      { fileId: message.id, purpose: 'attachment', parentId: chatId, onProgress },
    );
  } finally {
    useUploadProgressStore.setState(({ [message.id]: _progress, ...others }) => others, true);
  }
}

/** A deletion or a sign-out can remove the entry between two steps of an attempt. */
function assertPending({ message }: QueueEntry): void {
  if (messageQueue.isPending(message.id)) return;
  throw new DomainError('notFound', `Message is no longer pending: messageId=${message.id}`);
}

async function sendEntry(entry: QueueEntry): Promise<void> {
  const { chatId, peerId, message } = entry;
  if (peerId && !useChatListStore.getState().chatsById[chatId]) await openDirectChat({ peerId });
  assertPending(entry);
  await uploadAttachment(entry);
  assertPending(entry);
  await createMessage(chatId, message);
}

function isPermanentError(error: unknown): boolean {
  return !TRANSIENT_REASONS.includes(getErrorReason(error));
}

export const messageQueue = createMessageQueue({
  store: useQueueStore,
  isOnline: () => useConnectionStore.getState().isOnline,
  sendEntry,
  isPermanentError,
  onFailure: (error) => (isPermanentError(error) ? showError(error) : reportError(error)),
  onRemoval: (entry) => deleteStoredFile(entry.storedFilePath),
});

export function getUnsentMessageCount(): number {
  return messageQueue.getUnsentEntries().length;
}

export function useQueueEntries(chatId: string): QueueEntry[] {
  return useQueueStore(
    useShallow(({ entries }) => entries.filter((entry) => entry.chatId === chatId)),
  );
}

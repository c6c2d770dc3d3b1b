// These writes use the lite SDK. In the full SDK, `setDoc` delivers later from a queue that cannot
// be cancelled, and a transaction whose commit stalls blocks every listener.
import {
  doc,
  FirestoreError,
  getDoc,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore/lite';

import { getErrorReason } from '@/shared/errors';
import { createCallable } from '@/shared/firebase';
import { runRequest } from '@/shared/network';
import { getServices } from '@/shared/services';
import { DomainError } from '@domain/errors';
import { EMPTY_MESSAGE_FIELDS, type Message, type SetReactionInput } from '@domain/messages';

const WRITE_TIMEOUT_MS = 10_000;

export const setReaction = createCallable<SetReactionInput>('setReaction');

function getMessageRef(chatId: string, messageId: string) {
  return doc(getServices().liteDb, `chats/${chatId}/messages/${messageId}`);
}

async function runWrite(write: () => Promise<void>): Promise<void> {
  try {
    await runRequest(write, WRITE_TIMEOUT_MS);
  } catch (error) {
    const hasNoResponse = error instanceof FirestoreError && error.code === 'unknown';
    throw hasNoResponse
      ? new DomainError('unreachable', 'Write failed without an HTTP response')
      : error;
  }
}

/** Writes the message unless an earlier attempt did: the rules deny overwriting it. */
export function createMessage(chatId: string, { id, ...fields }: Message): Promise<void> {
  const messageRef = getMessageRef(chatId, id);
  return runWrite(async () => {
    try {
      await setDoc(messageRef, {
        ...fields,
        createdAt: serverTimestamp(),
        updatedAt: serverTimestamp(),
      });
    } catch (error) {
      const isStored =
        getErrorReason(error) === 'permissionDenied' && (await getDoc(messageRef)).exists();
      if (!isStored) throw error;
    }
  });
}

function updateMessage(chatId: string, messageId: string, fields: object): Promise<void> {
  const messageRef = getMessageRef(chatId, messageId);
  return runWrite(() => updateDoc(messageRef, { ...fields, updatedAt: serverTimestamp() }));
}

export function editMessage(
  chatId: string,
  messageId: string,
  fields: Pick<Message, 'text' | 'mentionIds'>,
): Promise<void> {
  return updateMessage(chatId, messageId, { ...fields, editedAt: serverTimestamp() });
}

export function deleteMessage(chatId: string, messageId: string): Promise<void> {
  return updateMessage(chatId, messageId, { ...EMPTY_MESSAGE_FIELDS, deleted: true });
}

import { randomUUID } from 'expo-crypto';

import { getContact } from '@/features/contacts';
import { getErrorReason } from '@/shared/errors';
import { getCurrentUserId } from '@/shared/session';
import type { Chat } from '@domain/chats';
import { DomainError } from '@domain/errors';
import { countCodePoints } from '@domain/fields';
import { EMPTY_MESSAGE_FIELDS, MESSAGE_MAX_LENGTH } from '@domain/messages';

import { findMentionIds } from './mentions';
import { editMessage } from '../api/messageWritesApi';
import { getPeerId } from '../list/chatList';
import { messageQueue } from '../queue/messageQueue';
import { type Draft, EMPTY_DRAFT, getDraft, updateDraft } from '../store/draftStore';

export function isSubmittable({ text, file, edit }: Draft): boolean {
  const length = countCodePoints((edit?.text ?? text).trim());
  const hasAttachment = edit ? edit.hasAttachment : file !== null;
  return length <= MESSAGE_MAX_LENGTH && (length > 0 || hasAttachment);
}

function createTextFields(chat: Chat, text: string) {
  const members = chat.kind === 'group' ? chat.memberIds.flatMap((id) => getContact(id) ?? []) : [];
  return { text: text.trim(), mentionIds: findMentionIds(text, members) };
}

function enqueueDraft(chat: Chat, { text, replyToId, file }: Draft): void {
  const senderId = getCurrentUserId();
  const now = Date.now();
  messageQueue.enqueueMessage({
    chatId: chat.id,
    peerId: getPeerId(chat, senderId),
    storedFilePath: file?.storedFilePath ?? null,
    message: {
      ...EMPTY_MESSAGE_FIELDS,
      ...createTextFields(chat, text),
      id: randomUUID(),
      senderId,
      replyToId,
      attachment: file?.attachment ?? null,
      createdAt: now,
      updatedAt: now,
    },
  });
  updateDraft(chat, EMPTY_DRAFT);
}

/** The rules decide the edit window by the server's clock, and report only a denial. */
function throwEditError(error: unknown): never {
  if (getErrorReason(error) !== 'permissionDenied') throw error;
  throw new DomainError('editWindowExpired', 'The rules denied the edit');
}

async function saveEdit(chat: Chat, edit: NonNullable<Draft['edit']>): Promise<void> {
  const fields = createTextFields(chat, edit.text);
  if (fields.text !== edit.originalText) {
    await editMessage(chat.id, edit.messageId, fields).catch(throwEditError);
  }
  // Text that was typed during the request stays in the composer.
  if (getDraft(chat.id).edit === edit) updateDraft(chat, { edit: null });
}

/** Queues the chat's draft, or saves its edit. When this rejects, the draft is unchanged. */
export async function submitDraft(chat: Chat): Promise<void> {
  const draft = getDraft(chat.id);
  if (!isSubmittable(draft)) return;
  if (draft.edit) await saveEdit(chat, draft.edit);
  else enqueueDraft(chat, draft);
}

import { z } from 'zod';

import { getCurrentUserId } from '@/shared/session';
import { createPersistedStore } from '@/shared/storage';
import type { Chat } from '@domain/chats';
import type { Message } from '@domain/messages';

import { deleteStoredFile, type PickedFile, pickedFileSchema } from '../composer/attachments';
import { getPeerId } from '../list/chatList';

const draftSchema = z.object({
  text: z.string(),
  replyToId: z.string().nullable(),
  file: pickedFileSchema.nullable(),
  /** While it is set, the composer shows it instead of the other fields. */
  edit: z
    .object({
      messageId: z.string(),
      text: z.string(),
      originalText: z.string(),
      hasAttachment: z.boolean(),
    })
    .nullable(),
});
export type Draft = z.infer<typeof draftSchema>;

export const EMPTY_DRAFT: Draft = { text: '', replyToId: null, file: null, edit: null };

export const useDraftStore = createPersistedStore({
  name: 'drafts',
  version: 1,
  schema: z.object({
    /** `peerId` lets the list show a direct chat that does not exist on the server yet. */
    draftsByChatId: z.record(z.string(), draftSchema.extend({ peerId: z.string().nullable() })),
  }),
  initialState: { draftsByChatId: {} },
});

export function getDraft(chatId: string): Draft {
  return useDraftStore.getState().draftsByChatId[chatId] ?? EMPTY_DRAFT;
}

export function useDraft(chatId: string): Draft {
  return useDraftStore((state) => state.draftsByChatId[chatId]) ?? EMPTY_DRAFT;
}

export function updateDraft(chat: Chat, changes: Partial<Draft>): void {
  const { [chat.id]: previous, ...otherDrafts } = useDraftStore.getState().draftsByChatId;
  const peerId = getPeerId(chat, getCurrentUserId());
  const draft = { ...EMPTY_DRAFT, ...previous, ...changes, peerId };
  const isEmpty = !draft.text && !draft.replyToId && !draft.file && !draft.edit;
  useDraftStore.setState({
    draftsByChatId: isEmpty ? otherDrafts : { ...otherDrafts, [chat.id]: draft },
  });
}

export function setDraftText(chat: Chat, text: string): void {
  const { edit } = getDraft(chat.id);
  updateDraft(chat, edit ? { edit: { ...edit, text } } : { text });
}

export function setDraftFile(chat: Chat, file: PickedFile | null): void {
  deleteStoredFile(getDraft(chat.id).file?.storedFilePath);
  updateDraft(chat, { file });
}

export function startReply(chat: Chat, messageId: string): void {
  updateDraft(chat, { replyToId: messageId, edit: null });
}

export function startEdit(chat: Chat, { id, text, attachment }: Message): void {
  updateDraft(chat, {
    edit: { messageId: id, text, originalText: text, hasAttachment: attachment !== null },
  });
}

export function discardDraft(chat: Chat): void {
  setDraftFile(chat, null);
  updateDraft(chat, EMPTY_DRAFT);
}

import { millisecondsInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';

import { useContact } from '@/features/contacts';
import { useDateFormat, useLocale } from '@/shared/i18n';
import { useCurrentEmployee } from '@/shared/session';
import { useNow } from '@/shared/useNow';
import { type Chat, MESSAGE_PREVIEW_MAX_LENGTH } from '@domain/chats';
import { getFirstName } from '@domain/employees';
import { EMPTY_MESSAGE_FIELDS } from '@domain/messages';

import { type MessageContent, useMessageSummary } from './useMessageSummary';
import type { MessageStatus } from '../history/messageRows';
import type { QueueEntry } from '../queue/createMessageQueue';
import { useQueueEntries } from '../queue/messageQueue';
import { type Draft, useDraft } from '../store/draftStore';

/** "Fri" and "Пт". */
const WEEKDAY_PATTERNS = { en: 'EEE', ru: 'EEEEEE' };

function useListTime(instant: number): string {
  const { formatTime, formatDay, formatPattern, formatShortDate } = useDateFormat();
  const locale = useLocale();
  const ageInDays = differenceInCalendarDays(useNow(millisecondsInHour), instant);
  if (instant === 0) return '';
  if (ageInDays <= 0) return formatTime(instant);
  if (ageInDays === 1) return formatDay(instant);
  return ageInDays < 7
    ? formatPattern(instant, WEEKDAY_PATTERNS[locale])
    : formatShortDate(instant);
}

function getDraftContent({ text, file }: Draft, senderId: string): MessageContent | undefined {
  if (!text.trim() && !file) return undefined;
  return {
    ...EMPTY_MESSAGE_FIELDS,
    senderId,
    text: text.trim().slice(0, MESSAGE_PREVIEW_MAX_LENGTH),
    attachment: file?.attachment ?? null,
  };
}

function getStatus(
  { lastMessage }: Chat,
  entries: QueueEntry[],
  userId: string,
): MessageStatus | undefined {
  if (entries.some((entry) => entry.status === 'failed')) return 'failed';
  if (entries.length > 0) return entries.at(-1)?.status;
  if (lastMessage?.senderId !== userId || lastMessage.event || lastMessage.deleted)
    return undefined;
  return lastMessage.isRead ? 'read' : 'sent';
}

/** What a chat's row shows: its draft, else its newest queued message, else its last message. */
export function useChatPreview(chat: Chat) {
  const { t } = useTranslation();
  const userId = useCurrentEmployee().id;
  const entries = useQueueEntries(chat.id);
  const queuedMessage = entries.at(-1)?.message;
  const draftContent = getDraftContent(useDraft(chat.id), userId);
  const content = draftContent ?? queuedMessage ?? chat.lastMessage ?? undefined;
  const sender = useContact(content?.senderId);

  function getPrefix(): string | undefined {
    if (draftContent) return t('chats.list.draft');
    if (!content || content.event || content.deleted) return undefined;
    if (content.senderId === userId) return t('chats.you');
    return chat.kind === 'group' && sender ? getFirstName(sender.fullName) : undefined;
  }

  return {
    prefix: getPrefix(),
    isDraft: draftContent !== undefined,
    attachment: content?.attachment,
    isDeleted: content?.deleted,
    summary: useMessageSummary(content),
    time: useListTime(queuedMessage?.createdAt ?? chat.lastMessageAt),
    status: getStatus(chat, entries, userId),
  };
}

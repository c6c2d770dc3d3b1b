import { useTranslation } from 'react-i18next';

import { useContactLookup } from '@/features/contacts';
import type { GroupEvent, Message } from '@domain/messages';

const EVENT_MAX_NAME_COUNT = 3;

export type MessageContent = Pick<
  Message,
  'senderId' | 'text' | 'attachment' | 'event' | 'deleted'
>;

/** Describes a message in one line, in the reader's language. */
export function useMessageSummary(message: MessageContent | undefined): string {
  const { t } = useTranslation();
  const findContact = useContactLookup();

  function getName(employeeId: string): string {
    return findContact(employeeId)?.fullName ?? '…';
  }

  function formatNames(employeeIds: string[]): string {
    const names = employeeIds.slice(0, EVENT_MAX_NAME_COUNT).map(getName).join(', ');
    const remainingCount = employeeIds.length - EVENT_MAX_NAME_COUNT;
    return remainingCount > 0 ? t('chats.events.moreNames', { names, remainingCount }) : names;
  }

  function formatEvent(event: GroupEvent, actor: string): string {
    switch (event.type) {
      case 'created':
      case 'renamed':
        return t(`chats.events.${event.type}`, { actor, title: event.title });
      case 'added':
      case 'removed':
        return t(`chats.events.${event.type}`, { actor, names: formatNames(event.employeeIds) });
      case 'left':
        return event.newAdminId
          ? t('chats.events.leftWithNewAdmin', { actor, admin: getName(event.newAdminId) })
          : t('chats.events.left', { actor });
    }
  }

  if (!message) return '';
  const { senderId, text, attachment, event, deleted } = message;
  if (deleted) return t('chats.message.deleted');
  if (event) return formatEvent(event, getName(senderId));
  if (text || !attachment) return text.replace(/\s+/g, ' ');
  return attachment.kind === 'photo' ? t('chats.message.photo') : attachment.name;
}

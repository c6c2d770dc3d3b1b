import { useContact } from '@/features/contacts';
import { useDateFormat } from '@/shared/i18n';
import type { Message } from '@domain/messages';

/** The heading of a message that is shown outside the conversation. */
export function useMessageTitle({ senderId, createdAt }: Message) {
  return {
    senderName: useContact(senderId)?.fullName ?? '…',
    sentAt: useDateFormat().formatDateTime(createdAt),
  };
}

import { useTranslation } from 'react-i18next';

import { useContact } from '@/features/contacts';
import { useCurrentEmployee } from '@/shared/session';
import type { Chat } from '@domain/chats';

import { getPeerId } from '../list/chatList';

/** A group has its own title and avatar; a direct chat has those of `peer`. */
export function useChatIdentity(chat: Chat) {
  const { t } = useTranslation();
  const peerId = getPeerId(chat, useCurrentEmployee().id);
  const peer = useContact(peerId);
  const title = chat.title ?? peer?.fullName ?? t('chats.conversation.title');
  return {
    title,
    peer,
    avatarProps: { id: peerId ?? chat.id, name: title, photoUrl: peer?.photoUrl, isGroup: !peerId },
  };
}

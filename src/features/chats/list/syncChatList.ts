import { showToast } from '@/shared/feedback';
import type { Observer, Unsubscribe } from '@/shared/firebase';
import { i18n } from '@/shared/i18n';
import type { Chat, ChatMember } from '@domain/chats';

import { refreshUnreadCounts, saveLocalReadPositions } from './readPositions';
import { subscribeToChats, subscribeToOwnMemberships } from '../api/chatsApi';
import { messageQueue } from '../queue/messageQueue';
import { useChatListStore } from '../store/chatListStore';
import { discardDraft } from '../store/draftStore';
import { removeCachedMessages } from '../store/messageCacheStore';

/** Removes what the device holds of a group that the employee left or was removed from. */
function removeChatData(chat: Chat): void {
  if (messageQueue.getUnsentEntries().some((entry) => entry.chatId === chat.id)) {
    showToast('error', i18n.t('chats.conversation.unsentDiscarded', { title: chat.title }));
  }
  messageQueue.removeChatMessages(chat.id);
  discardDraft(chat);
  void removeCachedMessages(chat.id);
}

function storeChats(chats: Chat[]): void {
  const previousChats = Object.values(useChatListStore.getState().chatsById);
  const chatsById = Object.fromEntries(chats.map((chat) => [chat.id, chat]));
  useChatListStore.setState({ chatsById, syncedAt: Date.now() });

  previousChats.filter(({ id }) => !chatsById[id]).forEach(removeChatData);
  for (const { id, lastMessage } of chats) {
    if (lastMessage) messageQueue.confirmLastMessage(id, lastMessage.id);
  }
  refreshUnreadCounts();
}

function storeMemberships(memberships: ChatMember[]): void {
  useChatListStore.setState({
    membershipsByChatId: Object.fromEntries(memberships.map((member) => [member.chatId, member])),
  });
  refreshUnreadCounts();
}

export function syncChatList({ next, error }: Observer<true>): Unsubscribe {
  const unsubscribeFromChats = subscribeToChats({
    next(chats) {
      storeChats(chats);
      next(true);
    },
    error,
  });

  let isFirstSnapshot = true;
  const unsubscribeFromMemberships = subscribeToOwnMemberships({
    next(memberships) {
      storeMemberships(memberships);
      if (isFirstSnapshot) saveLocalReadPositions();
      isFirstSnapshot = false;
    },
    error,
  });

  return () => {
    unsubscribeFromChats();
    unsubscribeFromMemberships();
  };
}

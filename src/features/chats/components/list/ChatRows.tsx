import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Resource } from '@/shared/data';
import { useAppNavigation } from '@/shared/routes';
import { EmptyState, NoMatchesState, ResourceList, SkeletonRows } from '@/shared/ui';
import type { Chat } from '@domain/chats';

import { ChatMenu } from './ChatMenu';
import { ChatRow } from './ChatRow';
import type { ChatFilter } from '../../list/chatList';

interface ChatRowsProps {
  chats: Resource<Chat[]>;
  filter: ChatFilter;
  queryText: string | undefined;
  selectedChatId: string | undefined;
  onSelect: (chatId: string) => void;
}

function EmptyChatList({ filter }: { filter: ChatFilter }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const texts = {
    title: t(`chats.list.empty.${filter}.title`),
    description: t(`chats.list.empty.${filter}.description`),
  };
  return filter === 'unread' ? (
    <EmptyState {...texts} icon="checkmark-done" tint="green" />
  ) : (
    <EmptyState
      {...texts}
      icon="chatbubbles-outline"
      action={{ label: t('chats.list.start'), onPress: () => navigation.navigate('NewChat') }}
    />
  );
}

export const ChatRows = memo(function ChatRows({
  chats,
  filter,
  queryText,
  selectedChatId,
  onSelect,
}: ChatRowsProps) {
  const [menuChat, setMenuChat] = useState<Chat>();

  return (
    <>
      <ResourceList
        testID="chatList"
        resource={chats}
        layout="plain"
        scrollResetKey={`${filter}:${queryText}`}
        skeleton={<SkeletonRows />}
        empty={queryText ? <NoMatchesState /> : <EmptyChatList filter={filter} />}
        renderItem={(chat) => (
          <ChatRow
            chat={chat}
            isSelected={chat.id === selectedChatId}
            onPress={onSelect}
            onLongPress={setMenuChat}
          />
        )}
      />
      {menuChat && <ChatMenu chat={menuChat} onClose={() => setMenuChat(undefined)} />}
    </>
  );
});

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/shared/routes';
import {
  EmptyState,
  Header,
  IconButton,
  NoMatchesState,
  ResourceList,
  Screen,
  SearchField,
  SkeletonRows,
  Tabs,
} from '@/shared/ui';
import type { Chat } from '@domain/chats';

import { ChatMenu } from './ChatMenu';
import { ChatRow } from './ChatRow';
import { useChatList } from '../../hooks/useChatList';
import { CHAT_FILTERS, type ChatFilter } from '../../list/chatList';

interface ChatListProps {
  selectedChatId: string | undefined;
  onSelect: (chatId: string) => void;
}

function EmptyChatList({ filter, onNewChat }: { filter: ChatFilter; onNewChat: () => void }) {
  const { t } = useTranslation();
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
      action={{ label: t('chats.list.start'), onPress: onNewChat }}
    />
  );
}

export function ChatList({ selectedChatId, onSelect }: ChatListProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<ChatFilter>('all');
  const [queryText, setQueryText] = useState<string>();
  const [menuChat, setMenuChat] = useState<Chat>();
  const chats = useChatList(filter, queryText ?? '');
  const isSearchOpen = queryText !== undefined;

  function openPicker() {
    navigation.navigate('NewChat');
  }

  return (
    <Screen background="surface">
      <Header
        title={t('common.tabs.Chats')}
        hasBackButton={false}
        actions={
          <>
            <IconButton
              icon={isSearchOpen ? 'close' : 'search'}
              label={isSearchOpen ? t('chats.search.close') : t('common.search')}
              onPress={() => setQueryText(isSearchOpen ? undefined : '')}
            />
            <IconButton icon="add" label={t('chats.picker.title')} onPress={openPicker} />
          </>
        }
      >
        {isSearchOpen && (
          <SearchField
            value={queryText}
            placeholder={t('chats.list.search')}
            autoFocus
            onChange={setQueryText}
          />
        )}
        <Tabs
          options={CHAT_FILTERS.map((value) => ({
            value,
            label: t(`chats.list.filters.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      </Header>
      <ResourceList
        testID="chatList"
        resource={chats}
        layout="plain"
        scrollResetKey={`${filter}:${queryText}`}
        skeleton={<SkeletonRows />}
        empty={
          queryText ? <NoMatchesState /> : <EmptyChatList filter={filter} onNewChat={openPicker} />
        }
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
    </Screen>
  );
}

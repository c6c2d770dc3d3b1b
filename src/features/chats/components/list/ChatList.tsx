import { useState } from 'react';

import { Screen } from '@/shared/ui';

import { ChatListHeader } from './ChatListHeader';
import { ChatRows } from './ChatRows';
import { useChatList } from '../../hooks/useChatList';
import type { ChatFilter } from '../../list/chatList';

interface ChatListProps {
  selectedChatId: string | undefined;
  onSelect: (chatId: string) => void;
}

/** It stays mounted under an open chat and renders on each send, so both of its children are memoized. */
export function ChatList(props: ChatListProps) {
  const [filter, setFilter] = useState<ChatFilter>('all');
  const [queryText, setQueryText] = useState<string>();
  const chats = useChatList(filter, queryText ?? '');

  return (
    <Screen background="surface">
      <ChatListHeader
        filter={filter}
        queryText={queryText}
        onFilterChange={setFilter}
        onQueryChange={setQueryText}
      />
      <ChatRows {...props} chats={chats} filter={filter} queryText={queryText} />
    </Screen>
  );
}

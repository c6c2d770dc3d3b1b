import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/shared/routes';
import { Header, IconButton, SearchField, Tabs } from '@/shared/ui';

import { CHAT_FILTERS, type ChatFilter } from '../../list/chatList';

interface ChatListHeaderProps {
  filter: ChatFilter;
  /** Undefined while the search is closed. */
  queryText: string | undefined;
  onFilterChange: (filter: ChatFilter) => void;
  onQueryChange: (queryText: string | undefined) => void;
}

export const ChatListHeader = memo(function ChatListHeader({
  filter,
  queryText,
  onFilterChange,
  onQueryChange,
}: ChatListHeaderProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSearchOpen = queryText !== undefined;

  return (
    <Header
      title={t('common.tabs.Chats')}
      hasBackButton={false}
      actions={
        <>
          <IconButton
            icon={isSearchOpen ? 'close' : 'search'}
            label={isSearchOpen ? t('chats.search.close') : t('common.search')}
            onPress={() => onQueryChange(isSearchOpen ? undefined : '')}
          />
          <IconButton
            icon="add"
            label={t('chats.picker.title')}
            onPress={() => navigation.navigate('NewChat')}
          />
        </>
      }
    >
      {isSearchOpen && (
        <SearchField
          value={queryText}
          placeholder={t('chats.list.search')}
          autoFocus
          onChange={onQueryChange}
        />
      )}
      <Tabs
        options={CHAT_FILTERS.map((value) => ({
          value,
          label: t(`chats.list.filters.${value}`),
        }))}
        value={filter}
        onChange={onFilterChange}
      />
    </Header>
  );
});

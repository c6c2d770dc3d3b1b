import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { type TabRoutes, useAppNavigation } from '@/shared/routes';
import { EmptyState, SplitView, useSplitSelection } from '@/shared/ui';

import { ChatView } from '../components/conversation/ChatView';
import { ChatList } from '../components/list/ChatList';

export function ChatListScreen({ route: { params } }: BottomTabScreenProps<TabRoutes, 'Chats'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const selection = useSplitSelection(
    useCallback((chatId) => navigation.navigate('Chat', { chatId }), [navigation]),
  );

  const selectChat = useEffectEvent(selection.selectItem);
  useEffect(() => {
    if (params) selectChat(params.chatId);
  }, [params]);

  return (
    <SplitView
      selection={selection}
      placeholder={
        <EmptyState
          icon="chatbubbles-outline"
          title={t('chats.list.placeholder.title')}
          description={t('chats.list.placeholder.description')}
        />
      }
      renderDetail={(chatId) => (
        <ChatView chatId={chatId} peerId={params?.chatId === chatId ? params.peerId : undefined} />
      )}
    >
      <ChatList selectedChatId={selection.selectedId} onSelect={selection.selectItem} />
    </SplitView>
  );
}

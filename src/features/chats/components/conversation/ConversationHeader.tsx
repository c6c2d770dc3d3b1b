import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '@/shared/routes';
import { size, spacing } from '@/shared/theme';
import { Avatar, Header, IconButton, SearchField, Text, Touchable } from '@/shared/ui';
import type { Chat } from '@domain/chats';

import { useChatIdentity } from '../../hooks/useChatIdentity';

interface ConversationHeaderProps {
  chat: Chat;
  /** Undefined while the search is closed. */
  queryText: string | undefined;
  onQueryChange: (queryText: string | undefined) => void;
}

export const ConversationHeader = memo(function ConversationHeader({
  chat,
  queryText,
  onQueryChange,
}: ConversationHeaderProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { title, peer, avatarProps } = useChatIdentity(chat);
  const isSearchOpen = queryText !== undefined;

  function getSubtitle() {
    if (chat.kind === 'group') return t('chats.memberCount', { count: chat.memberIds.length });
    return peer?.deactivated ? t('contacts.hasLeft') : peer?.position;
  }

  function openDetails() {
    if (chat.kind === 'group') navigation.navigate('GroupInfo', { chatId: chat.id });
    else if (peer) navigation.navigate('Contact', { employeeId: peer.id });
  }

  return (
    <Header
      title={
        <Touchable style={styles.identity} onPress={openDetails}>
          <Avatar {...avatarProps} size={40} />
          <View style={styles.texts}>
            <Text variant="headline" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
            <Text variant="meta" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {getSubtitle()}
            </Text>
          </View>
        </Touchable>
      }
      actions={
        <IconButton
          icon={isSearchOpen ? 'close' : 'search'}
          label={isSearchOpen ? t('chats.search.close') : t('chats.search.open')}
          onPress={() => onQueryChange(isSearchOpen ? undefined : '')}
        />
      }
    >
      {isSearchOpen && (
        <SearchField
          value={queryText}
          placeholder={t('chats.search.open')}
          autoFocus
          onChange={onQueryChange}
        />
      )}
    </Header>
  );
});

const styles = StyleSheet.create({
  identity: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1 },
});

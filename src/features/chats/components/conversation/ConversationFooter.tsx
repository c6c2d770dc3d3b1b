import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, spacing } from '@/shared/theme';
import { columnStyle, Text, useBottomInset } from '@/shared/ui';
import type { Chat } from '@domain/chats';

import { SearchBar } from './SearchBar';
import type { MessageRowData } from '../../history/messageRows';
import { useChatIdentity } from '../../hooks/useChatIdentity';
import type { MessageSearch } from '../../hooks/useMessageSearch';
import { Composer } from '../composer/Composer';

interface ConversationFooterProps {
  chat: Chat;
  rows: MessageRowData[];
  search: MessageSearch;
}

export function ConversationFooter({ chat, rows, search }: ConversationFooterProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const { peer } = useChatIdentity(chat);

  function renderContent() {
    if (search.queryText !== undefined) return <SearchBar search={search} />;
    if (!peer?.deactivated) return <Composer chat={chat} rows={rows} />;
    return (
      <Text variant="meta" color="muted" align="center" style={styles.notice}>
        {t('chats.conversation.peerDeactivated')}
      </Text>
    );
  }

  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <View style={styles.column}>{renderContent()}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: { backgroundColor: colors.surface },
  column: { ...columnStyle, paddingHorizontal: 0 },
  notice: { paddingHorizontal: spacing.xxxl, paddingVertical: spacing.lg },
}));

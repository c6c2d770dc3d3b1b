import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, spacing } from '@/shared/theme';
import { columnStyle, Text, useBottomInset } from '@/shared/ui';
import type { Chat } from '@domain/chats';

import { SearchBar } from './SearchBar';
import type { MessageRowData } from '../../history/messageRows';
import { useMessageActions } from '../../hooks/useMessageActions';
import type { MessageSearch } from '../../hooks/useMessageSearch';
import { useDraftStore } from '../../store/draftStore';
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
  const { isReadOnly } = useMessageActions();
  const replyToId = useDraftStore((state) => state.draftsByChatId[chat.id]?.replyToId);
  const loadedOriginal = rows.find((row) => row.message.id === replyToId)?.message;

  function renderContent() {
    if (search.queryText !== undefined) return <SearchBar search={search} />;
    if (!isReadOnly) return <Composer chat={chat} loadedOriginal={loadedOriginal} />;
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
  // On a small screen with the keyboard open, the mention suggestions shrink.
  footer: { flexShrink: 1, backgroundColor: colors.surface },
  column: { ...columnStyle, flexShrink: 1, paddingHorizontal: 0 },
  notice: { paddingHorizontal: spacing.xxxl, paddingVertical: spacing.lg },
}));

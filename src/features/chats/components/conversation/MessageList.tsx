import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { size, spacing, useTheme } from '@/shared/theme';
import { Badge, IconButton, Text, Touchable } from '@/shared/ui';

import type { MessageRowData } from '../../history/messageRows';
import type { MessageHistory } from '../../hooks/useMessageHistory';
import {
  type ScrollTarget,
  useScrollToNewest,
  useScrollToTarget,
} from '../../hooks/useMessageScroll';
import type { MessageSearch } from '../../hooks/useMessageSearch';
import { useOlderPages } from '../../hooks/useOlderPages';
import { MessageRow } from '../message/MessageRow';

const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

export interface MessageListProps extends Pick<MessageSearch, 'query' | 'matchIds'> {
  rows: MessageRowData[];
  history: MessageHistory;
  matchTarget: ScrollTarget | undefined;
  quoteTarget: ScrollTarget | undefined;
}

function getRowKey({ message }: MessageRowData): string {
  return message.id;
}

function getRowType({ message }: MessageRowData): string {
  return message.event ? 'event' : (message.attachment?.kind ?? 'text');
}

function findUnreadIndex(rows: MessageRowData[]): number | undefined {
  const index = rows.findIndex((row) => row.hasUnreadSeparator);
  return index === -1 ? undefined : index;
}

function OlderPagesHeader({ isLoading, loadPage }: ReturnType<typeof useOlderPages>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.header}>
      {isLoading && <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} />}
      {!isLoading && loadPage && (
        <Touchable style={styles.header} onPress={loadPage}>
          <Text variant="label" color="link" maxFontSizeMultiplier={1.4}>
            {t('chats.conversation.loadOlder')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** Not memoized: React 19.2 never updates the `useEffectEvent` callbacks of a `memo` component. */
export function MessageList({
  rows,
  history,
  query,
  matchIds,
  matchTarget,
  quoteTarget,
}: MessageListProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<MessageRowData>>(null);
  const [initialScrollIndex] = useState(() => findUnreadIndex(rows));
  const { listProps, handleLayout, isNearEnd, unviewedCount, scrollToNewest } = useScrollToNewest(
    listRef,
    rows,
  );
  useScrollToTarget(listRef, rows, quoteTarget);
  useScrollToTarget(listRef, rows, matchTarget);
  const highlightedId = (quoteTarget ?? matchTarget)?.messageId;
  const olderPages = useOlderPages(history);

  const renderRow = useCallback(
    ({ item }: { item: MessageRowData }) => (
      <MessageRow
        {...item}
        isHighlighted={item.message.id === highlightedId}
        query={matchIds.includes(item.message.id) ? query : undefined}
      />
    ),
    [highlightedId, matchIds, query],
  );

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <FlashList
        {...listProps}
        ref={listRef}
        testID="messageList"
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={renderRow}
        initialScrollIndex={initialScrollIndex}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.content}
        onStartReachedThreshold={1}
        onStartReached={olderPages.requestPage}
        ListHeaderComponent={<OlderPagesHeader {...olderPages} />}
      />
      {!isNearEnd && (
        <View style={styles.newestButton}>
          <Badge count={unviewedCount} />
          <IconButton
            icon="chevron-down"
            label={t('chats.conversation.scrollToNewest')}
            variant="floating"
            onPress={scrollToNewest}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: spacing.sm },
  // The height is constant: FlashList does not compensate the scroll offset for a header's change.
  header: { height: size.touchTarget, alignItems: 'center', justifyContent: 'center' },
  newestButton: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    alignItems: 'center',
    gap: spacing.xs,
  },
});

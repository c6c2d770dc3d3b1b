import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, RefreshControl, StyleSheet, View } from 'react-native';

import { Banner, OfflineBanner } from './Banner';
import { ErrorState } from './EmptyState';
import { SkeletonCards, SkeletonRows } from './Skeleton';
import type { ListResource } from '../../data';
import { getErrorMessage, getErrorReason } from '../../errors';
import { spacing, useTheme } from '../../theme';
import { Card, RowGroupItem } from '../content/Card';
import { columnStyle, useBottomInset } from '../layout/layoutHooks';

interface ResourceListProps<T> extends Pick<FlashListProps<T>, 'getItemType' | 'testID'> {
  resource: ListResource<T> & { syncedAt?: number };
  renderItem: (item: T, index: number) => ReactElement;
  empty: ReactElement;
  skeleton?: ReactElement;
  /** Scrolls with the rows and stays in every state. */
  header?: ReactNode;
  /**
   * `cards` are spaced apart, `rows` share one card, `grouped` items draw their own `RowGroupItem`,
   * and `plain` rows span the screen's width.
   */
  layout?: 'cards' | 'rows' | 'grouped' | 'plain';
  /** The list returns to its top when this changes, as on a new query or filter. */
  scrollResetKey?: unknown;
}

const ROWS_SKELETON = (
  <Card padding="md">
    <SkeletonRows />
  </Card>
);

// With FlashList's default, a row inserted at the top of a live list appears above the viewport.
const SCROLL_ANCHORING = { disabled: true };

function getItemId(item: { id: string }): string {
  return item.id;
}

/** A virtualized list with its skeleton, empty, error, offline, refreshing and loading-more states. */
export function ResourceList<T extends { id: string }>({
  resource,
  renderItem,
  empty,
  header,
  layout = 'cards',
  skeleton = layout === 'cards' ? <SkeletonCards /> : ROWS_SKELETON,
  scrollResetKey,
  ...listProps
}: ResourceListProps<T>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const { data, error, refresh } = resource;
  const hasStaleData = data !== undefined && !!error && getErrorReason(error) !== 'offline';
  const bannerStyle = layout === 'plain' ? styles.plainBanner : styles.banner;

  const listRef = useRef<FlashListRef<T>>(null);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [scrollResetKey]);

  // FlashList does not stretch its empty component, so the space under the header is measured.
  const [listHeight, setListHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const messageStyle = {
    minHeight: Math.max(0, listHeight - headerHeight - bottomInset - spacing.xxxl),
  };

  function renderPlaceholder() {
    if (data) return <View style={messageStyle}>{empty}</View>;
    if (!error)
      return (
        <View style={[columnStyle, layout === 'plain' && styles.plainBanner]}>{skeleton}</View>
      );
    return (
      <View style={messageStyle}>
        <ErrorState error={error} onRetry={refresh} />
      </View>
    );
  }

  return (
    <View style={styles.list} onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}>
      <FlashList
        {...listProps}
        ref={listRef}
        data={data}
        tabIndex={0}
        keyExtractor={getItemId}
        renderItem={({ item, index }) => (
          <View style={styles[layout]}>
            {layout === 'rows' ? (
              <RowGroupItem isFirst={index === 0} isLast={index + 1 === data?.length}>
                {renderItem(item, index)}
              </RowGroupItem>
            ) : (
              renderItem(item, index)
            )}
          </View>
        )}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={
          <RefreshControl
            refreshing={resource.isRefreshing && data !== undefined}
            colors={[colors.primary]}
            tintColor={colors.muted}
            onRefresh={refresh}
          />
        }
        onEndReached={resource.loadMore}
        ListHeaderComponent={
          <View
            style={[columnStyle, layout !== 'plain' && styles.header]}
            onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
          >
            {data && <OfflineBanner syncedAt={resource.syncedAt} style={bannerStyle} />}
            {hasStaleData && (
              <Banner
                icon="alert-circle"
                tint="red"
                title={getErrorMessage(error)}
                action={{ label: t('common.retry'), onPress: refresh }}
                style={bannerStyle}
              />
            )}
            {header}
          </View>
        }
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={
          <View style={{ paddingBottom: bottomInset + spacing.lg }}>
            {resource.isLoadingMore && (
              <ActivityIndicator
                aria-label={t('common.loading')}
                color={colors.muted}
                style={styles.spinner}
              />
            )}
          </View>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  cards: { ...columnStyle, paddingBottom: spacing.md },
  rows: columnStyle,
  grouped: columnStyle,
  plain: {},
  header: { paddingTop: spacing.lg },
  banner: { marginBottom: spacing.lg },
  plainBanner: { marginVertical: spacing.sm },
  spinner: { padding: spacing.lg },
});

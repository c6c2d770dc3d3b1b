import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { isUnsent, type MessageRowData } from '../history/messageRows';

/** The distance from the end of the list within which the newest message counts as in view. */
const NEAR_END_DISTANCE = 320;
/** FlashList ignores scroll events for 100 ms after rows are prepended. */
const SCROLL_DELAY_MS = 150;

type ListRef = RefObject<FlashListRef<MessageRowData> | null>;

/** Each new object requests one scroll. */
export interface ScrollTarget {
  messageId: string;
}

export function useScrollToTarget(
  listRef: ListRef,
  rows: MessageRowData[],
  target: ScrollTarget | undefined,
): void {
  const scrollToMessage = useEffectEvent((messageId: string) => {
    const index = rows.findIndex((row) => row.message.id === messageId);
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  });

  useEffect(() => {
    if (!target) return;
    const timer = setTimeout(() => scrollToMessage(target.messageId), SCROLL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [target]);
}

/** Tracks whether the newest message is in view, and keeps it there when the employee sends or types. */
export function useScrollToNewest(listRef: ListRef, rows: MessageRowData[]) {
  const [isNearEnd, setIsNearEnd] = useState(true);
  const [newestViewedAt, setNewestViewedAt] = useState(0);
  const heightRef = useRef(0);

  const lastRow = rows.at(-1);
  const sendingId = lastRow?.status === 'pending' ? lastRow.message.id : undefined;
  useEffect(() => {
    if (sendingId) listRef.current?.scrollToEnd({ animated: true });
  }, [listRef, sendingId]);

  const listProps: Partial<FlashListProps<MessageRowData>> = {
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const distance = contentSize.height - layoutMeasurement.height - contentOffset.y;
      setIsNearEnd(distance < NEAR_END_DISTANCE);
    },
    onViewableItemsChanged({ viewableItems }) {
      const storedItems = viewableItems.filter(({ item }) => !isUnsent(item.status));
      const instants = storedItems.map(({ item }) => item.message.createdAt);
      setNewestViewedAt((previous) => Math.max(previous, ...instants));
    },
  };

  /** The keyboard and a growing composer shorten the list from below. */
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (isNearEnd && layout.height < heightRef.current)
      listRef.current?.scrollToEnd({ animated: false });
    heightRef.current = layout.height;
  }

  return {
    listProps,
    handleLayout,
    isNearEnd,
    unviewedCount: rows.filter(
      ({ status, message }) => !status && message.createdAt > newestViewedAt,
    ).length,
    scrollToNewest: () => listRef.current?.scrollToEnd({ animated: true }),
  };
}

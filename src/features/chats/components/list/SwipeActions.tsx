import { type ReactNode, type RefObject, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { spacing, type TintName, useTheme } from '@/shared/theme';
import { Icon, Text, Touchable } from '@/shared/ui';

import type { ChatToggle } from '../../hooks/useChatSettings';

interface SwipeActionsProps {
  chatId: string;
  pin: ChatToggle;
  mute: ChatToggle;
  /** The row must be disabled while `isSwiping`, or the release presses it. */
  children: (isSwiping: boolean) => ReactNode;
}

type RowRef = RefObject<SwipeableMethods | null>;

let openRowRef: RowRef | null = null;

/** At most one row is open: this closes the previous one. */
export function setOpenRow(rowRef: RowRef | null): void {
  if (openRowRef !== rowRef) openRowRef?.current?.close();
  openRowRef = rowRef;
}

/** Reveals a row's toggles on a swipe. A screen reader gets them as the row's accessibility actions. */
export function SwipeActions({ chatId, pin, mute, children }: SwipeActionsProps) {
  const { tints } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [swipedChatId, setSwipedChatId] = useState<string>();

  // The list recycles the row for another chat.
  useEffect(() => swipeableRef.current?.reset(), [chatId]);

  function renderToggle(
    { label, icon, onPress }: ChatToggle,
    tint: TintName,
    closeRow: () => void,
  ) {
    return (
      <Touchable
        tabIndex={-1}
        style={[styles.action, { backgroundColor: tints[tint].fill }]}
        onPress={() => {
          closeRow();
          onPress();
        }}
      >
        <Icon name={icon} size={22} color={tint} />
        <Text variant="chip" color={tint} numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => {
        setOpenRow(swipeableRef);
        setSwipedChatId(chatId);
      }}
      onSwipeableOpen={() => setSwipedChatId(undefined)}
      onSwipeableClose={() => setSwipedChatId(undefined)}
      renderRightActions={(_progress, _translation, { close }) => (
        <View aria-hidden style={styles.actions}>
          {renderToggle(pin, 'blue', close)}
          {renderToggle(mute, 'amber', close)}
        </View>
      )}
    >
      {children(swipedChatId === chatId)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: {
    minWidth: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});

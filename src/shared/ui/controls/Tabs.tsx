import { useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';

import { Touchable } from './Touchable';
import type { ChoiceProps } from './types';
import { createStyles, size, spacing } from '../../theme';
import { Text } from '../content/Text';

/** A row that overflows scrolls until the selected tab starts within this distance of its edge. */
const SELECTED_TAB_MAX_LEFT = 140;

/** Underlined tabs, placed inside a `Header`. */
export function Tabs<Value extends string>({ options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const offsetsRef = useRef(new Map<typeof value, number>());

  useEffect(() => {
    const offset = offsetsRef.current.get(value) ?? 0;
    scrollRef.current?.scrollTo({ x: Math.max(0, offset - SELECTED_TAB_MAX_LEFT) });
  }, [value]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            style={[styles.tab, isSelected && styles.selected]}
            onLayout={(event) => offsetsRef.current.set(option.value, event.nativeEvent.layout.x)}
            onPress={() => onChange(option.value)}
          >
            <Text variant="label" color={isSelected ? 'accent' : 'muted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexGrow: 1, paddingHorizontal: spacing.lg },
  tab: {
    flexGrow: 1,
    minHeight: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selected: { borderBottomColor: colors.accent },
}));

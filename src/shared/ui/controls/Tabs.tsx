import { ScrollView } from 'react-native';

import { Touchable } from './Touchable';
import type { ChoiceProps } from './types';
import { createStyles, size, spacing } from '../../theme';
import { Text } from '../content/Text';

/** Underlined tabs, placed inside a `Header`. */
export function Tabs<Value extends string>({ options, value, onChange }: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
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

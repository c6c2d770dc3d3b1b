import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { radius, spacing, type TintName, useTheme } from '../../theme';

interface ChipProps {
  label: string;
  tint: TintName;
  icon?: IconName;
}

/** A status label. The outer row keeps it at its content's width inside a column. */
export function Chip({ label, tint, icon }: ChipProps) {
  const backgroundColor = useTheme().tints[tint].fill;
  return (
    <View style={styles.row}>
      <View style={[styles.chip, { backgroundColor }]}>
        {icon && <Icon name={icon} size={14} color={tint} />}
        <Text variant="chip" color={tint} maxFontSizeMultiplier={1.5} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.chip,
  },
  label: { flexShrink: 1 },
});

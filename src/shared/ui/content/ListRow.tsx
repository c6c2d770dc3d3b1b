import type { ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles, type ForegroundColor, size, spacing } from '../../theme';
import { Touchable } from '../controls/Touchable';

export interface ListRowProps extends AccessibilityProps {
  title: ReactNode;
  titleColor?: ForegroundColor;
  subtitle?: ReactNode;
  value?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. Null leaves the row without one. */
  trailing?: ReactNode;
  /** Marks the row whose detail a split view shows. */
  isSelected?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} />,
  isSelected,
  ...props
}: ListRowProps) {
  const styles = useStyles();
  const rowStyle = [styles.row, !!subtitle && styles.twoLineRow, isSelected && styles.selected];
  const content = (
    <>
      {leading}
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text weight="semibold" color={titleColor}>
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="meta" color="muted">
              {subtitle}
            </Text>
          )}
        </View>
        {!!value && (
          <Text variant="label" weight="regular" color="muted" style={styles.texts}>
            {value}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress)
    return (
      <View {...props} style={rowStyle}>
        {content}
      </View>
    );
  return (
    <Touchable {...props} feedback="highlight" style={rowStyle} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  twoLineRow: { paddingVertical: 10 },
  selected: { backgroundColor: colors.field },
  // The value wraps under the title when both do not fit on one line.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  texts: { flexShrink: 1, maxWidth: '100%' },
}));

import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles, radius, spacing } from '../../theme';
import { Touchable } from '../controls/Touchable';

interface CardProps extends PropsWithChildren {
  padding?: keyof typeof spacing | 'none';
  /** Marks the card whose detail a split view shows. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

export function Card({ padding = 'lg', isSelected, style, onPress, children }: CardProps) {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    padding !== 'none' && { padding: spacing[padding], gap: spacing.sm },
    isSelected && styles.selected,
    style,
  ];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable style={cardStyle} onPress={onPress}>
      {children}
    </Touchable>
  );
}

interface RowGroupItemProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a `RowGroup`, for a virtualized list that renders rows one by one. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps) {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {children}
    </View>
  );
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: PropsWithChildren) {
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View>
      {rows.map((row, index) => (
        <RowGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => {
  const surface = {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  } as const;
  return {
    card: { ...surface, borderRadius: radius.card },
    selected: { borderColor: colors.accent },
    item: { ...surface, borderTopWidth: 0 },
    firstItem: {
      borderTopWidth: 1,
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    lastItem: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  };
});

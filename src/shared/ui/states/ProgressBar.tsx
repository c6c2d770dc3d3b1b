import { View } from 'react-native';

import { createStyles, radius, spacing } from '../../theme';
import { Text } from '../content/Text';

interface ProgressProps {
  /** A fraction from 0 to 1. */
  progress: number;
  label: string;
}

export function ProgressBar({ progress, label }: ProgressProps) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

/** A progress bar under its visible label, as the last row of a card. */
export function ProgressRow(props: ProgressProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text aria-hidden variant="meta" color="muted">
        {props.label}
      </Text>
      <ProgressBar {...props} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { gap: spacing.sm, padding: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
  track: {
    height: spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  fill: {
    height: '100%',
    minWidth: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));

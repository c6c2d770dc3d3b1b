import { View } from 'react-native';

import { createStyles, radius, spacing } from '../../theme';

/** `progress` is a fraction from 0 to 1. */
export function ProgressBar({ progress, label }: { progress: number; label: string }) {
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

const useStyles = createStyles(({ colors }) => ({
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

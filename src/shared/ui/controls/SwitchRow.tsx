import { ActivityIndicator, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, createStyles, radius, spacing, useTheme } from '../../theme';
import { ListRow, type ListRowProps } from '../content/ListRow';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  isLoading?: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so it is one touch target and one screen reader element. */
export function SwitchRow({ value, isLoading = false, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));

  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      aria-busy={isLoading}
      disabled={isLoading}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]}>
            {isLoading && <ActivityIndicator aria-hidden color={colors.primary} />}
          </Animated.View>
        </View>
      }
      onPress={() => onChange(!value)}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radius.full,
    backgroundColor: colors.switchTrack,
  },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    justifyContent: 'center',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.onPrimary,
  },
}));

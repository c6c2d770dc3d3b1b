import { View } from 'react-native';

import { Text } from './Text';
import { createStyles, radius } from '../../theme';

const MAX_DISPLAYED_COUNT = 99;

/** Renders nothing for a count of 0. */
export function Badge({ count, isMuted = false }: { count: number; isMuted?: boolean }) {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, isMuted && styles.muted]}>
      <Text variant="chip" color={isMuted ? 'surface' : 'onPrimary'} maxFontSizeMultiplier={1.3}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.primary,
  },
  muted: { backgroundColor: colors.muted },
}));

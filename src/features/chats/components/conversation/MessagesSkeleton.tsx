import { View } from 'react-native';

import { createStyles, radius, spacing } from '@/shared/theme';
import { columnStyle, Skeleton } from '@/shared/ui';

const BUBBLES = [
  { width: '56%', height: 56, isOutgoing: false },
  { width: '72%', height: 80, isOutgoing: false },
  { width: '48%', height: 40, isOutgoing: true },
  { width: '64%', height: 56, isOutgoing: false },
  { width: '60%', height: 64, isOutgoing: true },
] as const;

export function MessagesSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Skeleton>
        {BUBBLES.map(({ isOutgoing, ...dimensions }) => (
          <View
            key={dimensions.width}
            style={[styles.bubble, isOutgoing && styles.outgoing, dimensions]}
          />
        ))}
      </Skeleton>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    ...columnStyle,
    flex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    paddingBottom: spacing.md,
  },
  bubble: { borderRadius: radius.bubble, backgroundColor: colors.surface },
  outgoing: { alignSelf: 'flex-end', backgroundColor: colors.outgoingBubble },
}));

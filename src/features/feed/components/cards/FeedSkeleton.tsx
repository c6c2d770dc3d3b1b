import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/shared/theme';
import { Card, Skeleton, SkeletonBlock, SkeletonRows } from '@/shared/ui';

export function FeedSkeleton() {
  return (
    <View style={styles.cards}>
      <Card padding="md">
        <Skeleton>
          <SkeletonBlock height={140} borderRadius={radius.input} />
          <SkeletonBlock width="80%" height={16} />
          <SkeletonBlock />
          <SkeletonBlock width="60%" />
        </Skeleton>
      </Card>
      <Card padding="md">
        <SkeletonRows rowCount={2} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: spacing.md } });

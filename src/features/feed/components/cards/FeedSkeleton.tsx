import { StyleSheet, View } from 'react-native';

import { spacing } from '@/shared/theme';
import { Card, Skeleton, SkeletonBlock, SkeletonRows } from '@/shared/ui';

import { COVER_ASPECT_RATIO } from '../PostCover';

export function FeedSkeleton() {
  return (
    <View style={styles.cards}>
      <Card padding="none">
        <Skeleton>
          <View style={styles.cover}>
            <SkeletonBlock height="100%" borderRadius={0} />
          </View>
          <View style={styles.lines}>
            <SkeletonBlock width="80%" height={16} />
            <SkeletonBlock />
            <SkeletonBlock width="60%" />
          </View>
        </Skeleton>
      </Card>
      <Card padding="md">
        <SkeletonRows rowCount={1} />
      </Card>
      <Card padding="md">
        <SkeletonRows rowCount={1} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  cover: { aspectRatio: COVER_ASPECT_RATIO },
  lines: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
});

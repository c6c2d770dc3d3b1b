import { StyleSheet, View } from 'react-native';

import { useDateFormat } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import { Card, Text } from '@/shared/ui';
import type { Post } from '@domain/posts';

import { MustReadChip } from '../MustReadChip';
import { PostCover } from '../PostCover';

/** Longer than two lines on a tablet. Laying out a whole body would slow scrolling. */
const EXCERPT_LENGTH = 400;

export function NewsCard({ post, onPress }: { post: Post; onPress: () => void }) {
  const { formatDateTime } = useDateFormat();
  return (
    <Card padding="none" onPress={onPress}>
      {post.coverUrl !== null && <PostCover path={post.coverUrl} hasRetryButton={false} />}
      <View style={styles.texts}>
        {post.mustRead && <MustReadChip postId={post.id} />}
        <Text variant={post.coverUrl ? 'cardTitle' : 'headline'}>{post.title}</Text>
        <Text variant="label" weight="regular" color="muted" numberOfLines={2}>
          {post.body.slice(0, EXCERPT_LENGTH).replace(/\s+/g, ' ')}
        </Text>
        <Text variant="meta" color="muted">
          {formatDateTime(post.publishAt)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { gap: 6, padding: spacing.md },
});

import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDateFormat } from '@/shared/i18n';
import { spacing } from '@/shared/theme';
import { LinkedText, Text } from '@/shared/ui';
import { getEventDetails, type Post, type PostContent } from '@domain/posts';

import { EventInfoCard, EventTimingChip } from './EventInfo';

interface PostArticleProps extends PropsWithChildren {
  post: PostContent & Pick<Post, 'publishAt'>;
}

/** A post's texts, for readers and for the editor's preview. `children` go above the body. */
export function PostArticle({ post, children }: PostArticleProps) {
  const { formatDateTime } = useDateFormat();
  const event = getEventDetails(post);

  return (
    <View style={styles.article}>
      <View style={styles.heading}>
        {event ? (
          <EventTimingChip event={event} />
        ) : (
          <Text variant="meta" color="muted">
            {formatDateTime(post.publishAt)}
          </Text>
        )}
        <Text role="heading" variant="display">
          {post.title}
        </Text>
      </View>
      {event && <EventInfoCard event={event} />}
      {children}
      {post.body.split(/\n\s*\n/).map((paragraph, index) => (
        <Text key={index} selectable variant="reading">
          <LinkedText text={paragraph} />
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ article: { gap: spacing.lg }, heading: { gap: spacing.sm } });

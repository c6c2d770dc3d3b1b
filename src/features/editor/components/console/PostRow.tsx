import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDateFormat, useLocale } from '@/shared/i18n';
import { radius } from '@/shared/theme';
import { IconBox, ListRow, RemoteImage } from '@/shared/ui';
import { localizePost, type Post } from '@domain/posts';

export const POST_KIND_ICONS = {
  news: { name: 'newspaper', tint: 'cyan' },
  event: { name: 'calendar', tint: 'blue' },
} as const;

interface PostRowProps {
  post: Post;
  isSelected: boolean;
  onPress: (postId: string) => void;
}

export const PostRow = memo(function PostRow({ post, isSelected, onPress }: PostRowProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const { title } = localizePost(post, useLocale());
  const category = t(post.mustRead ? 'feed.mustRead.required' : `feed.kind.${post.kind}`);

  return (
    <ListRow
      leading={
        post.coverUrl ? (
          <RemoteImage path={post.coverUrl} hasRetryButton={false} style={styles.thumbnail} />
        ) : (
          <IconBox {...POST_KIND_ICONS[post.kind]} size="large" />
        )
      }
      title={title}
      subtitle={`${category} · ${formatDateTime(post.published ? post.publishAt : post.updatedAt)}`}
      isSelected={isSelected}
      onPress={() => onPress(post.id)}
    />
  );
});

const styles = StyleSheet.create({
  thumbnail: { width: 48, height: 48, borderRadius: radius.input },
});

import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedSubscription } from '@/shared/data';
import { EmptyState, ResourceList } from '@/shared/ui';
import type { Post, PostStatus } from '@domain/posts';

import { PostRow } from './PostRow';
import { UnsavedPostBanners } from './UnsavedPostBanners';
import { subscribeToPosts } from '../../api/postsApi';

interface PostListProps {
  status: PostStatus;
  selectedId: string | undefined;
  onSelect: (postId: string) => void;
  onCreate: () => void;
}

export function PostList({ status, selectedId, onSelect, onCreate }: PostListProps) {
  const { t } = useTranslation();
  const posts = usePagedSubscription<Post>(
    useCallback((limitCount, observer) => subscribeToPosts(status, limitCount, observer), [status]),
  );

  return (
    <ResourceList
      resource={posts}
      layout="rows"
      scrollResetKey={status}
      header={<UnsavedPostBanners />}
      empty={
        <EmptyState
          icon="create-outline"
          tint="cyan"
          title={t(`editor.empty.${status}.title`)}
          description={t(`editor.empty.${status}.description`)}
          action={{ label: t('editor.create.action'), onPress: onCreate }}
        />
      }
      renderItem={(post) => (
        <PostRow post={post} isSelected={post.id === selectedId} onPress={onSelect} />
      )}
    />
  );
}

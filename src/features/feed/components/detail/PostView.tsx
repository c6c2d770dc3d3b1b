import { useTranslation } from 'react-i18next';

import { Footer, OfflineBanner } from '@/shared/ui';
import { useNow } from '@/shared/useNow';
import { getEventDetails, hasEventEnded, type Post } from '@domain/posts';

import { AcknowledgeAction } from './AcknowledgeAction';
import { CalendarAction } from './CalendarAction';
import { PostArticle } from './PostArticle';
import { PostLayout } from './PostLayout';
import { RsvpSection } from './RsvpSection';
import { MustReadChip } from '../MustReadChip';

export function PostView({ post }: { post: Post }) {
  const { t } = useTranslation();
  const upcomingEvent = hasEventEnded(post, useNow()) ? null : getEventDetails(post);
  return (
    <>
      <PostLayout title={t(`feed.kind.${post.kind}`)} coverUrl={post.coverUrl}>
        <OfflineBanner />
        <PostArticle post={post}>
          {post.mustRead && <MustReadChip postId={post.id} />}
          {upcomingEvent && <RsvpSection postId={post.id} />}
        </PostArticle>
      </PostLayout>
      {(post.mustRead || upcomingEvent) && (
        <Footer>
          {upcomingEvent && <CalendarAction post={post} event={upcomingEvent} />}
          {post.mustRead && <AcknowledgeAction postId={post.id} />}
        </Footer>
      )}
    </>
  );
}

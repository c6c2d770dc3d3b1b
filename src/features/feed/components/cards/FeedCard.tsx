import { memo } from 'react';

import { useLocale } from '@/shared/i18n';
import { useAppNavigation } from '@/shared/routes';
import { getEventDetails, localizePost, type Post } from '@domain/posts';

import { EventCard } from './EventCard';
import { NewsCard } from './NewsCard';

export const FeedCard = memo(function FeedCard({ post }: { post: Post }) {
  const navigation = useAppNavigation();
  const localizedPost = localizePost(post, useLocale());
  const event = getEventDetails(localizedPost);

  function openPost() {
    navigation.navigate('Post', { postId: post.id });
  }

  return event ? (
    <EventCard post={localizedPost} event={event} onPress={openPost} />
  ) : (
    <NewsCard post={localizedPost} onPress={openPost} />
  );
});

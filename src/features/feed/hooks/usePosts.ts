import { useCallback, useMemo } from 'react';

import {
  type Resource,
  useCachedItem,
  useCachedList,
  usePagedSubscription,
  useSubscription,
} from '@/shared/data';
import { useNow } from '@/shared/useNow';
import { hasEventEnded, type Post } from '@domain/posts';

import { subscribeToFeed, subscribeToPost } from '../api/feedApi';
import { feedCache } from '../store/feedCache';

export function useFeed() {
  const feed = useCachedList(feedCache, usePagedSubscription(subscribeToFeed));
  const now = useNow();
  // The server removes an ended event too, but cannot remove it from the offline copy.
  const data = useMemo(
    () => feed.data?.filter((post) => !hasEventEnded(post, now)),
    [feed.data, now],
  );
  return { ...feed, data };
}

/** A post of the feed comes from the device's copy until the server answers. */
export function usePost(postId: string): Resource<Post | null> {
  const resource = useSubscription<Post | null>(
    useCallback((observer) => subscribeToPost(postId, observer), [postId]),
  );
  return useCachedItem(feedCache, postId, resource);
}

import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { type Resource, useCachedList, usePagedSubscription, useSubscription } from '@/shared/data';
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
  const cachedPost = useStore(feedCache).items?.find(({ id }) => id === postId);
  const { data = cachedPost, ...resource } = useSubscription<Post | null>(
    useCallback((observer) => subscribeToPost(postId, observer), [postId]),
  );
  return { ...resource, data };
}

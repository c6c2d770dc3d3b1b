import { limit, orderBy, query, where } from 'firebase/firestore';

import {
  getCollectionRef,
  getDocumentRef,
  type Observer,
  subscribeToDocument,
  subscribeToQuery,
} from '@/shared/firebase';
import { type Post, postSchema } from '@domain/posts';

export function subscribeToFeed(limitCount: number, observer: Observer<Post[]>) {
  const feedQuery = query(
    getCollectionRef('posts'),
    // isInFeed implies visible, but the rules accept only a query that states it.
    where('visible', '==', true),
    where('isInFeed', '==', true),
    orderBy('publishAt', 'desc'),
    limit(limitCount),
  );
  return subscribeToQuery(feedQuery, postSchema, observer);
}

export function subscribeToPost(postId: string, observer: Observer<Post | null>) {
  return subscribeToDocument(getDocumentRef(`posts/${postId}`), postSchema, observer);
}

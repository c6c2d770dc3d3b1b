import { limit, orderBy, query, where } from 'firebase/firestore';

import {
  countDocuments,
  createCallable,
  getCollectionRef,
  type Observer,
  subscribeToQuery,
} from '@/shared/firebase';
import {
  type Post,
  type PostReference,
  postSchema,
  type PostStatus,
  type SavePostInput,
} from '@domain/posts';

export const savePost = createCallable<SavePostInput, PostStatus>('savePost');
export const deletePost = createCallable<PostReference>('deletePost');

const CONSTRAINTS_BY_STATUS = {
  draft: [where('published', '==', false), orderBy('updatedAt', 'desc')],
  scheduled: [where('published', '==', true), where('visible', '==', false), orderBy('publishAt')],
  published: [where('visible', '==', true), orderBy('publishAt', 'desc')],
};

function createPostsQuery(status: PostStatus) {
  return query(getCollectionRef('posts'), ...CONSTRAINTS_BY_STATUS[status]);
}

export function subscribeToPosts(
  status: PostStatus,
  limitCount: number,
  observer: Observer<Post[]>,
) {
  return subscribeToQuery(query(createPostsQuery(status), limit(limitCount)), postSchema, observer);
}

export function countDrafts(): Promise<number> {
  return countDocuments(createPostsQuery('draft'));
}

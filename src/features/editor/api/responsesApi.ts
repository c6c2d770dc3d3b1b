import { limit, orderBy, query, where } from 'firebase/firestore';

import {
  countDocuments,
  getCollectionRef,
  type Observer,
  subscribeToQuery,
} from '@/shared/firebase';
import { type PostResponse, postResponseSchema, type Rsvp } from '@domain/postResponses';

export type ResponseGroup = Rsvp | 'acknowledged';

function createGroupQuery(postId: string, group: ResponseGroup) {
  return query(
    getCollectionRef(`posts/${postId}/responses`),
    group === 'acknowledged' ? where('acknowledged', '==', true) : where('rsvp', '==', group),
  );
}

export function countResponses(postId: string, group: ResponseGroup): Promise<number> {
  return countDocuments(createGroupQuery(postId, group));
}

export function subscribeToResponses(
  postId: string,
  group: ResponseGroup,
  limitCount: number,
  observer: Observer<PostResponse[]>,
) {
  const groupQuery = createGroupQuery(postId, group);
  const pageQuery = query(groupQuery, orderBy('updatedAt', 'desc'), limit(limitCount));
  return subscribeToQuery(pageQuery, postResponseSchema, observer);
}

/** Not paged: Firestore cannot query for the employees who have no response. */
export function subscribeToAllAcknowledgements(postId: string, observer: Observer<PostResponse[]>) {
  return subscribeToQuery(createGroupQuery(postId, 'acknowledged'), postResponseSchema, observer);
}

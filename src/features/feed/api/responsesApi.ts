import { serverTimestamp, setDoc } from 'firebase/firestore';

import {
  createCallable,
  getDocumentRef,
  type Observer,
  subscribeToDocument,
} from '@/shared/firebase';
import { runRequest } from '@/shared/network';
import { getCurrentUserId } from '@/shared/session';
import {
  type PostResponse,
  postResponseSchema,
  type Rsvp,
  type RsvpCounts,
} from '@domain/postResponses';
import type { PostReference } from '@domain/posts';

export const getRsvpCounts = createCallable<PostReference, RsvpCounts>('getRsvpCounts');

function getOwnResponseRef(postId: string) {
  return getDocumentRef(`posts/${postId}/responses/${getCurrentUserId()}`);
}

export function subscribeToOwnResponse(postId: string, observer: Observer<PostResponse | null>) {
  return subscribeToDocument(getOwnResponseRef(postId), postResponseSchema, observer);
}

export function saveOwnResponse(postId: string, fields: { rsvp: Rsvp } | { acknowledged: true }) {
  return runRequest(() =>
    setDoc(getOwnResponseRef(postId), { ...fields, updatedAt: serverTimestamp() }, { merge: true }),
  );
}

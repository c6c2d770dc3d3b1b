import type { DocumentReference } from 'firebase-admin/firestore';

import type { Rsvp, RsvpCounts } from '@domain/postResponses';
import { postReferenceSchema } from '@domain/posts';

import { getPostRef } from './postStore';
import { defineCallable } from '../shared/callable';
import { createNotFoundError } from '../shared/errors';

async function countResponses(postRef: DocumentReference, rsvp: Rsvp): Promise<number> {
  const snapshot = await postRef.collection('responses').where('rsvp', '==', rsvp).count().get();
  return snapshot.data().count;
}

/** Employees get the counts here, because the rules show the responses only to editors. */
export const getRsvpCounts = defineCallable(
  { role: 'employee', schema: postReferenceSchema },
  async ({ db }, { postId }): Promise<RsvpCounts> => {
    const postRef = getPostRef(db, postId);
    if (!(await postRef.get()).get('visible')) throw createNotFoundError(postRef.path);

    const [goingCount, maybeCount, notGoingCount] = await Promise.all([
      countResponses(postRef, 'going'),
      countResponses(postRef, 'maybe'),
      countResponses(postRef, 'not_going'),
    ]);
    return { going: goingCount, maybe: maybeCount, not_going: notGoingCount };
  },
);

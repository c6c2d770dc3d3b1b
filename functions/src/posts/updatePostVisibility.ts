import { type Firestore, Timestamp } from 'firebase-admin/firestore';

import { getVisibility } from '@domain/posts';

import { findPost } from './postStore';

/** Shows each scheduled post that is due, and takes each ended event out of the feed. */
export async function updatePostVisibility(db: Firestore, now = Date.now()): Promise<void> {
  const posts = db.collection('posts');
  const cutoff = Timestamp.fromMillis(now);
  const snapshots = await Promise.all([
    posts
      .where('published', '==', true)
      .where('visible', '==', false)
      .where('publishAt', '<=', cutoff)
      .get(),
    posts.where('isInFeed', '==', true).where('eventEnd', '<=', cutoff).get(),
  ]);

  for (const { ref } of snapshots.flatMap((snapshot) => snapshot.docs)) {
    // Read again in a transaction: an editor may have unpublished the post since the query.
    await db.runTransaction(async (transaction) => {
      const post = await findPost(transaction, ref);
      if (post) transaction.update(ref, getVisibility(post, now));
    });
  }
}

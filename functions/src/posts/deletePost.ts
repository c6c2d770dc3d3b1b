import { postReferenceSchema } from '@domain/posts';

import { markFileUnreferenced } from '../files';
import { findPost, getPostRef } from './postStore';
import { defineCallable } from '../shared/callable';

export const deletePost = defineCallable(
  { role: 'editor', schema: postReferenceSchema },
  async ({ db }, { postId }) => {
    const postRef = getPostRef(db, postId);
    await db.runTransaction(async (transaction) => {
      const post = await findPost(transaction, postRef);
      if (post?.coverUrl) markFileUnreferenced(db, transaction, post.coverUrl);
      transaction.delete(postRef);
    });
    // The post goes first: without it, the rules accept no new response.
    await db.recursiveDelete(postRef.collection('responses'));
  },
);

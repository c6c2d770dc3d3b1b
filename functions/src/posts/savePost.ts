import { FieldValue } from 'firebase-admin/firestore';

import {
  getPostStatus,
  getVisibility,
  type Post,
  type PostStatus,
  type SavePostInput,
  savePostSchema,
} from '@domain/posts';

import { replaceFileReference } from '../files';
import { findPost, getPostRef } from './postStore';
import { defineCallable } from '../shared/callable';
import { createError } from '../shared/errors';
import { createTimestamp } from '../shared/timestamps';

function assertIsUnchanged(post: Post | null, { postId, expectedRevision, editId }: SavePostInput) {
  const revision = post?.revision ?? 0;
  if (revision !== expectedRevision && post?.editId !== editId) {
    const message = `Post has changed: postId=${postId}, revision=${revision}, expectedRevision=${expectedRevision}`;
    throw createError('failed-precondition', 'postChanged', message);
  }
}

/** Returns the document that replaces `previousPost`, which is null for a new post. */
export function createPostDocument(
  { postId, expectedRevision, ...fields }: SavePostInput,
  editorId: string,
  previousPost: Post | null,
) {
  const now = Date.now();
  const publishAt = fields.publishAt ?? now;
  return {
    ...fields,
    ...getVisibility({ ...fields, publishAt }, now),
    publishAt: createTimestamp(publishAt),
    eventStart: fields.eventStart && createTimestamp(fields.eventStart),
    eventEnd: fields.eventEnd && createTimestamp(fields.eventEnd),
    authorId: previousPost?.authorId ?? editorId,
    revision: (previousPost?.revision ?? 0) + 1,
    updatedById: editorId,
    updatedAt: FieldValue.serverTimestamp(),
  };
}

/** Creates, edits, publishes or unpublishes a post, and returns its new status. */
export const savePost = defineCallable(
  { role: 'editor', schema: savePostSchema },
  ({ db, caller }, input): Promise<PostStatus> =>
    db.runTransaction(async (transaction) => {
      const postRef = getPostRef(db, input.postId);
      const previousPost = await findPost(transaction, postRef);
      assertIsUnchanged(previousPost, input);
      await replaceFileReference(db, transaction, {
        purpose: 'cover',
        parentId: input.postId,
        previousPath: previousPost?.coverUrl ?? null,
        newPath: input.coverUrl,
      });

      const document = createPostDocument(input, caller.id, previousPost);
      transaction.set(postRef, document);
      return getPostStatus(document);
    }),
);

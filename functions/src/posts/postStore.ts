import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import { parseOptionalDocument } from '@domain/documents';
import { type Post, postSchema } from '@domain/posts';

export function getPostRef(db: Firestore, postId: string) {
  return db.collection('posts').doc(postId);
}

export async function findPost(
  transaction: Transaction,
  postRef: DocumentReference,
): Promise<Post | null> {
  return parseOptionalDocument(postSchema, await transaction.get(postRef));
}

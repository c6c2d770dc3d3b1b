import { randomUUID } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import { parseDocument } from '@domain/documents';
import type { Employee } from '@domain/employees';
import type { PostResponse } from '@domain/postResponses';
import { postSchema, type SavePostInput } from '@domain/posts';
import { createPostDocument, savePost } from '@functions/posts/savePost';

import { db } from './backend';
import { callFunction } from './callFunction';

/** From 10:00 to 11:30 in Moscow. */
export const TEST_EVENT = {
  kind: 'event',
  title: 'All-hands meeting',
  eventStart: Date.parse('2090-01-21T07:00:00Z'),
  eventEnd: Date.parse('2090-01-21T08:30:00Z'),
  place: 'Conference hall',
} as const;

export const FUTURE_PUBLISH_TIME = Date.parse('2080-01-01T00:00:00Z');

/** By default, news that is published now. */
function createPostInput(fields: Partial<SavePostInput> = {}): SavePostInput {
  return {
    postId: randomUUID(),
    editId: randomUUID(),
    expectedRevision: 0,
    published: true,
    publishAt: null,
    kind: 'news',
    title: 'New warehouse',
    body: 'It opens on Monday.',
    coverUrl: null,
    eventStart: null,
    eventEnd: null,
    place: null,
    mustRead: false,
    translation: null,
    ...fields,
  };
}

/** Stores a post and returns its id. */
export async function createTestPost(fields?: Partial<SavePostInput>): Promise<string> {
  const input = createPostInput(fields);
  await db.doc(`posts/${input.postId}`).set(createPostDocument(input, randomUUID(), null));
  return input.postId;
}

export function saveTestPost(editor: Employee, fields: Partial<SavePostInput>) {
  return callFunction(savePost, editor, createPostInput(fields));
}

export async function readPost(postId: string) {
  return parseDocument(postSchema, await db.doc(`posts/${postId}`).get());
}

export async function createTestResponse(
  postId: string,
  employeeId: string,
  fields: Pick<PostResponse, 'rsvp' | 'acknowledged'>,
) {
  const response = { ...fields, updatedAt: FieldValue.serverTimestamp() };
  await db.doc(`posts/${postId}/responses/${employeeId}`).set(response);
}

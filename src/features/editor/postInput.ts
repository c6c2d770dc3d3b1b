import { addHours } from 'date-fns/addHours';
import { setHours } from 'date-fns/setHours';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { randomUUID } from 'expo-crypto';

import { type Post, postContentSchema, type PostKind, type SavePostInput } from '@domain/posts';

const DEFAULT_HOUR = 10;

/** The time that a date field starts with: tomorrow morning. */
export function getDefaultTime(): number {
  return setHours(startOfTomorrow(), DEFAULT_HOUR).getTime();
}

export function createNewPostInput(kind: PostKind): SavePostInput {
  const eventStart = getDefaultTime();
  const eventFields =
    kind === 'event'
      ? { eventStart, eventEnd: addHours(eventStart, 1).getTime(), place: '' }
      : { eventStart: null, eventEnd: null, place: null };
  return {
    ...eventFields,
    postId: randomUUID(),
    editId: randomUUID(),
    expectedRevision: 0,
    published: false,
    publishAt: null,
    kind,
    title: '',
    body: '',
    coverUrl: null,
    mustRead: false,
    translation: null,
  };
}

/** A draft whose publish time has passed is published now, so that it reaches the top of the feed. */
export function createEditedPostInput(post: Post): SavePostInput {
  return {
    ...postContentSchema.parse(post),
    postId: post.id,
    editId: randomUUID(),
    expectedRevision: post.revision,
    published: post.published,
    publishAt: post.published || post.publishAt > Date.now() ? post.publishAt : null,
  };
}

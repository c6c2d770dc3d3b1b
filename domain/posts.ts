import { z } from 'zod';

import { type Locale, localeSchema } from './employees';
import { withReason } from './errors';
import {
  createLineSchema,
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  newIdSchema,
} from './fields';
import { filePathSchema } from './files';
import { instantSchema } from './instants';

export type PostErrorReason = 'eventEndBeforeStart' | 'postDateOutOfRange' | 'postChanged';

export const POST_TITLE_MAX_LENGTH = 150;
export const POST_BODY_MAX_LENGTH = 10_000;
export const EVENT_PLACE_MAX_LENGTH = 200;

export const postKindSchema = z.enum(['news', 'event']);
export type PostKind = z.infer<typeof postKindSchema>;

/** The fields that an editor writes. The event fields are null for news. */
export const postContentSchema = z.object({
  kind: postKindSchema,
  title: z.string(),
  body: z.string(),
  coverUrl: z.string().nullable(),
  eventStart: instantSchema.nullable(),
  eventEnd: instantSchema.nullable(),
  place: z.string().nullable(),
  mustRead: z.boolean(),
  /** The second language. An empty `place` falls back to the original's. */
  translation: z
    .object({ locale: localeSchema, title: z.string(), body: z.string(), place: z.string() })
    .nullable(),
});
export type PostContent = z.infer<typeof postContentSchema>;

/** `posts/{id}`. */
export const postSchema = postContentSchema.extend({
  id: z.string(),
  published: z.boolean(),
  publishAt: instantSchema,
  visible: z.boolean(),
  isInFeed: z.boolean(),
  authorId: z.string(),
  /** Grows by one with each save. */
  revision: z.number(),
  /** Identifies the opened form that saved last, so that its retry is not a conflict. */
  editId: z.string(),
  updatedById: z.string(),
  updatedAt: instantSchema,
});
export type Post = z.infer<typeof postSchema>;

const postTimeSchema = z
  .number()
  .min(Date.parse('2000-01-01'), withReason('postDateOutOfRange'))
  .max(Date.parse('2100-01-01'), withReason('postDateOutOfRange'));

const postTextSchema = z.object({
  title: createLineSchema(POST_TITLE_MAX_LENGTH),
  body: createRequiredTextSchema(POST_BODY_MAX_LENGTH),
});

export const savePostSchema = postTextSchema
  .extend({
    postId: newIdSchema,
    editId: newIdSchema,
    /** The revision that the editor started from; 0 for a new post. */
    expectedRevision: z.int().min(0),
    published: z.boolean(),
    /** Null takes the server's time. */
    publishAt: postTimeSchema.nullable(),
    kind: postKindSchema,
    coverUrl: z.string().pipe(filePathSchema).nullable(),
    eventStart: postTimeSchema.nullable(),
    eventEnd: postTimeSchema.nullable(),
    place: createLineSchema(EVENT_PLACE_MAX_LENGTH).nullable(),
    mustRead: z.boolean(),
    translation: postTextSchema
      .extend({ locale: localeSchema, place: createOptionalTextSchema(EVENT_PLACE_MAX_LENGTH) })
      .nullable(),
  })
  .refine(
    ({ kind, eventStart, eventEnd, place }) =>
      [eventStart, eventEnd, place].every((field) => (field !== null) === (kind === 'event')),
    { error: 'eventStart, eventEnd and place must be set for an event and null for news' },
  )
  .refine(({ eventStart, eventEnd }) => !eventStart || !eventEnd || eventEnd > eventStart, {
    ...withReason('eventEndBeforeStart'),
    path: ['eventEnd'],
  });
export type SavePostInput = z.infer<typeof savePostSchema>;

export const postReferenceSchema = z.object({ postId: idSchema });
export type PostReference = z.infer<typeof postReferenceSchema>;

export interface EventDetails {
  start: number;
  end: number;
  place: string;
}

/** Returns null for news. */
export function getEventDetails({ eventStart, eventEnd, place }: PostContent): EventDetails | null {
  if (eventStart === null || eventEnd === null || place === null) return null;
  return { start: eventStart, end: eventEnd, place };
}

export function hasEventEnded({ eventEnd }: Pick<Post, 'eventEnd'>, now: number): boolean {
  return eventEnd !== null && eventEnd <= now;
}

/** The server stores these flags, so that no rule or query depends on a device's clock. */
export function getVisibility(
  post: Pick<Post, 'published' | 'publishAt' | 'eventEnd'>,
  now: number,
): Pick<Post, 'visible' | 'isInFeed'> {
  const visible = post.published && post.publishAt <= now;
  return { visible, isInFeed: visible && !hasEventEnded(post, now) };
}

export const POST_STATUSES = ['published', 'scheduled', 'draft'] as const;
export type PostStatus = (typeof POST_STATUSES)[number];

export function getPostStatus({
  published,
  visible,
}: Pick<Post, 'published' | 'visible'>): PostStatus {
  if (!published) return 'draft';
  return visible ? 'published' : 'scheduled';
}

/** Returns the post with the texts of `locale` when it has them, and otherwise the original. */
export function localizePost<T extends PostContent>(post: T, locale: Locale): T {
  if (post.translation?.locale !== locale) return post;
  const { title, body, place } = post.translation;
  return { ...post, title, body, place: place || post.place };
}

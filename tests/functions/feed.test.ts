import { randomUUID } from 'node:crypto';

import { getRsvpCounts } from '@functions/posts/getRsvpCounts';
import { updatePostVisibility } from '@functions/posts/updatePostVisibility';
import { db } from '@tests/support/backend';
import { callFunction, matchReason } from '@tests/support/callFunction';
import { createTestEmployee } from '@tests/support/employees';
import {
  createTestPost,
  createTestResponse,
  FUTURE_PUBLISH_TIME,
  readPost,
  TEST_EVENT,
} from '@tests/support/posts';

describe('updatePostVisibility', () => {
  it('shows a scheduled post at its publish time, in the same revision', async () => {
    const postId = await createTestPost({ publishAt: FUTURE_PUBLISH_TIME });

    await updatePostVisibility(db, FUTURE_PUBLISH_TIME);

    expect(await readPost(postId)).toMatchObject({ visible: true, isInFeed: true, revision: 1 });
  });

  it('hides a scheduled post until its publish time', async () => {
    const postId = await createTestPost({ publishAt: FUTURE_PUBLISH_TIME });

    await updatePostVisibility(db, FUTURE_PUBLISH_TIME - 1);

    expect((await readPost(postId)).visible).toBe(false);
  });

  it('never shows a draft', async () => {
    const postId = await createTestPost({ published: false });

    await updatePostVisibility(db, FUTURE_PUBLISH_TIME);

    expect((await readPost(postId)).visible).toBe(false);
  });

  it('takes an ended event out of the feed and leaves it readable', async () => {
    const postId = await createTestPost(TEST_EVENT);

    await updatePostVisibility(db, TEST_EVENT.eventEnd);

    expect(await readPost(postId)).toMatchObject({ visible: true, isInFeed: false });
  });

  it.each([
    ['news', {}],
    ['an event in progress', TEST_EVENT],
  ])('leaves %s in the feed', async (_description, fields) => {
    const postId = await createTestPost(fields);

    await updatePostVisibility(db, TEST_EVENT.eventEnd - 1);

    expect((await readPost(postId)).isInFeed).toBe(true);
  });
});

describe('getRsvpCounts', () => {
  it('counts each reply', async () => {
    const postId = await createTestPost(TEST_EVENT);
    for (const rsvp of ['going', 'going', 'maybe'] as const) {
      await createTestResponse(postId, randomUUID(), { rsvp });
    }

    const counts = await callFunction(getRsvpCounts, await createTestEmployee(), { postId });

    expect(counts).toEqual({ going: 2, maybe: 1, not_going: 0 });
  });

  it('treats a draft as missing', async () => {
    const postId = await createTestPost({ ...TEST_EVENT, published: false });

    const counts = callFunction(getRsvpCounts, await createTestEmployee(), { postId });

    await expect(counts).rejects.toMatchObject(matchReason('notFound'));
  });
});

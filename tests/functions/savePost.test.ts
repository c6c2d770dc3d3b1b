import { randomUUID } from 'node:crypto';

import { getFilePath } from '@domain/files';
import { POST_BODY_MAX_LENGTH, type SavePostInput } from '@domain/posts';
import { writeFile } from '@functions/files/fileStore';
import { deletePost } from '@functions/posts/deletePost';
import { db, readCollection, readDocument } from '@tests/support/backend';
import { callFunction, matchReason } from '@tests/support/callFunction';
import { createTestEmployee, type TestEmployee } from '@tests/support/employees';
import {
  createTestResponse,
  FUTURE_PUBLISH_TIME,
  readPost,
  saveTestPost,
  TEST_EVENT,
} from '@tests/support/posts';

let editor: TestEmployee;
let postId: string;

beforeEach(async () => {
  editor = await createTestEmployee({ role: 'editor' });
  postId = randomUUID();
});

function savePost(fields: Partial<SavePostInput> = {}, caller = editor) {
  return saveTestPost(caller, { postId, ...fields });
}

async function uploadCover(parentId: string = postId) {
  const path = getFilePath(randomUUID());
  const file = { parentId, uploaderId: editor.id, name: 'cover.png' };
  await writeFile(
    db,
    path,
    { ...file, purpose: 'cover', contentType: 'image/png' },
    Buffer.alloc(8),
  );
  return path;
}

describe('savePost', () => {
  it("publishes now at the server's time", async () => {
    const startTime = Date.now();

    await savePost({ publishAt: null });

    const post = await readPost(postId);
    expect(post).toMatchObject({ visible: true, isInFeed: true, authorId: editor.id });
    expect(post.publishAt).toBeGreaterThanOrEqual(startTime);
  });

  it.each([
    ['draft', { published: false }],
    ['scheduled', { publishAt: FUTURE_PUBLISH_TIME }],
  ])('hides a published post that becomes %s', async (expectedStatus, fields) => {
    await savePost();

    const status = await savePost({ ...fields, expectedRevision: 1 });

    expect(status).toBe(expectedStatus);
    expect(await readPost(postId)).toMatchObject({ visible: false, isInFeed: false });
  });

  it.each([
    ['a blank title', { title: ' ' }],
    ['a blank body', { body: '\n' }],
    ['a body over the limit', { body: 'a'.repeat(POST_BODY_MAX_LENGTH + 1) }],
    ['no publish time', { publishAt: undefined }],
    ['a publish time out of range', { publishAt: 1e18 }],
    ['an event without a start', { ...TEST_EVENT, eventStart: null }],
    ['an event without a place', { ...TEST_EVENT, place: '' }],
    ['an event that ends at its start', { ...TEST_EVENT, eventEnd: TEST_EVENT.eventStart }],
    ['news with event fields', { ...TEST_EVENT, kind: 'news' as const }],
  ])('refuses %s', async (_description, fields) => {
    await expect(savePost(fields)).rejects.toMatchObject(matchReason('invalidInput'));
  });

  it('keeps the author when another editor edits', async () => {
    const otherEditor = await createTestEmployee({ role: 'editor' });
    await savePost();

    await savePost({ expectedRevision: 1 }, otherEditor);

    expect(await readPost(postId)).toMatchObject({
      authorId: editor.id,
      updatedById: otherEditor.id,
    });
  });

  it('applies a retry from the same form to the same post', async () => {
    const editId = randomUUID();
    await savePost({ editId });

    await savePost({ editId, title: 'Corrected title' });

    expect(await readCollection('posts')).toMatchObject([{ title: 'Corrected title' }]);
  });

  it('refuses one of two simultaneous saves of the same revision', async () => {
    await savePost();

    const results = await Promise.allSettled([1, 2].map(() => savePost({ expectedRevision: 1 })));

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: matchReason('postChanged') },
    ]);
  });

  it('releases the cover that it replaces', async () => {
    const [oldPath, newPath] = [await uploadCover(), await uploadCover()];
    await savePost({ coverUrl: oldPath });

    await savePost({ coverUrl: newPath, expectedRevision: 1 });

    expect(await readDocument(oldPath)).toMatchObject({ unreferencedSince: expect.anything() });
    expect(await readDocument(newPath)).toMatchObject({ unreferencedSince: null });
  });

  it('refuses a cover uploaded for another post', async () => {
    const coverUrl = await uploadCover(randomUUID());

    await expect(savePost({ coverUrl })).rejects.toMatchObject(matchReason('fileMissing'));
  });
});

describe('deletePost', () => {
  it('deletes the post with its responses', async () => {
    await savePost(TEST_EVENT);
    await createTestResponse(postId, editor.id, { rsvp: 'going' });

    await callFunction(deletePost, editor, { postId });

    expect(await readCollection('posts')).toEqual([]);
    expect(await readCollection(`posts/${postId}/responses`)).toEqual([]);
  });

  it('releases the cover', async () => {
    const coverUrl = await uploadCover();
    await savePost({ coverUrl });

    await callFunction(deletePost, editor, { postId });

    expect(await readDocument(coverUrl)).toMatchObject({ unreferencedSince: expect.anything() });
  });

  it('succeeds for a post that is already deleted', async () => {
    await expect(callFunction(deletePost, editor, { postId })).resolves.toBeUndefined();
  });
});

import { createTestEmployee } from '@tests/support/employees';
import { createTestPost, FUTURE_PUBLISH_TIME } from '@tests/support/posts';
import { expectAllowed, expectDenied, getClientDb } from '@tests/support/rules';

async function getPostsRef(fields?: Parameters<typeof createTestEmployee>[0]) {
  return getClientDb(await createTestEmployee(fields)).collection('posts');
}

describe('reading a visible post', () => {
  it('allows an employee', async () => {
    await expectAllowed((await getPostsRef()).doc(await createTestPost()).get());
  });

  it.each([{ approved: false }, { deactivated: true }])(
    'denies an account with %j',
    async (fields) => {
      await expectDenied((await getPostsRef(fields)).doc(await createTestPost()).get());
    },
  );

  it('denies a signed-out client', async () => {
    const postId = await createTestPost();

    await expectDenied(getClientDb(null).doc(`posts/${postId}`).get());
  });
});

describe.each([
  ['a draft', { published: false }],
  ['a scheduled post', { publishAt: FUTURE_PUBLISH_TIME }],
])('reading %s', (_description, fields) => {
  it('allows an editor', async () => {
    const posts = await getPostsRef({ role: 'editor' });

    await expectAllowed(posts.doc(await createTestPost(fields)).get());
  });

  it.each(['employee', 'hr', 'manager', 'admin'] as const)('denies the role %s', async (role) => {
    const posts = await getPostsRef({ role });

    await expectDenied(posts.doc(await createTestPost(fields)).get());
  });
});

describe("an employee's query", () => {
  it('is allowed for visible posts', async () => {
    await expectAllowed((await getPostsRef()).where('visible', '==', true).get());
  });

  it('is denied without a filter', async () => {
    await expectDenied((await getPostsRef()).get());
  });

  it.each([
    ['published', true],
    ['published', false],
    ['visible', false],
    ['isInFeed', false],
  ])('is denied for %s == %s', async (field, value) => {
    await expectDenied((await getPostsRef()).where(field, '==', value).get());
  });
});

describe.each(['employee', 'editor'] as const)('a write by an %s', (role) => {
  it('cannot create a post', async () => {
    await expectDenied((await getPostsRef({ role })).add({ title: 'News', visible: true }));
  });

  it('cannot edit a post', async () => {
    const posts = await getPostsRef({ role });

    await expectDenied(posts.doc(await createTestPost()).update({ title: 'Edited' }));
  });

  it('cannot delete a post', async () => {
    await expectDenied((await getPostsRef({ role })).doc(await createTestPost()).delete());
  });
});

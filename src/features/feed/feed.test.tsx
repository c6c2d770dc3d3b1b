import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { Linking, RefreshControl } from 'react-native';

import { getServices } from '@/shared/services';
import type { Post, SavePostInput } from '@domain/posts';
import { db, readDocument } from '@tests/support/backend';
import { createTestEmployee } from '@tests/support/employees';
import { device, setOnline } from '@tests/support/phone/device';
import { pressButton, pressControl, renderApp, restartApp } from '@tests/support/phone/renderApp';
import { createTestPost, TEST_EVENT } from '@tests/support/posts';

/** FlashList positions its rows absolutely, so the order of the rendered tree is not theirs. */
function getListedTitles() {
  const posts: Post[] = screen.UNSAFE_getByType(FlashList).props.data;
  return posts.map(({ title }) => title);
}

async function openPost(fields: Partial<SavePostInput>) {
  const postId = await createTestPost({ ...fields, title: 'Post 1' });
  await renderApp(await createTestEmployee());
  await pressButton(/Post 1/);
  return postId;
}

describe('Home', () => {
  beforeEach(async () => {
    for (const title of ['Post 1', 'Post 2', 'Post 3']) await createTestPost({ title });
    await renderApp(await createTestEmployee());
    await screen.findByText('Post 3');
  });

  afterEach(() => enableNetwork(getServices().db));

  it('lists a new post live, at the top', async () => {
    await createTestPost({ ...TEST_EVENT, title: 'Post 4' });

    await screen.findByText('Post 4');
    expect(getListedTitles()).toEqual(['Post 4', 'Post 3', 'Post 2', 'Post 1']);
  });

  it("shows a post in the reader's language", async () => {
    const translation = { locale: 'en', title: 'New office', body: 'Soon.', place: '' } as const;

    await createTestPost({ title: 'Новый офис', translation });

    expect(await screen.findByText('New office')).toBeOnTheScreen();
  });

  it('ends a pull to refresh once the server answers', async () => {
    const isRefreshing = () => screen.UNSAFE_getByType(RefreshControl).props.refreshing;

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(isRefreshing()).toBe(true);
    await waitFor(() => expect(isRefreshing()).toBe(false));
  });

  it('shows 3 cached posts under "Offline" although the SDK’s cache is empty', async () => {
    setOnline(false);
    await disableNetwork(getServices().db);

    await restartApp();

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
    expect(getListedTitles()).toEqual(['Post 3', 'Post 2', 'Post 1']);
  });

  it('shows the cached posts before the server answers', async () => {
    await disableNetwork(getServices().db);

    await restartApp();

    expect(await screen.findByText('Post 3')).toBeOnTheScreen();
  });
});

describe('news', () => {
  it('opens a link in the body', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await openPost({ body: 'Read more:\n\nhttps://example.com/rules.' });

    await pressControl('link', 'https://example.com/rules');

    expect(openUrl).toHaveBeenCalledWith('https://example.com/rules');
  });

  it('is marked as read on Home after the confirmation', async () => {
    await openPost({ mustRead: true });

    await pressButton('I have read this');
    await screen.findByText('You have confirmed reading this');
    await pressButton('Back');

    expect(await screen.findByText('Read')).toBeOnTheScreen();
  });

  it('becomes unavailable when it is unpublished', async () => {
    const postId = await openPost({});

    await db.doc(`posts/${postId}`).update({ published: false, visible: false, isInFeed: false });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});

describe('event', () => {
  it('counts an RSVP without rewriting the post', async () => {
    const postId = await openPost(TEST_EVENT);
    const storedPost = await readDocument(`posts/${postId}`);

    await pressControl('radio', 'Going');

    expect(await screen.findByText('1 person is going')).toBeOnTheScreen();
    expect(await readDocument(`posts/${postId}`)).toEqual(storedPost);
  });

  it('is added to the calendar once, also after a restart', async () => {
    await openPost(TEST_EVENT);
    await pressButton('Add to calendar');

    await restartApp();
    await pressButton(/Post 1/);

    expect(await screen.findByText('Added to your calendar')).toBeOnTheScreen();
    expect(device.calendarEntries).toHaveLength(1);
  });

  it('explains a denied calendar permission', async () => {
    device.calendarResult = 'permissionDenied';
    await openPost(TEST_EVENT);

    await pressButton('Add to calendar');

    expect(await screen.findByText('No access to the calendar')).toBeOnTheScreen();
  });
});

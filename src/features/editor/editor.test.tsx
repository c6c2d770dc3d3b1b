import { screen } from '@testing-library/react-native';

import type { SavePostInput } from '@domain/posts';
import { db, readCollection } from '@tests/support/backend';
import { createTestEmployee } from '@tests/support/employees';
import {
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '@tests/support/phone/renderApp';
import { createTestPost, createTestResponse, readPost, saveTestPost } from '@tests/support/posts';

async function openConsole() {
  await openTab('Services');
  await pressButton(/Editor console/);
}

async function openStoredPost(fields?: Partial<SavePostInput>) {
  // A write must not race with the console's listener, which the emulator can then leave unanswered.
  await screen.findByText('Nothing published');
  const postId = await createTestPost(fields);
  await pressButton(/New warehouse/);
  return postId;
}

beforeEach(async () => {
  await renderApp(await createTestEmployee({ fullName: 'Sophie Reed', role: 'editor' }));
  await openConsole();
});

describe('a new post', () => {
  beforeEach(async () => {
    await pressButton('New post');
    await pressButton('Write news');
    await fillField('Title', 'Новый офис');
    await fillField('Text', 'Переезжаем в мае.');
  });

  it('is saved as a draft with its translation', async () => {
    await pressControl('switch', /Second language/);
    await fillField('Translated title', 'New office');
    await fillField('Translated text', 'We move in May.');

    await pressButton('Save draft');

    await screen.findByText('Saved as a draft');
    expect(await readCollection('posts')).toMatchObject([
      { published: false, translation: { locale: 'en', title: 'New office' } },
    ]);
  });

  it('is published after the second language is switched on and off', async () => {
    await pressControl('switch', /Second language/);
    await pressControl('switch', /Second language/);

    await pressButton('Publish');

    await screen.findByText('Post published');
    expect(await readCollection('posts')).toMatchObject([{ translation: null }]);
  });

  it('leaves no unsaved text once it is scheduled', async () => {
    await pressControl('radio', 'Set a time');

    await pressButton('Schedule');

    await screen.findByText('Post scheduled');
    expect(screen.queryByText('You have unsaved text')).not.toBeOnTheScreen();
  });

  it('leaves no unsaved text once it is discarded', async () => {
    await pressButton('Back');
    await pressButton('Discard');

    await screen.findByText('Nothing published');
    expect(screen.queryByText('You have unsaved text')).not.toBeOnTheScreen();
  });

  it('survives a restart', async () => {
    await restartApp();
    await openConsole();

    await pressButton('Continue');

    expect(await screen.findByLabelText('Text')).toHaveDisplayValue('Переезжаем в мае.');
  });
});

describe('a stored post', () => {
  it('is unpublished after a confirmation', async () => {
    const postId = await openStoredPost();

    await pressButton('Unpublish');
    await pressButton('Unpublish');

    await screen.findByText('Draft');
    expect((await readPost(postId)).visible).toBe(false);
  });

  it('is deleted after a confirmation', async () => {
    await openStoredPost();

    await pressButton('Delete post');
    await pressButton('Delete post');

    expect(await screen.findByText('Nothing published')).toBeOnTheScreen();
  });

  it('lists who has not confirmed reading it', async () => {
    const reader = await createTestEmployee({ fullName: 'Nina Park' });
    const postId = await openStoredPost({ mustRead: true });
    await createTestResponse(postId, reader.id, { acknowledged: true });
    await pressButton(/Responses/);
    await screen.findByText('Nina Park');

    await openTab('Not confirmed');

    expect(await screen.findByText('Sophie Reed')).toBeOnTheScreen();
    expect(screen.queryByText('Nina Park')).not.toBeOnTheScreen();
  });
});

describe('a post that changes while it is edited', () => {
  let postId: string;

  beforeEach(async () => {
    postId = await openStoredPost();
    await pressButton('Edit');
    await fillField('Text', 'My version');
  });

  async function saveOtherVersion() {
    const otherEditor = await createTestEmployee({ role: 'editor' });
    await saveTestPost(otherEditor, { postId, expectedRevision: 1, body: 'Their version' });
  }

  it('is not overwritten, and the typed text stays', async () => {
    await saveOtherVersion();

    await pressButton('Save');

    await screen.findByText('Not saved: another editor changed this post.');
    expect(screen.getByLabelText('Text')).toHaveDisplayValue('My version');
    expect((await readPost(postId)).body).toBe('Their version');
  });

  it('is overwritten once the editor has reviewed the newer version', async () => {
    await saveOtherVersion();
    await pressButton('Review it');
    await pressButton('Keep my text instead');

    await pressButton('Save');

    await screen.findByText('Post published');
    expect((await readPost(postId)).body).toBe('My version');
  });

  it('is created again after a deletion', async () => {
    await db.doc(`posts/${postId}`).delete();
    await screen.findByText('This post was deleted');

    await pressButton('Save draft');

    await screen.findByText('Saved as a draft');
    expect((await readPost(postId)).body).toBe('My version');
  });
});

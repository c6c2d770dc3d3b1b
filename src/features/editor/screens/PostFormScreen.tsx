import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { usePost } from '@/features/feed';
import type { ScreenProps } from '@/shared/routes';
import { Header, ResourceView, Screen } from '@/shared/ui';
import type { PostKind } from '@domain/posts';

import { PostForm } from '../components/form/PostForm';
import { createEditedPostInput, createNewPostInput } from '../postInput';
import { useUnsavedPostsStore } from '../store/unsavedPostsStore';

function NewPostForm({ kind }: { kind: PostKind }) {
  const initialInput = useMemo(() => createNewPostInput(kind), [kind]);
  return <PostForm formKey={kind} initialInput={initialInput} />;
}

/** Unsaved input keeps the form open when the post is deleted or cannot be loaded. */
function StoredPostForm({ postId }: { postId: string }) {
  const { t } = useTranslation();
  const { data: post, ...resource } = usePost(postId);
  const storedInput = useMemo(() => post && createEditedPostInput(post), [post]);
  const input = useUnsavedPostsStore((state) => storedInput ?? state.inputsByFormKey[postId]);

  return (
    <>
      {!input && <Header title={t('editor.title')} />}
      <ResourceView resource={{ ...resource, data: input ?? storedInput }}>
        {(initialInput) => <PostForm formKey={postId} initialInput={initialInput} post={post} />}
      </ResourceView>
    </>
  );
}

export function PostFormScreen({ route: { params } }: ScreenProps<'PostForm'>) {
  return (
    <Screen>
      {'postId' in params ? <StoredPostForm {...params} /> : <NewPostForm {...params} />}
    </Screen>
  );
}

import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/shared/feedback';
import { useAppForm } from '@/shared/forms';
import { useGoBack } from '@/shared/ui';
import { type Post, type SavePostInput, savePostSchema } from '@domain/posts';

import { savePost } from '../api/postsApi';
import { createEditedPostInput } from '../postInput';
import {
  deleteUnsavedPost,
  storeUnsavedPost,
  useUnsavedPostsStore,
} from '../store/unsavedPostsStore';

export interface PostFormOptions {
  formKey: string;
  initialInput: SavePostInput;
  /** The server's current version: null once deleted, and undefined for a new post. */
  post?: Post | null;
}

export type PostFormState = ReturnType<typeof usePostForm>;

/** The post form. It mirrors unsaved input to the device, so that the input survives a restart. */
export function usePostForm({ formKey, initialInput, post }: PostFormOptions) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const [restoredInput, setRestoredInput] = useState(
    useUnsavedPostsStore.getState().inputsByFormKey[formKey],
  );

  const form = useAppForm({
    schema: savePostSchema,
    defaultValues: restoredInput ?? initialInput,
    errorFields: { fileMissing: 'coverUrl' },
    async onSubmit(input) {
      const status = await savePost(post === null ? { ...input, expectedRevision: 0 } : input);
      deleteUnsavedPost(formKey);
      showToast('success', t(`editor.results.${status}`));
      goBack();
    },
  });

  const values = useWatch({ control: form.control, compute: (input: SavePostInput) => input });
  const { isDirty, isSubmitSuccessful } = form.formState;
  const hasChanges = (isDirty || restoredInput !== undefined) && !isSubmitSuccessful;

  useEffect(() => {
    if (hasChanges) storeUnsavedPost(formKey, values);
    else deleteUnsavedPost(formKey);
  }, [formKey, hasChanges, values]);

  function submitPost({ published }: Pick<Post, 'published'>) {
    form.setValue('published', published);
    form.submit();
  }

  function takeNewerVersion(newerPost: Post) {
    setRestoredInput(undefined);
    form.reset(createEditedPostInput(newerPost));
  }

  const isOutdated =
    !!post && post.revision !== values.expectedRevision && post.editId !== values.editId;

  return {
    control: form.control,
    setValue: form.setValue,
    values,
    isSubmitting: form.isSubmitting,
    hasUnsavedChanges: hasChanges && !form.isSubmitting,
    isRestored: restoredInput !== undefined,
    /** Another editor's version, saved after this form's input was loaded. */
    newerPost: isOutdated ? post : undefined,
    submitPost,
    takeNewerVersion,
    keepOwnVersion: (newerPost: Post) => form.setValue('expectedRevision', newerPost.revision),
    discardChanges: () => deleteUnsavedPost(formKey),
  };
}

import { useTranslation } from 'react-i18next';

import { useAction } from '@/shared/data';
import { showToast } from '@/shared/feedback';
import { confirmAction, useGoBack } from '@/shared/ui';
import type { Post, SavePostInput } from '@domain/posts';

import { deletePost, savePost } from '../api/postsApi';
import { createEditedPostInput } from '../postInput';

/** The changes to a stored post that need no form. Each asks for confirmation first. */
export function usePostActions(post: Post) {
  const { t } = useTranslation();
  const goBack = useGoBack();

  async function saveChanges(changes: Partial<SavePostInput>) {
    const status = await savePost({ ...createEditedPostInput(post), ...changes });
    showToast('success', t(`editor.results.${status}`));
  }

  const publishing = useAction(() => saveChanges({ published: true, publishAt: null }));
  const unpublishing = useAction(() => saveChanges({ published: false }));
  const deletion = useAction(async () => {
    await deletePost({ postId: post.id });
    showToast('success', t('editor.results.deleted'));
    goBack();
  });

  function requestConfirmation(
    action: 'publishNow' | 'unpublish' | 'delete',
    onConfirm: () => void,
  ) {
    confirmAction({
      title: t(`editor.confirmations.${action}.title`),
      message: t(`editor.confirmations.${action}.message`),
      confirmLabel: t(`editor.actions.${action}`),
      onConfirm,
    });
  }

  return {
    isPublishing: publishing.isRunning,
    isUnpublishing: unpublishing.isRunning,
    isDeleting: deletion.isRunning,
    confirmPublish: () => requestConfirmation('publishNow', publishing.run),
    confirmUnpublish: () => requestConfirmation('unpublish', unpublishing.run),
    confirmDelete: () => requestConfirmation('delete', deletion.run),
  };
}

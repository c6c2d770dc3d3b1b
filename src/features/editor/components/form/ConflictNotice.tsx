import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useContact } from '@/features/contacts';
import { Banner, Button, Sheet } from '@/shared/ui';
import type { Post } from '@domain/posts';

import type { PostFormState } from '../../hooks/usePostForm';
import { PostPreview } from '../PostPreview';

/** Lets the editor read another editor's newer version, then choose which of the two to continue. */
export function ConflictNotice({ form, newerPost }: { form: PostFormState; newerPost: Post }) {
  const { t } = useTranslation();
  const otherEditor = useContact(newerPost.updatedById);
  const [isReviewing, setIsReviewing] = useState(false);

  return (
    <>
      <Banner
        icon="git-compare"
        tint="amber"
        title={t('editor.conflict.title')}
        description={
          otherEditor && t('editor.conflict.description', { name: otherEditor.fullName })
        }
        action={{ label: t('editor.conflict.review'), onPress: () => setIsReviewing(true) }}
      />
      {isReviewing && (
        <Sheet title={t('editor.conflict.sheetTitle')} onClose={() => setIsReviewing(false)}>
          <PostPreview post={newerPost} />
          <Button
            label={t('editor.conflict.keepOwn')}
            onPress={() => form.keepOwnVersion(newerPost)}
          />
          <Button
            label={t('editor.conflict.takeNewer')}
            variant="outline"
            onPress={() => form.takeNewerVersion(newerPost)}
          />
        </Sheet>
      )}
    </>
  );
}

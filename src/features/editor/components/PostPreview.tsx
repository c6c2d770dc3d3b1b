import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PostArticle, PostCover } from '@/features/feed';
import { LANGUAGE_NAMES, useLocale } from '@/shared/i18n';
import { SegmentedControl } from '@/shared/ui';
import { useNow } from '@/shared/useNow';
import type { Locale } from '@domain/employees';
import { localizePost, type PostContent, type SavePostInput } from '@domain/posts';

/** A post as readers get it, with a switch between its languages. */
export function PostPreview({ post }: { post: PostContent & Pick<SavePostInput, 'publishAt'> }) {
  const { t } = useTranslation();
  const now = useNow();
  const locale = useLocale();
  const [version, setVersion] = useState<Locale | 'original'>(
    post.translation?.locale === locale ? locale : 'original',
  );
  const shownPost = version === 'original' ? post : localizePost(post, version);
  const title = shownPost.title.trim() || t('editor.preview.untitled');

  return (
    <>
      {post.translation && (
        <SegmentedControl
          options={[
            { value: 'original', label: t('editor.preview.original') },
            { value: post.translation.locale, label: LANGUAGE_NAMES[post.translation.locale] },
          ]}
          value={version}
          onChange={setVersion}
        />
      )}
      {post.coverUrl !== null && <PostCover path={post.coverUrl} isRounded />}
      <PostArticle post={{ ...shownPost, title, publishAt: post.publishAt ?? now }} />
    </>
  );
}

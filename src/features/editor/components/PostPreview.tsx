import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { COVER_ASPECT_RATIO, PostArticle } from '@/features/feed';
import { LANGUAGE_NAMES } from '@/shared/i18n';
import { radius } from '@/shared/theme';
import { RemoteImage, SegmentedControl } from '@/shared/ui';
import { useNow } from '@/shared/useNow';
import type { Locale } from '@domain/employees';
import { localizePost, type PostContent, type SavePostInput } from '@domain/posts';

export function CoverPreview({ path }: { path: string }) {
  return <RemoteImage path={path} style={styles.cover} />;
}

/** A post as readers get it, with a switch between its languages. */
export function PostPreview({ post }: { post: PostContent & Pick<SavePostInput, 'publishAt'> }) {
  const { t } = useTranslation();
  const now = useNow();
  const [version, setVersion] = useState<Locale | 'original'>('original');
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
      {post.coverUrl !== null && <CoverPreview path={post.coverUrl} />}
      <PostArticle post={{ ...shownPost, title, publishAt: post.publishAt ?? now }} />
    </>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: COVER_ASPECT_RATIO, borderRadius: radius.card },
});

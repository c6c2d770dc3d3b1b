import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormContent, FormField } from '@/shared/forms';
import {
  Banner,
  Button,
  Header,
  IconBox,
  IconButton,
  RowGroup,
  Sheet,
  SwitchRow,
} from '@/shared/ui';
import { getEventDetails } from '@domain/posts';

import { ConflictNotice } from './ConflictNotice';
import { CoverField } from './CoverField';
import { EventFields } from './EventFields';
import { PostFormButtons } from './PostFormButtons';
import { PostTextField } from './PostTextField';
import { PublishTimeField } from './PublishTimeField';
import { TranslationFields } from './TranslationFields';
import { type PostFormOptions, usePostForm } from '../../hooks/usePostForm';
import { PostPreview } from '../PostPreview';

export function PostForm(options: PostFormOptions) {
  const { t } = useTranslation();
  const form = usePostForm(options);
  const [isUploading, setIsUploading] = useState(false);
  const [isPreviewing, setIsPreviewing] = useState(false);
  const { control, values, newerPost } = form;
  const event = getEventDetails(values);
  const isPublished = options.post?.published ?? false;

  return (
    <>
      <Header
        title={t(`feed.kind.${values.kind}`)}
        actions={
          <IconButton
            icon="eye-outline"
            label={t('editor.preview.title')}
            onPress={() => setIsPreviewing(true)}
          />
        }
      />
      <FormContent
        hasUnsavedChanges={form.hasUnsavedChanges}
        footer={<PostFormButtons form={form} isPublished={isPublished} isDisabled={isUploading} />}
        onDiscard={form.discardChanges}
      >
        {form.isRestored && (
          <Banner icon="refresh" tint="blue" title={t('editor.unsaved.restored')} />
        )}
        {newerPost && <ConflictNotice form={form} newerPost={newerPost} />}
        {options.post === null && (
          <Banner
            icon="trash"
            tint="amber"
            title={t('editor.conflict.deletedTitle')}
            description={t('editor.conflict.deletedDescription')}
          />
        )}
        <FormField control={control} name="coverUrl">
          {(field) => (
            <CoverField {...field} postId={values.postId} onUploadingChange={setIsUploading} />
          )}
        </FormField>
        <PostTextField form={form} name="title" />
        <PostTextField form={form} name="body" />
        {event && <EventFields form={form} event={event} />}
        <FormField control={control} name="publishAt" title={t('editor.form.publishAt')}>
          {(field) => <PublishTimeField {...field} />}
        </FormField>
        <FormField control={control} name="mustRead">
          {(field) => (
            <RowGroup>
              <SwitchRow
                {...field}
                leading={<IconBox name="alert-circle" tint="amber" size="small" />}
                title={t('feed.mustRead.required')}
                subtitle={t('editor.form.mustReadHint')}
              />
            </RowGroup>
          )}
        </FormField>
        <TranslationFields form={form} />
      </FormContent>
      {isPreviewing && (
        <Sheet title={t('editor.preview.title')} onClose={() => setIsPreviewing(false)}>
          <PostPreview post={values} />
          <Button
            label={t('common.done')}
            variant="outline"
            onPress={() => setIsPreviewing(false)}
          />
        </Sheet>
      )}
    </>
  );
}

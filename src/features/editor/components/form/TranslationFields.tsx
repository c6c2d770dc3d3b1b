import { useTranslation } from 'react-i18next';

import { FormField } from '@/shared/forms';
import { LANGUAGE_NAMES } from '@/shared/i18n';
import { confirmAction, IconBox, RowGroup, SegmentedControl, SwitchRow } from '@/shared/ui';
import { localeSchema } from '@domain/employees';

import { PostTextField } from './PostTextField';
import type { PostFormState } from '../../hooks/usePostForm';

const LANGUAGE_OPTIONS = localeSchema.options.map((value) => ({
  value,
  label: LANGUAGE_NAMES[value],
}));

export function TranslationFields({ form }: { form: PostFormState }) {
  const { t } = useTranslation();
  const { kind, title, translation } = form.values;

  function addTranslation() {
    const locale = /[а-я]/i.test(title) ? 'en' : 'ru';
    form.setValue('translation', { locale, title: '', body: '', place: '' }, { shouldDirty: true });
  }

  function removeTranslation() {
    form.setValue('translation', null, { shouldDirty: true });
  }

  function toggleTranslation() {
    if (!translation) return addTranslation();
    if (translation.title === '' && translation.body === '') return removeTranslation();
    confirmAction({
      title: t('editor.confirmations.removeTranslation.title'),
      message: t('editor.confirmations.removeTranslation.message'),
      confirmLabel: t('common.delete'),
      onConfirm: removeTranslation,
    });
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          leading={<IconBox name="language" tint="cyan" size="small" />}
          title={t('editor.form.translation')}
          subtitle={t('editor.form.translationHint')}
          value={translation !== null}
          onChange={toggleTranslation}
        />
      </RowGroup>
      {translation && (
        <>
          <FormField
            control={form.control}
            name="translation.locale"
            title={t('editor.form.translationLanguage')}
          >
            {(field) => <SegmentedControl options={LANGUAGE_OPTIONS} {...field} />}
          </FormField>
          <PostTextField form={form} name="title" isTranslation />
          <PostTextField form={form} name="body" isTranslation />
          {kind === 'event' && <PostTextField form={form} name="place" isTranslation />}
        </>
      )}
    </>
  );
}

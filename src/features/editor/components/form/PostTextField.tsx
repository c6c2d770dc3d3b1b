import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/shared/forms';
import { EVENT_PLACE_MAX_LENGTH, POST_BODY_MAX_LENGTH, POST_TITLE_MAX_LENGTH } from '@domain/posts';

import type { PostFormState } from '../../hooks/usePostForm';

const MAX_LENGTHS = {
  title: POST_TITLE_MAX_LENGTH,
  body: POST_BODY_MAX_LENGTH,
  place: EVENT_PLACE_MAX_LENGTH,
};

interface PostTextFieldProps {
  form: PostFormState;
  name: keyof typeof MAX_LENGTHS;
  isTranslation?: boolean;
}

export function PostTextField({ form, name, isTranslation = false }: PostTextFieldProps) {
  const { t } = useTranslation();
  const isBody = name === 'body';
  return (
    <FormTextField
      control={form.control}
      name={isTranslation ? `translation.${name}` : name}
      label={t(`editor.form.${isTranslation ? 'translatedLabels' : 'labels'}.${name}`)}
      labelVariant="overline"
      placeholder={isBody && !isTranslation ? t('editor.form.bodyPlaceholder') : undefined}
      maxLength={MAX_LENGTHS[name]}
      multiline={isBody}
      enterKeyHint={isBody ? undefined : 'done'}
    />
  );
}

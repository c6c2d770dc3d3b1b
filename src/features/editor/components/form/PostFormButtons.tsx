import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@/shared/ui';
import { useNow } from '@/shared/useNow';

import type { PostFormState } from '../../hooks/usePostForm';

interface PostFormButtonsProps {
  form: PostFormState;
  isPublished: boolean;
  isDisabled: boolean;
}

export function PostFormButtons({ form, isPublished, isDisabled }: PostFormButtonsProps) {
  const { t } = useTranslation();
  const now = useNow();
  const isScheduled = (form.values.publishAt ?? now) > now;

  function getButtonProps({ published }: { published: boolean }) {
    const isLoading = form.isSubmitting && form.values.published === published;
    return {
      isLoading,
      isDisabled: isDisabled || (form.isSubmitting && !isLoading),
      onPress: () => form.submitPost({ published }),
    };
  }

  if (isPublished) {
    return <Button {...getButtonProps({ published: true })} label={t('common.save')} />;
  }
  return (
    <ButtonRow>
      <Button
        {...getButtonProps({ published: false })}
        label={t('editor.actions.saveDraft')}
        variant="neutral"
      />
      <Button
        {...getButtonProps({ published: true })}
        label={t(isScheduled ? 'editor.actions.schedule' : 'editor.actions.publish')}
      />
    </ButtonRow>
  );
}

import type { PropsWithChildren } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { showToast } from '../feedback';
import { Button, useGoBack } from '../ui';
import { FormContent } from './FormContent';
import { type AppFormOptions, useAppForm } from './useAppForm';

/** A form that edits stored values: on success it says "Saved" and closes its screen. */
export function useSaveForm<Input extends FieldValues, Output extends FieldValues>({
  onSubmit,
  ...options
}: AppFormOptions<Input, Output>) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return useAppForm({
    ...options,
    async onSubmit(values) {
      await onSubmit(values);
      showToast('success', t('common.saved'));
      goBack();
    },
  });
}

interface SaveFormContentProps extends PropsWithChildren {
  form: Pick<ReturnType<typeof useAppForm>, 'hasUnsavedChanges' | 'isSubmitting' | 'submit'>;
}

export function SaveFormContent({ form, children }: SaveFormContentProps) {
  const { t } = useTranslation();
  return (
    <FormContent
      hasUnsavedChanges={form.hasUnsavedChanges}
      footer={
        <Button label={t('common.save')} isLoading={form.isSubmitting} onPress={form.submit} />
      }
    >
      {children}
    </FormContent>
  );
}

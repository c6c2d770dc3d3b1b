import { useTranslation } from 'react-i18next';

import { FormPasswordField, useAppForm } from '@/shared/forms';
import { useLocale } from '@/shared/i18n';
import { Button, confirmDiscard } from '@/shared/ui';
import { completeRegistrationSchema } from '@domain/accounts';

import { AuthLayout } from './AuthLayout';
import { EmployeeDetailsFields } from './EmployeeDetailsFields';
import { StepHeader } from './StepHeader';
import { completeRegistration } from '../api/authApi';

export function RegistrationForm({ onCancel }: { onCancel: () => void }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const form = useAppForm({
    schema: completeRegistrationSchema,
    defaultValues: {
      fullName: '',
      position: '',
      department: '',
      birthDate: '',
      password: '',
      locale,
    },
    onSubmit: completeRegistration,
  });

  return (
    <AuthLayout
      header={
        <StepHeader
          title={t('auth.details.title')}
          description={t('auth.details.description')}
          onBack={form.hasUnsavedChanges ? () => confirmDiscard(onCancel) : onCancel}
        />
      }
    >
      <EmployeeDetailsFields control={form.control} setFocus={form.setFocus} />
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        isNew
        onSubmitEditing={form.submit}
      />
      <Button
        label={t('auth.details.submit')}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </AuthLayout>
  );
}

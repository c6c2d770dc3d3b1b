import { useTranslation } from 'react-i18next';

import { showToast } from '@/shared/feedback';
import { FormPasswordField, useAppForm } from '@/shared/forms';
import { Button } from '@/shared/ui';
import { setPasswordSchema } from '@domain/accounts';

import { AuthLayout } from './AuthLayout';
import { StepHeader } from './StepHeader';
import { setPassword } from '../api/authApi';

export function ResetPasswordForm({ onCancel }: { onCancel: () => void }) {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: setPasswordSchema,
    defaultValues: { password: '' },
    async onSubmit(values) {
      await setPassword(values);
      showToast('success', t('auth.passwordChanged'));
    },
  });

  return (
    <AuthLayout
      header={
        <StepHeader
          title={t('auth.resetPassword.title')}
          description={t('auth.resetPassword.description')}
          onBack={onCancel}
        />
      }
    >
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('auth.newPassword')}
        isNew
        autoFocus
        onSubmitEditing={form.submit}
      />
      <Button
        label={t('auth.resetPassword.submit')}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </AuthLayout>
  );
}

import { useTranslation } from 'react-i18next';

import { setPassword } from '@/features/auth';
import { showToast } from '@/shared/feedback';
import { FormContent, FormPasswordField, useAppForm } from '@/shared/forms';
import { Button, Header, Screen } from '@/shared/ui';
import { currentPasswordSchema, setPasswordSchema } from '@domain/accounts';

import { confirmPassword } from '../api/accountApi';

const changePasswordSchema = setPasswordSchema.extend({ currentPassword: currentPasswordSchema });

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: '', password: '' },
    errorFields: { passwordIncorrect: 'currentPassword' },
    async onSubmit({ currentPassword, password }) {
      await confirmPassword(currentPassword);
      await setPassword({ password });
      showToast('success', t('auth.passwordChanged'));
    },
  });

  return (
    <Screen>
      <Header title={t('profile.changePassword.title')} />
      <FormContent
        hasUnsavedChanges={form.hasUnsavedChanges}
        footer={
          <Button
            label={t('auth.resetPassword.submit')}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        }
      >
        <FormPasswordField
          control={form.control}
          name="currentPassword"
          label={t('profile.currentPassword')}
          autoFocus
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormPasswordField
          control={form.control}
          name="password"
          label={t('auth.newPassword')}
          isNew
          onSubmitEditing={form.submit}
        />
      </FormContent>
    </Screen>
  );
}

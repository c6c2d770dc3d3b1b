import { useTranslation } from 'react-i18next';

import { useAppForm } from '@/shared/forms';
import { useLocale } from '@/shared/i18n';
import type { AuthScreenProps } from '@/shared/routes';
import { Button } from '@/shared/ui';
import { requestCodeSchema } from '@domain/accounts';

import { requestCode } from '../api/authApi';
import { AuthLayout } from '../components/AuthLayout';
import { EmailField } from '../components/EmailField';
import { StepHeader } from '../components/StepHeader';

export function RequestCodeScreen({ navigation, route }: AuthScreenProps<'RequestCode'>) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { purpose, email } = route.params;
  const form = useAppForm({
    schema: requestCodeSchema,
    defaultValues: { email, locale },
    errorFields: { workEmailRequired: 'email' },
    async onSubmit(values) {
      const { resendDelaySeconds } = await requestCode(values);
      navigation.navigate('VerifyCode', { email: values.email, resendDelaySeconds });
    },
  });

  return (
    <AuthLayout
      header={
        <StepHeader
          title={t(`auth.requestCode.${purpose}.title`)}
          description={t(`auth.requestCode.${purpose}.description`)}
          onBack={() => navigation.goBack()}
        />
      }
    >
      <EmailField
        control={form.control}
        name="email"
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
      <Button
        label={t('auth.requestCode.submit')}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </AuthLayout>
  );
}

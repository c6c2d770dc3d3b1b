import { useTranslation } from 'react-i18next';

import { useAppForm } from '@/shared/forms';
import type { AuthScreenProps } from '@/shared/routes';
import { Button } from '@/shared/ui';
import { verifyCodeSchema } from '@domain/accounts';

import { signInWithCode } from '../api/authApi';
import { AuthLayout } from '../components/AuthLayout';
import { CodeField } from '../components/CodeField';
import { ResendCodeButton } from '../components/ResendCodeButton';
import { StepHeader } from '../components/StepHeader';

export function VerifyCodeScreen({ navigation, route }: AuthScreenProps<'VerifyCode'>) {
  const { t } = useTranslation();
  const { email, resendDelaySeconds } = route.params;
  const form = useAppForm({
    schema: verifyCodeSchema,
    defaultValues: { email, code: '' },
    errorFields: { codeIncorrect: 'code', codeExpired: 'code', codeAttemptsExceeded: 'code' },
    onSubmit: signInWithCode,
  });

  return (
    <AuthLayout
      header={
        <StepHeader
          title={t('auth.verifyCode.title')}
          description={t('auth.verifyCode.description', { email })}
          onBack={() => navigation.goBack()}
        />
      }
    >
      <CodeField control={form.control} name="code" onComplete={form.submit} />
      <Button
        label={t('auth.verifyCode.submit')}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
      <ResendCodeButton
        email={email}
        initialDelaySeconds={resendDelaySeconds}
        onResent={() => form.reset()}
      />
    </AuthLayout>
  );
}

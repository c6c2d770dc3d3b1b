import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormPasswordField, useAppForm } from '@/shared/forms';
import type { AuthScreenProps, CodePurpose } from '@/shared/routes';
import { signInWithPassword } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { Button, Text } from '@/shared/ui';
import { signInSchema } from '@domain/accounts';

import { AuthLayout } from '../components/AuthLayout';
import { EmailField } from '../components/EmailField';
import { WelcomeHeader } from '../components/WelcomeHeader';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    errorFields: { credentialsIncorrect: 'password' },
    onSubmit: signInWithPassword,
  });

  function openRequestCode(purpose: CodePurpose) {
    navigation.navigate('RequestCode', { purpose, email: form.getValues('email') });
  }

  return (
    <AuthLayout header={<WelcomeHeader />}>
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <View>
        <FormPasswordField
          control={form.control}
          name="password"
          label={t('auth.password')}
          onSubmitEditing={form.submit}
        />
        <View style={styles.forgotPassword}>
          <Button
            label={t('auth.forgotPassword')}
            variant="text"
            onPress={() => openRequestCode('resetPassword')}
          />
        </View>
      </View>
      <Button label={t('auth.signIn')} isLoading={form.isSubmitting} onPress={form.submit} />
      <View style={styles.registration}>
        <Text variant="label" weight="regular" color="muted">
          {t('auth.newHere')}
        </Text>
        <Button
          label={t('auth.register')}
          variant="text"
          onPress={() => openRequestCode('register')}
        />
      </View>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  forgotPassword: { alignItems: 'flex-end', paddingTop: spacing.xs },
  registration: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});

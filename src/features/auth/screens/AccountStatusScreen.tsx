import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAction } from '@/shared/data';
import type { AuthScreenProps } from '@/shared/routes';
import { signOut, useCurrentEmployee } from '@/shared/session';
import { spacing } from '@/shared/theme';
import { Avatar, Button, EmptyState, ListRow, Logo, RowGroup, Text } from '@/shared/ui';

import { AuthLayout } from '../components/AuthLayout';

const ILLUSTRATIONS = {
  pending: { icon: 'hourglass-outline', tint: 'amber' },
  declined: { icon: 'close-circle-outline', tint: 'red' },
  deactivated: { icon: 'lock-closed-outline', tint: 'red' },
} as const;

interface AccountStatusScreenProps extends AuthScreenProps<'AccountStatus'> {
  status: keyof typeof ILLUSTRATIONS;
}

export function AccountStatusScreen({ navigation, status }: AccountStatusScreenProps) {
  const { t } = useTranslation();
  const { id, fullName, email } = useCurrentEmployee();
  const signOutAction = useAction(signOut);

  return (
    <AuthLayout
      header={
        <View style={styles.brand}>
          <Logo size={48} />
          <Text variant="display" color="onPrimary">
            {t('common.appName')}
          </Text>
        </View>
      }
    >
      <EmptyState
        {...ILLUSTRATIONS[status]}
        title={t(`auth.status.${status}.title`)}
        description={t(`auth.status.${status}.description`)}
      />
      <RowGroup>
        <ListRow title={fullName} subtitle={email} leading={<Avatar id={id} name={fullName} />} />
      </RowGroup>
      <Button
        label={t('auth.signOut')}
        variant="outline"
        isLoading={signOutAction.isRunning}
        onPress={signOutAction.run}
      />
      {status !== 'deactivated' && (
        <Button
          label={t('profile.deleteAccount.title')}
          variant="text"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      )}
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
  },
});

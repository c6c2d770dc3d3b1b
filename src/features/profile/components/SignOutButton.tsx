import { useTranslation } from 'react-i18next';

import { getUnsentMessageCount } from '@/features/chats';
import { useAction } from '@/shared/data';
import { Button, confirmAction } from '@/shared/ui';

import { unregisterAndSignOut } from '../api/accountApi';

export function SignOutButton() {
  const { t } = useTranslation();
  const signOut = useAction(unregisterAndSignOut);

  function confirmSignOut() {
    const count = getUnsentMessageCount();
    confirmAction({
      title: t('profile.signOut.title'),
      message:
        count > 0 ? t('profile.signOut.unsentMessages', { count }) : t('profile.signOut.message'),
      confirmLabel: t('auth.signOut'),
      onConfirm: signOut.run,
    });
  }

  return (
    <Button
      label={t('auth.signOut')}
      variant="outline"
      isLoading={signOut.isRunning}
      onPress={confirmSignOut}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { NotificationPermissionBanner } from '@/features/notifications';
import { useAppNavigation } from '@/shared/routes';
import { SuccessState } from '@/shared/ui';

export function RequestSubmitted({ requestId }: { requestId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <SuccessState
      title={t('requests.success.title')}
      description={t('requests.success.description')}
      action={{
        label: t('requests.success.open'),
        onPress: () => navigation.replace('Request', { requestId }),
      }}
    >
      <NotificationPermissionBanner />
    </SuccessState>
  );
}

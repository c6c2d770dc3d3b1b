import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/shared/routes';
import { CountRow, IconBox } from '@/shared/ui';

import { countSubmittedRequests } from '../../api/queueApi';

export function HrQueueRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <CountRow
      leading={<IconBox name="file-tray-full" tint="amber" />}
      title={t('requests.queue.title')}
      subtitle={t('requests.queue.subtitle')}
      fetchCount={countSubmittedRequests}
      onPress={() => navigation.navigate('HrQueue')}
    />
  );
}

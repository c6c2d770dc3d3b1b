import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/shared/routes';
import { CountRow, IconBox } from '@/shared/ui';

import { countPendingAccounts } from '../api/employeesApi';

export function AdministrationRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <CountRow
      leading={<IconBox name="shield-checkmark" tint="red" />}
      title={t('admin.title')}
      subtitle={t('admin.subtitle')}
      fetchCount={countPendingAccounts}
      onPress={() => navigation.navigate('Administration')}
    />
  );
}

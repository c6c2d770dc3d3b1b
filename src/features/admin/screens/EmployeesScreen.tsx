import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/shared/routes';
import {
  EmptyState,
  Header,
  Screen,
  SearchField,
  SplitView,
  Tabs,
  useSplitSelection,
} from '@/shared/ui';

import {
  ActiveEmployeeList,
  DeactivatedEmployeeList,
  RoleHolderList,
} from '../components/EmployeeLists';
import { EmployeeView } from '../components/EmployeeView';

const TABS = ['active', 'withRoles', 'deactivated'] as const;
const LISTS = {
  active: ActiveEmployeeList,
  withRoles: RoleHolderList,
  deactivated: DeactivatedEmployeeList,
};

export function EmployeesScreen({ navigation }: ScreenProps<'Employees'>) {
  const { t } = useTranslation();
  const selection = useSplitSelection(
    useCallback((employeeId) => navigation.navigate('Employee', { employeeId }), [navigation]),
  );
  const [tab, setTab] = useState<(typeof TABS)[number]>('active');
  const [queryText, setQueryText] = useState('');
  const List = LISTS[tab];

  return (
    <SplitView
      selection={selection}
      placeholder={
        <EmptyState
          icon="people-outline"
          title={t('admin.employees.placeholder.title')}
          description={t('admin.employees.placeholder.description')}
        />
      }
      renderDetail={(employeeId) => <EmployeeView employeeId={employeeId} />}
    >
      <Screen>
        <Header title={t('admin.employees.title')}>
          <SearchField
            value={queryText}
            placeholder={t('contacts.searchPlaceholder')}
            onChange={setQueryText}
          />
          <Tabs
            options={TABS.map((value) => ({ value, label: t(`admin.employees.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        </Header>
        <List queryText={queryText} selection={selection} />
      </Screen>
    </SplitView>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedSubscription } from '@/shared/data';
import {
  EmptyState,
  Footer,
  Header,
  IconButton,
  ResourceList,
  Screen,
  Tabs,
  useBackButton,
} from '@/shared/ui';
import type { Employee } from '@domain/employees';

import { subscribeToRegistrations } from '../api/employeesApi';
import { RegistrationCard } from '../components/RegistrationCard';
import { ReviewButtons } from '../components/ReviewButtons';

const TABS = ['pending', 'declined'] as const;

export function PendingAccountsScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('pending');
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const registrations = usePagedSubscription<Employee>(
    useCallback(
      (limitCount, observer) => subscribeToRegistrations(tab === 'declined', limitCount, observer),
      [tab],
    ),
  );

  const listedIds = registrations.data?.map((applicant) => applicant.id) ?? [];
  const selectedIds = listedIds.filter((id) => checkedIds.includes(id));
  const areAllSelected = selectedIds.length === listedIds.length;
  useBackButton(useIsFocused() && selectedIds.length > 0, () => setCheckedIds([]));

  function toggleSelection(employeeId: string) {
    setCheckedIds(
      selectedIds.includes(employeeId)
        ? selectedIds.filter((id) => id !== employeeId)
        : [...selectedIds, employeeId],
    );
  }

  return (
    <Screen>
      <Header
        title={t('admin.registrations.title')}
        actions={
          listedIds.length > 1 && (
            <IconButton
              icon={areAllSelected ? 'checkmark-done-circle' : 'checkmark-done-circle-outline'}
              label={t(
                areAllSelected
                  ? 'admin.registrations.clearSelection'
                  : 'admin.registrations.selectAll',
              )}
              onPress={() => setCheckedIds(areAllSelected ? [] : listedIds)}
            />
          )
        }
      >
        <Tabs
          options={TABS.map((value) => ({ value, label: t(`admin.registrations.${value}.tab`) }))}
          value={tab}
          onChange={(newTab) => {
            setTab(newTab);
            setCheckedIds([]);
          }}
        />
      </Header>
      <ResourceList
        resource={registrations}
        empty={
          <EmptyState
            icon="person-add-outline"
            tint="green"
            title={t(`admin.registrations.${tab}.emptyTitle`)}
            description={t(`admin.registrations.${tab}.emptyDescription`)}
          />
        }
        renderItem={(applicant) => (
          <RegistrationCard
            applicant={applicant}
            isChecked={selectedIds.includes(applicant.id)}
            hasButtons={selectedIds.length === 0}
            onToggle={toggleSelection}
          />
        )}
      />
      {selectedIds.length > 0 && (
        <Footer>
          <ReviewButtons employeeIds={selectedIds} canDecline={tab === 'pending'} />
        </Footer>
      )}
    </Screen>
  );
}

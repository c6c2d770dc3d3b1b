import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactSummary } from '@/features/contacts';
import { useSubscription } from '@/shared/data';
import { useAppNavigation } from '@/shared/routes';
import {
  Header,
  IconBox,
  IconButton,
  ListRow,
  OfflineBanner,
  ResourceView,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
} from '@/shared/ui';
import { grantableRoleSchema } from '@domain/admin';
import type { Employee } from '@domain/employees';

import { DeactivationButton } from './DeactivationButton';
import { RoleSwitch } from './RoleSwitch';
import { subscribeToEmployee } from '../api/employeesApi';

/** An employee's roles and access: a screen of its own on a phone, the detail pane on a tablet. */
export function EmployeeView({ employeeId }: { employeeId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const resource = useSubscription<Employee | null>(
    useCallback((observer) => subscribeToEmployee(employeeId, observer), [employeeId]),
  );

  return (
    <Screen>
      <Header
        title={t('admin.employee.title')}
        actions={
          resource.data && (
            <IconButton
              icon="create-outline"
              label={t('admin.employee.edit')}
              onPress={() => navigation.navigate('EditEmployee', { employeeId })}
            />
          )
        }
      />
      <ResourceView resource={resource}>
        {(employee) => (
          <ScrollContent>
            <OfflineBanner />
            <ContactSummary contact={employee} />
            <RowGroup>
              <ListRow
                leading={<IconBox name="mail" tint="blue" size="small" />}
                title={t('contacts.card.email')}
                value={employee.email}
              />
              <ListRow
                leading={<IconBox name="business" tint="violet" size="small" />}
                title={t('contacts.card.department')}
                value={employee.department}
              />
            </RowGroup>
            <Section title={t('admin.employee.roles')}>
              <RowGroup>
                {grantableRoleSchema.options.map((role) => (
                  <RoleSwitch key={role} employee={employee} role={role} />
                ))}
              </RowGroup>
            </Section>
            <DeactivationButton employee={employee} />
          </ScrollContent>
        )}
      </ResourceView>
    </Screen>
  );
}

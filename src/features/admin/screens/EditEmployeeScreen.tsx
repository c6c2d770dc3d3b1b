import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { EmployeeDetailsFields } from '@/features/auth';
import { useFetch } from '@/shared/data';
import { SaveFormContent, useSaveForm } from '@/shared/forms';
import type { ScreenProps } from '@/shared/routes';
import { Header, ResourceView, Screen } from '@/shared/ui';
import { type UpdateEmployeeInput, updateEmployeeSchema } from '@domain/admin';
import { formatBirthDate } from '@domain/birthDates';

import { getEmployeeDetails, updateEmployee } from '../api/employeesApi';

function EmployeeForm({ defaultValues }: { defaultValues: UpdateEmployeeInput }) {
  const form = useSaveForm({
    schema: updateEmployeeSchema,
    defaultValues,
    onSubmit: updateEmployee,
  });
  return (
    <SaveFormContent form={form}>
      <EmployeeDetailsFields control={form.control} setFocus={form.setFocus} />
    </SaveFormContent>
  );
}

export function EditEmployeeScreen({ route }: ScreenProps<'EditEmployee'>) {
  const { t } = useTranslation();
  const { employeeId } = route.params;
  const resource = useFetch(useCallback(() => getEmployeeDetails({ employeeId }), [employeeId]));

  return (
    <Screen>
      <Header title={t('admin.employee.edit')} />
      <ResourceView resource={resource}>
        {(details) => (
          <EmployeeForm
            defaultValues={{
              ...details,
              employeeId,
              birthDate: formatBirthDate(details.birthDate),
            }}
          />
        )}
      </ResourceView>
    </Screen>
  );
}

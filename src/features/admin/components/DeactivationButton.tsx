import { useTranslation } from 'react-i18next';

import { useAction } from '@/shared/data';
import { showToast } from '@/shared/feedback';
import { Button, confirmAction } from '@/shared/ui';
import type { Employee } from '@domain/employees';

import { setDeactivated } from '../api/employeesApi';

export function DeactivationButton({ employee }: { employee: Employee }) {
  const { t } = useTranslation();
  const change = employee.deactivated ? 'reactivate' : 'deactivate';
  const label = t(`admin.employee.${change}.confirm`);

  const saveChange = useAction(async () => {
    await setDeactivated({ employeeId: employee.id, deactivated: change === 'deactivate' });
    showToast('success', t(`admin.audit.actions.${change}`));
  });

  function confirmChange() {
    confirmAction({
      title: t(`admin.employee.${change}.title`),
      message: t(`admin.employee.${change}.message`, { name: employee.fullName }),
      confirmLabel: label,
      onConfirm: saveChange.run,
    });
  }

  return (
    <Button
      label={label}
      variant={employee.deactivated ? 'positive' : 'outline'}
      isLoading={saveChange.isRunning}
      onPress={confirmChange}
    />
  );
}

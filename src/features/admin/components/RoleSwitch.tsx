import { useTranslation } from 'react-i18next';

import { useAction } from '@/shared/data';
import { confirmAction, IconBox, SwitchRow } from '@/shared/ui';
import type { SetRoleInput } from '@domain/admin';
import type { Employee } from '@domain/employees';

import { setRole } from '../api/employeesApi';

const ROLE_ICONS = {
  editor: { name: 'newspaper', tint: 'cyan' },
  hr: { name: 'file-tray-full', tint: 'blue' },
  manager: { name: 'chatbox-ellipses', tint: 'violet' },
  admin: { name: 'shield-checkmark', tint: 'red' },
} as const;

export function RoleSwitch({ employee, role }: { employee: Employee; role: SetRoleInput['role'] }) {
  const { t } = useTranslation();
  const saveRole = useAction((isGranted: boolean) =>
    setRole({ employeeId: employee.id, role, isGranted }),
  );

  function confirmAdminChange(isGranted: boolean) {
    const change = isGranted ? 'grantAdmin' : 'revokeAdmin';
    confirmAction({
      title: t(`admin.employee.${change}.title`),
      message: t(`admin.employee.${change}.message`, { name: employee.fullName }),
      confirmLabel: t(`admin.employee.${change}.confirm`),
      onConfirm: () => saveRole.run(isGranted),
    });
  }

  return (
    <SwitchRow
      leading={<IconBox {...ROLE_ICONS[role]} />}
      title={t(`admin.roles.${role}.title`)}
      subtitle={t(`admin.roles.${role}.description`)}
      value={employee.roles.includes(role)}
      isLoading={saveRole.isRunning}
      onChange={role === 'admin' ? confirmAdminChange : saveRole.run}
    />
  );
}

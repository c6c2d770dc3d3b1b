import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useContact } from '@/features/contacts';
import { useSubscription } from '@/shared/data';
import { useDateFormat } from '@/shared/i18n';
import type { TintName } from '@/shared/theme';
import { IconBox, type IconName, ListRow, TextSpan } from '@/shared/ui';
import type { AuditEvent } from '@domain/auditEvents';
import type { Employee } from '@domain/employees';

import { subscribeToEmployee } from '../api/employeesApi';

const ICONS: Record<AuditEvent['action'], { name: IconName; tint: TintName }> = {
  approve: { name: 'person-add', tint: 'green' },
  decline: { name: 'close-circle', tint: 'red' },
  updateEmployee: { name: 'create', tint: 'blue' },
  grantRole: { name: 'key', tint: 'violet' },
  revokeRole: { name: 'key-outline', tint: 'amber' },
  deactivate: { name: 'lock-closed', tint: 'red' },
  reactivate: { name: 'lock-open', tint: 'green' },
  updateDomains: { name: 'at', tint: 'cyan' },
  updateCompany: { name: 'business', tint: 'cyan' },
  updateInsurancePrograms: { name: 'medkit', tint: 'cyan' },
};

/** A declined applicant is not in the directory. */
function ApplicantName({ employeeId }: { employeeId: string }) {
  const { data } = useSubscription<Employee | null>(
    useCallback((observer) => subscribeToEmployee(employeeId, observer), [employeeId]),
  );
  return data?.fullName;
}

export function AuditEventRow({ event }: { event: AuditEvent }) {
  const { t } = useTranslation();
  const { action, role, employeeId } = event;
  const time = useDateFormat().formatDateTime(event.createdAt);
  const actorName = useContact(event.actorId)?.fullName;
  const employeeName = useContact(employeeId)?.fullName;

  return (
    <ListRow
      leading={<IconBox {...ICONS[action]} />}
      title={
        <>
          {t(`admin.audit.actions.${action}`, { role: role && t(`admin.roles.${role}.title`) })}
          {employeeId !== null && (
            <TextSpan weight="regular">
              {'\n'}
              {employeeName ?? <ApplicantName employeeId={employeeId} />}
            </TextSpan>
          )}
        </>
      }
      subtitle={actorName ? `${time} · ${actorName}` : time}
    />
  );
}

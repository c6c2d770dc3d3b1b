import { useTranslation } from 'react-i18next';

import { ContactAvatar, useContact } from '@/features/contacts';
import { Avatar, ListRow, RowGroup, Section } from '@/shared/ui';
import { formatBirthDate } from '@domain/birthDates';
import type { InsuranceForm } from '@domain/requests';

interface InsuredPersonsProps extends Pick<InsuranceForm, 'relatives'> {
  employeeId: string;
}

export function InsuredPersons({ employeeId, relatives }: InsuredPersonsProps) {
  const { t } = useTranslation();
  const employee = useContact(employeeId);
  return (
    <Section title={t('requests.insurance.insuredPersons')}>
      <RowGroup>
        <ListRow
          leading={<ContactAvatar contact={employee} size={40} />}
          title={employee?.fullName}
          subtitle={t('requests.insurance.employee')}
        />
        {relatives.map(({ fullName, birthDate }, index) => (
          <ListRow
            key={index}
            leading={<Avatar id={fullName} name={fullName} size={40} />}
            title={fullName}
            subtitle={`${t('common.birthDate')}: ${formatBirthDate(birthDate)}`}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

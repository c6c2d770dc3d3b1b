import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/shared/routes';
import {
  CountRow,
  Header,
  IconBox,
  ListRow,
  OfflineBanner,
  RowGroup,
  Screen,
  ScrollContent,
  Section,
} from '@/shared/ui';

import { countPendingAccounts } from '../api/employeesApi';

export function AdministrationScreen({ navigation }: ScreenProps<'Administration'>) {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('admin.title')} />
      <ScrollContent>
        <OfflineBanner />
        <Section title={t('admin.peopleSection')}>
          <RowGroup>
            <CountRow
              leading={<IconBox name="person-add" tint="amber" />}
              title={t('admin.registrations.title')}
              subtitle={t('admin.registrations.subtitle')}
              fetchCount={countPendingAccounts}
              onPress={() => navigation.navigate('PendingAccounts')}
            />
            <ListRow
              leading={<IconBox name="people" tint="blue" />}
              title={t('admin.employees.title')}
              subtitle={t('admin.employees.subtitle')}
              onPress={() => navigation.navigate('Employees')}
            />
          </RowGroup>
        </Section>
        <Section title={t('profile.settings')}>
          <RowGroup>
            <ListRow
              leading={<IconBox name="business" tint="violet" />}
              title={t('admin.company.title')}
              subtitle={t('admin.company.subtitle')}
              onPress={() => navigation.navigate('CompanySettings')}
            />
            <ListRow
              leading={<IconBox name="medkit" tint="green" />}
              title={t('admin.programs.title')}
              subtitle={t('admin.programs.subtitle')}
              onPress={() => navigation.navigate('InsurancePrograms')}
            />
          </RowGroup>
        </Section>
        <RowGroup>
          <ListRow
            leading={<IconBox name="list" tint="cyan" />}
            title={t('admin.audit.title')}
            subtitle={t('admin.audit.subtitle')}
            onPress={() => navigation.navigate('AuditLog')}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}

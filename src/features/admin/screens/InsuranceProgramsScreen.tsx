import { useTranslation } from 'react-i18next';

import { useLocale } from '@/shared/i18n';
import type { ScreenProps } from '@/shared/routes';
import { useCompany } from '@/shared/session';
import {
  Button,
  EmptyState,
  Footer,
  Header,
  IconBox,
  ListRow,
  OfflineBanner,
  RowGroup,
  Screen,
  ScrollContent,
  SkeletonRows,
} from '@/shared/ui';

export function InsuranceProgramsScreen({ navigation }: ScreenProps<'InsurancePrograms'>) {
  const { t } = useTranslation();
  const locale = useLocale();
  const programs = useCompany()?.insurancePrograms;

  return (
    <Screen>
      <Header title={t('admin.programs.title')} />
      <ScrollContent>
        <OfflineBanner />
        {!programs && <SkeletonRows rowCount={3} />}
        {programs?.length === 0 && (
          <EmptyState
            icon="medkit-outline"
            tint="green"
            title={t('admin.programs.empty.title')}
            description={t('admin.programs.empty.description')}
          />
        )}
        <RowGroup>
          {programs?.map(({ id, name, description }) => (
            <ListRow
              key={id}
              leading={<IconBox name="medkit" tint="green" />}
              title={name[locale]}
              subtitle={description[locale]}
              onPress={() => navigation.navigate('InsuranceProgramForm', { programId: id })}
            />
          ))}
        </RowGroup>
      </ScrollContent>
      <Footer>
        <Button
          label={t('admin.programs.add')}
          icon="add"
          onPress={() => navigation.navigate('InsuranceProgramForm', {})}
        />
      </Footer>
    </Screen>
  );
}

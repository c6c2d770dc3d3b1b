import { useTranslation } from 'react-i18next';

import { useCompany } from '@/shared/session';
import {
  Card,
  EmptyState,
  Header,
  OfflineBanner,
  Screen,
  ScrollContent,
  SkeletonRows,
} from '@/shared/ui';

import { InsuranceForm } from '../components/forms/InsuranceForm';

export function InsuranceFormScreen() {
  const { t } = useTranslation();
  const programs = useCompany()?.insurancePrograms;
  return (
    <Screen>
      <Header title={t('services.insurance.title')} />
      {!programs && (
        <ScrollContent>
          <OfflineBanner />
          <Card>
            <SkeletonRows rowCount={3} />
          </Card>
        </ScrollContent>
      )}
      {programs?.length === 0 && (
        <EmptyState
          icon="medkit-outline"
          tint="green"
          title={t('requests.insurance.noPrograms.title')}
          description={t('requests.insurance.noPrograms.description')}
        />
      )}
      {!!programs?.length && <InsuranceForm programs={programs} />}
    </Screen>
  );
}

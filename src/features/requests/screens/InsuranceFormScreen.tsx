import { useTranslation } from 'react-i18next';

import { useCompany } from '@/shared/session';
import { DetailSkeleton, EmptyState, Header, Screen, ScrollContent } from '@/shared/ui';

import { InsuranceForm } from '../components/forms/InsuranceForm';

export function InsuranceFormScreen() {
  const { t } = useTranslation();
  const programs = useCompany()?.insurancePrograms;
  return (
    <Screen>
      <Header title={t('services.insurance.title')} />
      {!programs && <DetailSkeleton />}
      {programs?.length === 0 && (
        <ScrollContent>
          <EmptyState
            icon="medkit-outline"
            tint="green"
            title={t('requests.insurance.noPrograms.title')}
            description={t('requests.insurance.noPrograms.description')}
          />
        </ScrollContent>
      )}
      {!!programs?.length && <InsuranceForm programs={programs} />}
    </Screen>
  );
}

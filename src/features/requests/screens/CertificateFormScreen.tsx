import { useTranslation } from 'react-i18next';

import { Header, Screen } from '@/shared/ui';

import { CertificateForm } from '../components/forms/CertificateForm';

export function CertificateFormScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header title={t('services.certificate.title')} />
      <CertificateForm />
    </Screen>
  );
}

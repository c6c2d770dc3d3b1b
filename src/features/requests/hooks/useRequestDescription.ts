import { useTranslation } from 'react-i18next';

import { useLocale } from '@/shared/i18n';
import type { ServiceRequest } from '@domain/requests';

/** Returns what was asked, such as "Income certificate" and "2 copies · scan". */
export function useRequestDescription({ type, payload }: ServiceRequest) {
  const { t } = useTranslation();
  const locale = useLocale();

  if (type === 'insurance') {
    return {
      title: t('requests.insurance.title', { program: payload.programName[locale] }),
      details: t('requests.insurance.personCount', { count: payload.relatives.length + 1 }),
    };
  }
  const copies = t('requests.certificate.copyCount', { count: payload.copyCount });
  const delivery = t(`requests.certificate.delivery.${payload.delivery}`).toLowerCase();
  return {
    title: t(`requests.certificate.kinds.${payload.kind}.title`),
    details: `${copies} · ${delivery}`,
  };
}

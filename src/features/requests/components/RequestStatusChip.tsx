import { useTranslation } from 'react-i18next';

import { Chip } from '@/shared/ui';
import type { RequestStatus } from '@domain/requests';

import { STATUS_APPEARANCE } from './appearance';

export function RequestStatusChip({ status }: { status: RequestStatus }) {
  const { t } = useTranslation();
  return <Chip {...STATUS_APPEARANCE[status]} label={t(`requests.status.${status}`)} />;
}

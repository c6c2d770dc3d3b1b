import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/shared/ui';
import { useNow } from '@/shared/useNow';

/** An open request of this age is highlighted. */
const OVERDUE_AGE_DAYS = 3;

export function AgeChip({ createdAt }: { createdAt: number }) {
  const { t } = useTranslation();
  const minutes = Math.max(1, Math.floor((useNow() - createdAt) / millisecondsInMinute));
  const hours = Math.floor(minutes / minutesInHour);
  const days = Math.floor(minutes / minutesInDay);

  function formatAge(): string {
    if (days > 0) return t('requests.queue.ageDays', { count: days });
    if (hours > 0) return t('requests.queue.ageHours', { hours });
    return t('requests.queue.ageMinutes', { minutes });
  }

  const tint = days >= OVERDUE_AGE_DAYS ? 'amber' : 'gray';
  return <Chip icon="time-outline" tint={tint} label={formatAge()} />;
}

import { useMemo } from 'react';

import { getDeviceTimeZone } from '@/shared/i18n';
import { useCompany } from '@/shared/session';
import { useNow } from '@/shared/useNow';
import { getCalendarDate } from '@domain/calendarDates';

/** Today's `YYYY-MM-DD` in the company's time zone; in the device's until the company has loaded. */
export function useCompanyDate(): string {
  const timeZone = useCompany()?.timeZone;
  const now = useNow();
  return useMemo(() => getCalendarDate(now, timeZone ?? getDeviceTimeZone()), [now, timeZone]);
}

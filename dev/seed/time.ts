import { TZDate } from '@date-fns/tz';
import type { Duration } from 'date-fns';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { sub } from 'date-fns/sub';
import { Timestamp } from 'firebase-admin/firestore';

import { COMPANY } from './config';

export function getPastTimestamp(age: Duration): Timestamp {
  return Timestamp.fromMillis(sub(Date.now(), age).getTime());
}

/** Returns a date of birth whose birthday is `dayOffset` days from today in the company's time zone. */
export function getBirthDate(dayOffset: number): string {
  // 1988 is a leap year, so 29 February is valid.
  return format(addDays(TZDate.tz(COMPANY.timeZone), dayOffset), '1988-MM-dd');
}

import { isSameDay } from 'date-fns/isSameDay';

import { useDateFormat } from '@/shared/i18n';
import type { EventDetails } from '@domain/posts';

/** Formats when an event takes place, in the device's time zone. `summary` fits beside its date. */
export function useEventSchedule({ start, end }: EventDetails) {
  const { formatFullDate, formatPattern, formatShortDate, formatTime } = useDateFormat();

  if (isSameDay(start, end)) {
    const times = `${formatTime(start)}–${formatTime(end)}`;
    const summary = `${formatPattern(start, 'EEEE')}, ${times}`;
    return { dates: formatFullDate(start), times, summary };
  }

  const times = [start, end]
    .map((instant) => `${formatShortDate(instant)}, ${formatTime(instant)}`)
    .join(' – ');
  return { dates: `${formatFullDate(start)} – ${formatFullDate(end)}`, times, summary: times };
}

import { isSameDay } from 'date-fns/isSameDay';

import { useDateFormat } from '@/shared/i18n';
import type { EventDetails } from '@domain/posts';

/** Formats when an event takes place, in the device's time zone. `summary` fits beside its date. */
export function useEventSchedule({ start, end }: EventDetails) {
  const { formatDay, formatFullDate, formatPattern, formatShortDate, formatTime } = useDateFormat();

  if (isSameDay(start, end)) {
    const times = `${formatTime(start)}–${formatTime(end)}`;
    const summary = `${formatPattern(start, 'EEEE')}, ${times}`;
    return { dates: formatFullDate(start), times, summary };
  }

  function formatRange(formatDate: (instant: number) => string): string {
    return `${formatDate(start)}, ${formatTime(start)} – ${formatDate(end)}, ${formatTime(end)}`;
  }

  return {
    dates: `${formatDay(start)} – ${formatDay(end)}`,
    times: formatRange((instant) => formatPattern(instant, 'EEEE')),
    summary: formatRange(formatShortDate),
  };
}

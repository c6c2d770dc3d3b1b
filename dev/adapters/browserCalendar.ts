import type { CalendarAdapter } from '@/adapters/types';

/** Records entries in localStorage. Set `calendarPermission` there to "denied" to see that state. */
export const browserCalendar: CalendarAdapter = {
  async addEntry(entry) {
    if (localStorage.getItem('calendarPermission') === 'denied') return 'permissionDenied';
    const entries = JSON.parse(localStorage.getItem('calendarEntries') ?? '[]') as unknown[];
    localStorage.setItem('calendarEntries', JSON.stringify([...entries, entry]));
    return 'added';
  },
};

import { z } from 'zod';

import { createPersistedStore } from '@/shared/storage';

const MAX_STORED_KEYS = 200;

/** The events added to this device's calendar. Write-only access cannot look them up there. */
export const useCalendarEntriesStore = createPersistedStore({
  name: 'calendarEntries',
  version: 1,
  schema: z.object({ entryKeys: z.array(z.string()) }),
  initialState: { entryKeys: [] },
  limitState: ({ entryKeys }) => ({ entryKeys: entryKeys.slice(-MAX_STORED_KEYS) }),
});

export function recordCalendarEntry(entryKey: string): void {
  useCalendarEntriesStore.setState(({ entryKeys }) => ({ entryKeys: [...entryKeys, entryKey] }));
}

import { useState } from 'react';

import { useAction } from '@/shared/data';
import { playHaptic } from '@/shared/feedback';
import { getDeviceTimeZone } from '@/shared/i18n';
import { getServices } from '@/shared/services';
import type { EventDetails, Post } from '@domain/posts';

import { recordCalendarEntry, useCalendarEntriesStore } from '../store/calendarEntriesStore';

/** Adds an event to the device's calendar once; again only if the event has been rescheduled. */
export function useCalendarEntry(post: Post, { start, end, place }: EventDetails) {
  const entryKey = `${post.id}:${start}:${end}`;
  const isAdded = useCalendarEntriesStore(({ entryKeys }) => entryKeys.includes(entryKey));
  const [failure, setFailure] = useState<'permissionDenied' | 'noWritableCalendar'>();

  const { run: addEntry, isRunning: isAdding } = useAction(async () => {
    const result = await getServices().calendar.addEntry({
      title: post.title,
      location: place,
      notes: post.body,
      startDate: new Date(start),
      endDate: new Date(end),
      timeZone: getDeviceTimeZone(),
    });
    setFailure(result === 'added' ? undefined : result);
    if (result !== 'added') return;
    recordCalendarEntry(entryKey);
    playHaptic();
  });

  return { isAdded, isAdding, failure, addEntry };
}

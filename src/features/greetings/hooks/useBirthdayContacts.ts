import { useEffect } from 'react';

import { useActiveContacts } from '@/features/contacts';
import { isBirthday } from '@domain/birthdays';
import { addCalendarDays } from '@domain/calendarDates';

import { useCompanyDate } from './useCompanyDate';
import {
  type BirthdayContact,
  storeUpcomingBirthdays,
  useUpcomingBirthdaysStore,
} from '../store/upcomingBirthdaysStore';

/** The following days are stored too, for the first start of a later day. */
const STORED_DAY_COUNT = 5;

/** The employees whose birthday is today. They are known before the directory has loaded. */
export function useBirthdayContacts(): BirthdayContact[] {
  const directory = useActiveContacts();
  const today = useCompanyDate();

  useEffect(() => {
    if (directory.length === 0) return;
    const dates = Array.from({ length: STORED_DAY_COUNT }, (_, index) =>
      addCalendarDays(today, index),
    );
    storeUpcomingBirthdays(
      dates.flatMap((date) =>
        directory.filter((contact) => isBirthday(contact.birthMonthDay, date)),
      ),
    );
  }, [directory, today]);

  return useUpcomingBirthdaysStore((state) => state.contacts)
    .filter((contact) => isBirthday(contact.birthMonthDay, today))
    .sort((first, second) => first.fullName.localeCompare(second.fullName));
}

import { useMemo } from 'react';

import { type Contact, useActiveContacts } from '@/features/contacts';
import { isBirthday } from '@domain/birthdays';

import { useCompanyDate } from './useCompanyDate';

/** The employees whose birthday is today, from the device's copy of the directory. */
export function useBirthdayContacts(): Contact[] {
  const contacts = useActiveContacts();
  const today = useCompanyDate();
  return useMemo(
    () =>
      contacts
        .filter((contact) => isBirthday(contact.birthMonthDay, today))
        .sort((first, second) => first.fullName.localeCompare(second.fullName)),
    [contacts, today],
  );
}

import { z } from 'zod';

import { createPersistedStore } from '@/shared/storage';
import { employeeSchema } from '@domain/employees';

const MAX_STORED_CONTACTS = 120;

const birthdayContactSchema = employeeSchema.pick({
  id: true,
  fullName: true,
  photoUrl: true,
  birthMonthDay: true,
});
export type BirthdayContact = z.infer<typeof birthdayContactSchema>;

/** The next birthdays, soonest first. Unlike the directory, it is loaded before the first frame. */
export const useUpcomingBirthdaysStore = createPersistedStore({
  name: 'upcomingBirthdays',
  version: 1,
  schema: z.object({ contacts: z.array(birthdayContactSchema) }),
  initialState: { contacts: [] },
});

export function storeUpcomingBirthdays(contacts: BirthdayContact[]): void {
  useUpcomingBirthdaysStore.setState({
    contacts: contacts
      .slice(0, MAX_STORED_CONTACTS)
      .map((contact) => birthdayContactSchema.parse(contact)),
  });
}

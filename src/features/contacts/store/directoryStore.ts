import { z } from 'zod';

import { getCurrentUserId } from '@/shared/session';
import { createPersistedStore } from '@/shared/storage';
import { employeeSchema } from '@domain/employees';

export const contactSchema = employeeSchema.pick({
  id: true,
  email: true,
  fullName: true,
  position: true,
  department: true,
  birthMonthDay: true,
  phone: true,
  photoUrl: true,
  deactivated: true,
  updatedAt: true,
});
export type Contact = z.infer<typeof contactSchema>;

/** Every approved employee, former ones included: their old messages keep their name. */
export const useDirectoryStore = createPersistedStore({
  name: 'directory',
  version: 1,
  isHydrationDeferred: true,
  schema: z.object({
    contactsById: z.record(z.string(), contactSchema),
    /** The newest `updatedAt` received. */
    syncCursor: z.number(),
    /** False until the first download has finished. */
    isComplete: z.boolean(),
  }),
  initialState: { contactsById: {}, syncCursor: 0, isComplete: false },
});

export function mergeContacts(contacts: Contact[]): void {
  const { contactsById, syncCursor } = useDirectoryStore.getState();
  const changedContacts = contacts.filter(
    ({ id, updatedAt }) => contactsById[id]?.updatedAt !== updatedAt,
  );
  if (changedContacts.length === 0) return;

  useDirectoryStore.setState({
    contactsById: {
      ...contactsById,
      ...Object.fromEntries(changedContacts.map((contact) => [contact.id, contact])),
    },
    // The own document can hold a pending write, whose time is an estimate by the device's clock.
    syncCursor: changedContacts
      .filter((contact) => contact.id !== getCurrentUserId())
      .reduce((cursor, contact) => Math.max(cursor, contact.updatedAt), syncCursor),
  });
}

import type { z } from 'zod';
import { create } from 'zustand';

import { addAccountCleanupTask } from '@/shared/accountScope';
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

interface DirectoryState {
  contactsById: Record<string, Contact>;
  /** The newest `updatedAt` received. */
  syncCursor: number;
  /** False until the first download has finished. */
  isComplete: boolean;
}

const EMPTY_DIRECTORY: DirectoryState = { contactsById: {}, syncCursor: 0, isComplete: false };

/** Every approved employee, former ones included: their old messages keep their name. */
export const useDirectoryStore = create(() => EMPTY_DIRECTORY);

addAccountCleanupTask(() => useDirectoryStore.setState(EMPTY_DIRECTORY));

import { useMemo } from 'react';

import type { ListResource } from '@/shared/data';

import { useDirectorySyncState } from './useDirectorySync';
import { type Contact, useDirectoryStore } from '../store/directoryStore';

/** Former employees who can be reactivated: a deleted account, whose name is empty, is not listed. */
export function useDeactivatedContacts(): ListResource<Contact> {
  const { contactsById, isComplete } = useDirectoryStore();
  const contacts = useMemo(
    () =>
      Object.values(contactsById).filter(
        ({ deactivated, fullName }) => deactivated && fullName !== '',
      ),
    [contactsById],
  );
  return { ...useDirectorySyncState(), data: isComplete ? contacts : undefined };
}

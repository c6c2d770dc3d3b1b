import { useCallback, useMemo } from 'react';

import { i18n } from '@/shared/i18n';

import { type ContactIndex, createContactIndex } from '../search/searchContacts';
import { type Contact, useDirectoryStore } from '../store/directoryStore';

const indexByDirectory = new WeakMap<object, ContactIndex<Contact>>();

/** Builds the index once per directory version, however many screens search it. */
function getContactIndex(contactsById: Record<string, Contact>): ContactIndex<Contact> {
  const index =
    indexByDirectory.get(contactsById) ??
    createContactIndex(Object.values(contactsById).filter((contact) => !contact.deactivated));
  indexByDirectory.set(contactsById, index);
  return index;
}

/** A deleted account has an empty name. */
function withDisplayName(contact: Contact | undefined): Contact | undefined {
  return contact?.fullName === ''
    ? { ...contact, fullName: i18n.t('contacts.formerEmployee') }
    : contact;
}

export function useContactIndex(): ContactIndex<Contact> {
  return useDirectoryStore((state) => getContactIndex(state.contactsById));
}

/** Current employees, in no particular order. */
export function useActiveContacts(): Contact[] {
  const contactsById = useDirectoryStore((state) => state.contactsById);
  return useMemo(
    () => Object.values(contactsById).filter((contact) => !contact.deactivated),
    [contactsById],
  );
}

/** A current or former employee; undefined until the directory has loaded. */
export function getContact(employeeId: string): Contact | undefined {
  return withDisplayName(useDirectoryStore.getState().contactsById[employeeId]);
}

/** Like `getContact`; renders again only when this employee changes. */
export function useContact(employeeId: string | null | undefined): Contact | undefined {
  return withDisplayName(
    useDirectoryStore((state) => (employeeId ? state.contactsById[employeeId] : undefined)),
  );
}

/** Like `getContact`; the returned function changes whenever the directory does. */
export function useContactLookup(): typeof getContact {
  const contactsById = useDirectoryStore((state) => state.contactsById);
  return useCallback((employeeId) => withDisplayName(contactsById[employeeId]), [contactsById]);
}

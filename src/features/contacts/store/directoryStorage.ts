import { z } from 'zod';

import { getAccountSignal } from '@/shared/accountScope';
import { getCurrentUserId } from '@/shared/session';
import { createPersistedStore, hydrateOnce } from '@/shared/storage';

import { type Contact, contactSchema, useDirectoryStore } from './directoryStore';

/** One store for each first digit of an id, so that a change rewrites a sixteenth of the directory. */
const shards = Array.from('0123456789abcdef', (idPrefix) => ({
  idPrefix,
  store: createPersistedStore({
    name: `directory.${idPrefix}`,
    version: 1,
    isHydrationDeferred: true,
    schema: z.object({ contacts: z.array(contactSchema) }),
    initialState: { contacts: [] },
  }),
}));

const progressStore = createPersistedStore({
  name: 'directory',
  version: 1,
  schema: z.object({ syncCursor: z.number(), isComplete: z.boolean(), checksum: z.number() }),
  initialState: { syncCursor: 0, isComplete: false, checksum: 0 },
});

function getChecksum(contacts: Contact[]): number {
  return contacts.reduce((sum, { updatedAt }) => (sum + Math.floor(updatedAt)) % 2 ** 48, 0);
}

function indexById(contacts: Contact[]): Record<string, Contact> {
  return Object.fromEntries(contacts.map((contact) => [contact.id, contact]));
}

/** If a shard was lost or not written, the cursor is not restored and the download starts again. */
export async function loadDirectory(): Promise<void> {
  const accountSignal = getAccountSignal();
  for (const { store } of shards) {
    await hydrateOnce(store);
    if (accountSignal.aborted || useDirectoryStore.getState().isComplete) return;
  }

  const contacts = shards.flatMap(({ store }) => store.getState().contacts);
  const { checksum, ...progress } = progressStore.getState();
  useDirectoryStore.setState({
    contactsById: indexById(contacts),
    ...(checksum === getChecksum(contacts) && progress),
  });
}

/** Merges contacts from the server into memory and onto the device. */
export function saveContacts(contacts: Contact[], { isComplete }: { isComplete: boolean }): void {
  const previous = useDirectoryStore.getState();
  const changedContacts = contacts.filter(
    ({ id, updatedAt }) => previous.contactsById[id]?.updatedAt !== updatedAt,
  );
  if (changedContacts.length === 0 && isComplete === previous.isComplete) return;

  const contactsById = { ...previous.contactsById, ...indexById(changedContacts) };
  // The own document can hold a pending write, whose time is an estimate by the device's clock.
  const syncCursor = contacts
    .filter((contact) => contact.id !== getCurrentUserId())
    .reduce((cursor, contact) => Math.max(cursor, contact.updatedAt), previous.syncCursor);
  useDirectoryStore.setState({ contactsById, syncCursor, isComplete });

  const allContacts = Object.values(contactsById);
  for (const { idPrefix, store } of shards) {
    const isInShard = (contact: Contact) => contact.id.startsWith(idPrefix);
    if (changedContacts.some(isInShard))
      store.setState({ contacts: allContacts.filter(isInShard) });
  }
  progressStore.setState({ syncCursor, isComplete, checksum: getChecksum(allContacts) });
}

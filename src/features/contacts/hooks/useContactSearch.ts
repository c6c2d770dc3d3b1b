import { useMemo } from 'react';

import type { ListResource } from '@/shared/data';

import { useContactIndex } from './useContacts';
import { useDirectorySyncState } from './useDirectorySync';
import { searchContacts } from '../search/searchContacts';
import { parseQuery, type SearchQuery } from '../search/searchQuery';
import { type Contact, useDirectoryStore } from '../store/directoryStore';

/** Searches current employees. An empty `queryText` lists all of them by name. */
export function useContactSearch(
  queryText: string,
): ListResource<Contact> & { query: SearchQuery } {
  const index = useContactIndex();
  const isComplete = useDirectoryStore((state) => state.isComplete);
  const syncState = useDirectorySyncState();

  const query = useMemo(() => parseQuery(queryText), [queryText]);
  const contacts = useMemo(() => searchContacts(index, query), [index, query]);
  return { ...syncState, query, data: isComplete || contacts.length > 0 ? contacts : undefined };
}

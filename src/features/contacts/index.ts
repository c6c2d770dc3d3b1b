import { ContactScreen } from './screens/ContactScreen';

export { ContactAvatar, ContactRow } from './components/ContactRow';
export { ContactSummary } from './components/ContactSummary';
export { HighlightedText } from './components/HighlightedText';
export { getContact, useActiveContacts, useContact, useContactLookup } from './hooks/useContacts';
export { useContactSearch } from './hooks/useContactSearch';
export { useDeactivatedContacts } from './hooks/useDeactivatedContacts';
export { useDirectorySync } from './hooks/useDirectorySync';
export { matchesQuery, parseQuery } from './search/searchQuery';
export type { SearchQuery } from './search/searchQuery';
export { ContactListScreen } from './screens/ContactListScreen';
export type { Contact } from './store/directoryStore';

export const contactScreens = { Contact: ContactScreen };

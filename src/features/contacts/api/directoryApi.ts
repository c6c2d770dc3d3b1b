import {
  getDocsFromServer,
  limit,
  orderBy,
  query,
  type QueryDocumentSnapshot,
  startAfter,
  where,
} from 'firebase/firestore';

import {
  createTimestamp,
  getCollectionRef,
  type Observer,
  subscribeToQueryChanges,
  type Unsubscribe,
} from '@/shared/firebase';
import { runRequest } from '@/shared/network';
import { parseDocuments } from '@domain/documents';
import { SYNC_OVERLAP_MS } from '@domain/instants';

import { type Contact, contactSchema } from '../store/directoryStore';

const PAGE_SIZE = 500;

function createChangesQuery(syncCursor: number) {
  return query(
    getCollectionRef('employees'),
    where('approved', '==', true),
    where('updatedAt', '>', createTimestamp(syncCursor - SYNC_OVERLAP_MS)),
    orderBy('updatedAt'),
  );
}

/** `nextPageStart` is undefined on the last page. */
export async function fetchContactPage(
  syncCursor: number,
  pageStart: QueryDocumentSnapshot | undefined,
) {
  const firstPage = query(createChangesQuery(syncCursor), limit(PAGE_SIZE));
  const pageQuery = pageStart ? query(firstPage, startAfter(pageStart)) : firstPage;
  const snapshot = await runRequest(() => getDocsFromServer(pageQuery));
  return {
    contacts: parseDocuments(contactSchema, snapshot),
    nextPageStart: snapshot.docs[PAGE_SIZE - 1],
  };
}

export function subscribeToContactChanges(
  syncCursor: number,
  { next, error }: Observer<Contact[]>,
): Unsubscribe {
  return subscribeToQueryChanges(createChangesQuery(syncCursor), contactSchema, {
    next: ({ changedItems }) => next([...changedItems.values()]),
    error,
  });
}

import {
  type DocumentChange,
  type DocumentReference,
  type DocumentSnapshot,
  onSnapshot,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import type { z } from 'zod';

import { parseDocument, parseOptionalDocument } from '@domain/documents';

import { getAccountSignal } from '../accountScope';

export interface Observer<T> {
  next: (value: T) => void;
  error: (error: unknown) => void;
}

export type Unsubscribe = () => void;

// Without metadata changes, a cached result that the server confirms raises no second snapshot.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** A pending `serverTimestamp()` reads as the device's estimate instead of null. */
function withEstimatedTimestamps(snapshot: DocumentSnapshot) {
  return { id: snapshot.id, data: () => snapshot.data({ serverTimestamps: 'estimate' }) };
}

/** Closes the listener at sign-out, so that a late snapshot reaches no store, and reports a parse failure. */
function startListener<Snapshot>(
  listen: (observer: Observer<Snapshot>) => Unsubscribe,
  observer: Observer<Snapshot>,
): Unsubscribe {
  const accountSignal = getAccountSignal();
  const unsubscribe = listen({
    next(snapshot) {
      try {
        observer.next(snapshot);
      } catch (error) {
        observer.error(error);
      }
    },
    error: observer.error,
  });
  accountSignal.addEventListener('abort', unsubscribe);
  return () => {
    accountSignal.removeEventListener('abort', unsubscribe);
    unsubscribe();
  };
}

/** Emits the document, or null when it does not exist. Snapshots from the SDK's cache are skipped. */
export function subscribeToDocument<T>(
  documentRef: DocumentReference,
  schema: z.ZodType<T>,
  { next, error }: Observer<T | null>,
): Unsubscribe {
  return startListener<DocumentSnapshot>(
    (observer) => onSnapshot(documentRef, LISTEN_OPTIONS, observer),
    {
      next(snapshot) {
        if (snapshot.metadata.fromCache) return;
        next(parseOptionalDocument(schema, withEstimatedTimestamps(snapshot)));
      },
      error,
    },
  );
}

interface QueryChanges<T> {
  /** The added and modified documents by path. The first emission has the whole result. */
  changedItems: Map<string, T>;
  /** Returns the paths of the whole result, in the query's order. */
  getPaths: () => string[];
}

/**
 * Emits what changed since the previous emission. A snapshot from the SDK's cache can be empty or
 * partial, so its changes are held until the server confirms the result.
 */
export function subscribeToQueryChanges<T>(
  query: Query,
  schema: z.ZodType<T>,
  { next, error }: Observer<QueryChanges<T>>,
): Unsubscribe {
  let pendingChanges: DocumentChange[] = [];
  return startListener<QuerySnapshot>((observer) => onSnapshot(query, LISTEN_OPTIONS, observer), {
    next(snapshot) {
      pendingChanges = pendingChanges.concat(snapshot.docChanges());
      if (snapshot.metadata.fromCache) return;

      const changedItems = new Map<string, T>();
      for (const { type, doc } of pendingChanges.splice(0)) {
        if (type === 'removed') changedItems.delete(doc.ref.path);
        else changedItems.set(doc.ref.path, parseDocument(schema, withEstimatedTimestamps(doc)));
      }
      next({ changedItems, getPaths: () => snapshot.docs.map((document) => document.ref.path) });
    },
    error,
  });
}

/** Emits the query's whole result. An unchanged document keeps its object, so its row can skip rendering. */
export function subscribeToQuery<T>(
  query: Query,
  schema: z.ZodType<T>,
  { next, error }: Observer<T[]>,
): Unsubscribe {
  let itemsByPath = new Map<string, T>();
  return subscribeToQueryChanges(query, schema, {
    next({ changedItems, getPaths }) {
      const previousItems = itemsByPath;
      itemsByPath = new Map();
      for (const path of getPaths()) {
        const item = changedItems.get(path) ?? previousItems.get(path);
        if (item) itemsByPath.set(path, item);
      }
      next([...itemsByPath.values()]);
    },
    error,
  });
}

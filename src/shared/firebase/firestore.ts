import { collection, doc, getCountFromServer, type Query, Timestamp } from 'firebase/firestore';

import { getTimestampFields } from '@domain/instants';

import { runRequest } from '../network';
import { getServices } from '../services';

export function getDocumentRef(path: string) {
  return doc(getServices().db, path);
}

export function getCollectionRef(path: string) {
  return collection(getServices().db, path);
}

/** Unlike `Timestamp.fromMillis`, restores the microseconds of `instant` exactly. */
export function createTimestamp(instant: number): Timestamp {
  const { seconds, nanoseconds } = getTimestampFields(instant);
  return new Timestamp(seconds, nanoseconds);
}

export async function countDocuments(query: Query): Promise<number> {
  return (await runRequest(() => getCountFromServer(query))).data().count;
}

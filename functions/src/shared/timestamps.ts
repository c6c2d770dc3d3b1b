import { Timestamp } from 'firebase-admin/firestore';

import { getTimestampFields } from '@domain/instants';

/** Unlike `Timestamp.fromMillis`, restores the microseconds of `instant` exactly. */
export function createTimestamp(instant: number): Timestamp {
  const { seconds, nanoseconds } = getTimestampFields(instant);
  return new Timestamp(seconds, nanoseconds);
}

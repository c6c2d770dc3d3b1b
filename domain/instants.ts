import { z } from 'zod';

/** A server timestamp is the request's time, not the commit's, so a sync on `updatedAt` resumes this much earlier. */
export const SYNC_OVERLAP_MS = 60_000;

interface TimestampFields {
  seconds: number;
  nanoseconds: number;
}

function isTimestamp(value: unknown): value is TimestampFields {
  return typeof value === 'object' && value !== null && 'nanoseconds' in value;
}

/**
 * An instant is epoch milliseconds whose fraction holds Firestore's microseconds. The schema reads
 * a Firestore `Timestamp` and a persisted number alike. `new Date(instant)` drops the fraction.
 */
export const instantSchema = z.preprocess(
  (value) => (isTimestamp(value) ? value.seconds * 1e3 + value.nanoseconds / 1e6 : value),
  z.number(),
);

export function getTimestampFields(instant: number): TimestampFields {
  const microseconds = Math.round(instant * 1e3);
  const seconds = Math.floor(microseconds / 1e6);
  return { seconds, nanoseconds: (microseconds - seconds * 1e6) * 1e3 };
}

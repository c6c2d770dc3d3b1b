import { type Firestore, Timestamp, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { parseOptionalDocument } from '@domain/documents';
import type { ErrorReason } from '@domain/errors';
import { instantSchema } from '@domain/instants';

import { createError } from './errors';

const rateWindowSchema = z.object({ callCount: z.number(), expiresAt: instantSchema });

export interface RateLimit {
  name: string;
  maxCallCount: number;
  windowMs: number;
  reason: ErrorReason;
}

/**
 * Counts one call of `subjectId`, or throws when its window is full. It reads and then writes, so
 * call it after the transaction's other reads and before its other writes.
 */
export async function consumeRateLimit(
  db: Firestore,
  transaction: Transaction,
  { name, maxCallCount, windowMs, reason }: RateLimit,
  subjectId: string,
): Promise<void> {
  const windowRef = db.collection('rateLimits').doc(`${name}-${subjectId}`);
  const storedWindow = parseOptionalDocument(rateWindowSchema, await transaction.get(windowRef));
  const { callCount, expiresAt } =
    storedWindow && storedWindow.expiresAt > Date.now()
      ? storedWindow
      : { callCount: 0, expiresAt: Date.now() + windowMs };

  if (callCount >= maxCallCount) {
    const message = `Rate limit exceeded: name=${name}, maxCallCount=${maxCallCount}`;
    throw createError('resource-exhausted', reason, message);
  }
  transaction.set(windowRef, {
    callCount: callCount + 1,
    expiresAt: Timestamp.fromMillis(expiresAt),
  });
}

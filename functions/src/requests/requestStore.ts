import { randomUUID } from 'node:crypto';

import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { parseOptionalDocument } from '@domain/documents';
import { requestSchema, type ServiceRequest } from '@domain/requests';
import type { RequestStep } from '@domain/requestTransitions';

import type { CallerContext } from '../shared/callable';

export function getRequestRef(db: Firestore, requestId: string) {
  return db.collection('requests').doc(requestId);
}

export async function findRequest(
  db: Firestore,
  transaction: Transaction,
  requestId: string,
): Promise<ServiceRequest | null> {
  return parseOptionalDocument(requestSchema, await transaction.get(getRequestRef(db, requestId)));
}

export function addRequestEvents(
  { db, caller }: CallerContext,
  transaction: Transaction,
  requestId: string,
  steps: RequestStep[],
): void {
  for (const step of steps) {
    transaction.create(getRequestRef(db, requestId).collection('events').doc(randomUUID()), {
      ...step,
      requestId,
      actorId: caller.id,
      at: FieldValue.serverTimestamp(),
    });
  }
}

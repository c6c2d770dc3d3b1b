import { randomUUID } from 'node:crypto';

import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { AuditEvent } from '@domain/auditEvents';

import type { CallerContext } from '../shared/callable';

type AuditEventFields = Pick<AuditEvent, 'action'> &
  Partial<Pick<AuditEvent, 'employeeId' | 'role'>>;

/** Records an admin action in the transaction that performs it. */
export function addAuditEvent(
  { db, caller }: CallerContext,
  transaction: Transaction,
  { action, employeeId = null, role = null }: AuditEventFields,
): void {
  transaction.create(db.collection('auditEvents').doc(randomUUID()), {
    action,
    employeeId,
    role,
    actorId: caller.id,
    createdAt: FieldValue.serverTimestamp(),
  });
}

import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { getAccountStatus } from '@domain/access';
import { parseDocuments } from '@domain/documents';
import { type Employee, employeeSchema } from '@domain/employees';

import { createError } from '../shared/errors';

/** Reads every admin in the transaction, so two admins cannot remove each other at once. */
export async function assertNotLastAdmin(
  db: Firestore,
  transaction: Transaction,
  employee: Employee,
): Promise<void> {
  if (!employee.roles.includes('admin')) return;
  const snapshot = await transaction.get(
    db.collection('employees').where('roles', 'array-contains', 'admin'),
  );
  const hasOtherAdmin = parseDocuments(employeeSchema, snapshot).some(
    (admin) => admin.id !== employee.id && getAccountStatus(admin) === 'active',
  );
  if (!hasOtherAdmin) {
    throw createError(
      'failed-precondition',
      'lastAdmin',
      `No other active admin: employeeId=${employee.id}`,
    );
  }
}

import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { parseOptionalDocument } from '@domain/documents';
import { type Employee, employeeSchema } from '@domain/employees';

import { createNotFoundError } from '../shared/errors';

/** Returns an active or deactivated employee; throws for a missing, unapproved or deleted one. */
export function requireApprovedEmployee(snapshot: DocumentSnapshot): Employee {
  const employee = parseOptionalDocument(employeeSchema, snapshot);
  if (!employee?.approved || employee.deleted) throw createNotFoundError(snapshot.ref.path);
  return employee;
}

import type { Firestore } from 'firebase-admin/firestore';

import { parseOptionalDocument } from '@domain/documents';
import { type Employee, employeeSchema } from '@domain/employees';

export function getEmployeeRef(db: Firestore, employeeId: string) {
  return db.collection('employees').doc(employeeId);
}

export function getPrivateProfileRef(db: Firestore, employeeId: string) {
  return getEmployeeRef(db, employeeId).collection('private').doc('profile');
}

export async function findEmployee(db: Firestore, employeeId: string): Promise<Employee | null> {
  return parseOptionalDocument(employeeSchema, await getEmployeeRef(db, employeeId).get());
}

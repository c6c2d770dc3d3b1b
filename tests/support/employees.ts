import { randomUUID } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import { getCustomClaims } from '@domain/access';
import type { Employee, Role } from '@domain/employees';

import { db, services } from './backend';
import { getBirthDate } from '../../dev/seed/time';
import { type EmployeeFields, writeEmployee } from '../../dev/seed/writeEmployee';

export const EMPLOYEE_NAME = 'Emma Clarke';

export type TestEmployee = Employee & { password: string };

export function createTestEmail() {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

/** Creates an approved employee who can sign in. `role` is granted in addition to `employee`. */
export async function createTestEmployee({
  role,
  ...fields
}: Partial<EmployeeFields> & { role?: Role } = {}): Promise<TestEmployee> {
  const password = randomUUID();
  const employee = await writeEmployee(services, {
    id: randomUUID(),
    email: createTestEmail(),
    fullName: EMPLOYEE_NAME,
    position: 'Analyst',
    department: 'Logistics',
    birthDate: getBirthDate(100),
    roles: role && role !== 'employee' ? ['employee', role] : ['employee'],
    ...fields,
    password,
  });
  return { ...employee, password };
}

/** The ID token claims that `employee` would get by signing in now, with the state it was created in. */
export function getTokenClaims(employee: Employee) {
  return { ...getCustomClaims(employee), auth_time: Math.floor(Date.now() / 1000) };
}

export async function updateEmployee(employee: Employee, fields: Partial<Employee>) {
  await db
    .doc(`employees/${employee.id}`)
    .update({ ...fields, updatedAt: FieldValue.serverTimestamp() });
}

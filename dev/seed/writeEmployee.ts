import { Timestamp } from 'firebase-admin/firestore';

import { getCustomClaims } from '@domain/access';
import { getMonthDay } from '@domain/birthDates';
import { type Employee, employeeSchema } from '@domain/employees';
import { createPrivateProfile } from '@domain/privateProfile';
import { getAccountRef } from '@functions/auth/accounts';
import { getEmployeeRef, getPrivateProfileRef } from '@functions/shared/employees';

import type { AdminServices } from '../adminServices';

export type EmployeeFields = Partial<Omit<Employee, 'createdAt' | 'updatedAt' | 'birthMonthDay'>> &
  Pick<Employee, 'id' | 'email' | 'fullName' | 'position' | 'department'> & {
    birthDate: string;
    password?: string;
    createdAt?: Timestamp;
  };

export function createEmployeeDocument({
  birthDate,
  createdAt = Timestamp.now(),
  ...fields
}: Omit<EmployeeFields, 'id' | 'password'>) {
  return {
    phone: null,
    photoUrl: null,
    roles: ['employee'],
    approved: true,
    declined: false,
    deactivated: false,
    deleted: false,
    locale: 'en',
    tokensValidAfter: 0,
    ...fields,
    birthMonthDay: getMonthDay(birthDate),
    createdAt,
    updatedAt: createdAt,
  };
}

/** Writes everything that registration and approval would: the documents, the Auth user and its claims. */
export async function writeEmployee(
  { db, auth }: AdminServices,
  { id, password, ...fields }: EmployeeFields,
): Promise<Employee> {
  const document = createEmployeeDocument(fields);
  const employee = employeeSchema.parse({ ...document, id });
  const { email } = employee;

  const { users } = await auth.getUsers([{ uid: id }]);
  if (users.length === 0) await auth.createUser({ uid: id, email, password, emailVerified: true });
  await auth.setCustomUserClaims(id, getCustomClaims(employee));

  await db
    .batch()
    .set(getAccountRef(db, email), { uid: id, email })
    .set(getEmployeeRef(db, id), document)
    .set(getPrivateProfileRef(db, id), createPrivateProfile(fields.birthDate))
    .commit();
  return employee;
}

import { limit, orderBy, query, where } from 'firebase/firestore';

import {
  countDocuments,
  createCallable,
  getCollectionRef,
  getDocumentRef,
  type Observer,
  subscribeToDocument,
  subscribeToQuery,
  type Unsubscribe,
} from '@/shared/firebase';
import {
  type EmployeeTarget,
  grantableRoleSchema,
  REVIEW_MAX_ACCOUNTS,
  type ReviewAccountsInput,
  type SetDeactivatedInput,
  type SetRoleInput,
  type UpdateEmployeeInput,
} from '@domain/admin';
import { type Employee, type EmployeeDetails, employeeSchema } from '@domain/employees';

export const getEmployeeDetails = createCallable<EmployeeTarget, EmployeeDetails>(
  'getEmployeeDetails',
);
export const updateEmployee = createCallable<UpdateEmployeeInput>('updateEmployee');
export const setRole = createCallable<SetRoleInput>('setRole');
export const setDeactivated = createCallable<SetDeactivatedInput>('setDeactivated');
const reviewAccountBatch = createCallable<ReviewAccountsInput>('reviewAccounts');

export async function reviewAccounts({
  employeeIds,
  decision,
}: ReviewAccountsInput): Promise<void> {
  for (let offset = 0; offset < employeeIds.length; offset += REVIEW_MAX_ACCOUNTS) {
    await reviewAccountBatch({
      employeeIds: employeeIds.slice(offset, offset + REVIEW_MAX_ACCOUNTS),
      decision,
    });
  }
}

function createRegistrationsQuery(isDeclined: boolean) {
  return query(
    getCollectionRef('employees'),
    where('approved', '==', false),
    where('declined', '==', isDeclined),
    orderBy('createdAt'),
  );
}

export function countPendingAccounts(): Promise<number> {
  return countDocuments(createRegistrationsQuery(false));
}

export function subscribeToRegistrations(
  isDeclined: boolean,
  limitCount: number,
  observer: Observer<Employee[]>,
): Unsubscribe {
  return subscribeToQuery(
    query(createRegistrationsQuery(isDeclined), limit(limitCount)),
    employeeSchema,
    observer,
  );
}

export function subscribeToEmployee(
  employeeId: string,
  observer: Observer<Employee | null>,
): Unsubscribe {
  return subscribeToDocument(getDocumentRef(`employees/${employeeId}`), employeeSchema, {
    next: (employee) => observer.next(employee?.deleted ? null : employee),
    error: observer.error,
  });
}

export function subscribeToRoleHolders(observer: Observer<Employee[]>): Unsubscribe {
  const holders = query(
    getCollectionRef('employees'),
    where('roles', 'array-contains-any', grantableRoleSchema.options),
  );
  return subscribeToQuery(holders, employeeSchema, observer);
}

import { isDeepStrictEqual } from 'node:util';

import { getCustomClaims } from '@domain/access';

import { findEmployee } from '../shared/employees';
import type { Services } from '../shared/services';

/**
 * Copies an employee's approval and roles to their custom claims. Auth has no transactions, so it
 * reads the document again after each write: a concurrent call may have been overwritten.
 */
export async function syncCustomClaims(
  { db, auth }: Pick<Services, 'db' | 'auth'>,
  employeeId: string,
): Promise<void> {
  let writtenClaims;
  for (;;) {
    const employee = await findEmployee(db, employeeId);
    if (!employee || employee.deleted) return;
    const claims = getCustomClaims(employee);
    if (isDeepStrictEqual(claims, writtenClaims)) return;
    await auth.setCustomUserClaims(employeeId, claims);
    writtenClaims = claims;
  }
}

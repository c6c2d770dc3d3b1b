import type { Firestore } from 'firebase-admin/firestore';

import { accessClaimsSchema, hasRole, isTokenRevoked } from '@domain/access';
import type { Employee, Role } from '@domain/employees';

import { findEmployee } from './employees';
import { createError, createPermissionError } from './errors';

const RECENT_SIGN_IN_SECONDS = 15 * 60;

/** The claims of a verified ID token. */
export interface IdToken {
  uid: string;
  auth_time: number;
}

export function requireToken(token: IdToken | undefined): IdToken {
  if (!token) throw createError('unauthenticated', 'permissionDenied', 'ID token is missing');
  return token;
}

function assertRecentSignIn(token: IdToken): void {
  if (Date.now() / 1000 - token.auth_time > RECENT_SIGN_IN_SECONDS) {
    throw createError(
      'failed-precondition',
      'recentSignInRequired',
      `auth_time is older than ${RECENT_SIGN_IN_SECONDS} seconds`,
    );
  }
}

/** Returns the caller's employee document, or throws unless the caller has `role`. */
export async function authorizeCaller(
  db: Firestore,
  token: IdToken,
  role: Role,
): Promise<Employee> {
  const employee = await findEmployee(db, token.uid);
  if (!employee || !hasRole(accessClaimsSchema.parse(token), employee, role)) {
    throw createPermissionError(`Caller lacks access: requiredRole=${role}`);
  }
  return employee;
}

/** Returns the document of a caller who has just signed in and is not deactivated. Approval is not required. */
export async function authorizeAccountOwner(
  db: Firestore,
  optionalToken: IdToken | undefined,
): Promise<Employee> {
  const token = requireToken(optionalToken);
  const employee = await findEmployee(db, token.uid);
  if (
    !employee ||
    employee.deactivated ||
    isTokenRevoked(accessClaimsSchema.parse(token), employee)
  ) {
    throw createPermissionError(
      'The caller is unregistered or deactivated, or the token is revoked',
    );
  }
  assertRecentSignIn(token);
  return employee;
}

import { z } from 'zod';

import { type Employee, type Role, roleSchema } from './employees';

/** The ID token fields that decide access. */
export const accessClaimsSchema = z.object({
  approved: z.boolean().default(false),
  roles: z.array(roleSchema).default([]),
  auth_time: z.number(),
});
export type AccessClaims = z.infer<typeof accessClaimsSchema>;

export type AccountStatus = 'pending' | 'declined' | 'deactivated' | 'active';

type AccountFields = Pick<Employee, 'approved' | 'declined' | 'deactivated' | 'roles'>;

export function getAccountStatus(employee: AccountFields): AccountStatus {
  if (employee.deactivated) return 'deactivated';
  if (employee.approved) return 'active';
  return employee.declined ? 'declined' : 'pending';
}

/** The custom claims that belong to an employee document. */
export function getCustomClaims(employee: AccountFields): Omit<AccessClaims, 'auth_time'> {
  const approved = getAccountStatus(employee) === 'active';
  return { approved, roles: approved ? employee.roles : [] };
}

export function areClaimsCurrent(claims: AccessClaims, employee: Employee): boolean {
  const { approved, roles } = getCustomClaims(employee);
  return claims.approved === approved && claims.roles.join() === roles.join();
}

export function isTokenRevoked(claims: AccessClaims, employee: Employee): boolean {
  return claims.auth_time < employee.tokensValidAfter;
}

/** A role needs the claim and the live document, so revocation does not wait for token expiry. */
export function hasRole(claims: AccessClaims, employee: Employee, role: Role): boolean {
  return (
    claims.approved &&
    claims.roles.includes(role) &&
    getCustomClaims(employee).roles.includes(role) &&
    !isTokenRevoked(claims, employee)
  );
}

import { getUnixTime } from 'date-fns/getUnixTime';

import { accessClaimsSchema, isTokenRevoked } from '@domain/access';
import { type PasswordSetResult, setPasswordSchema } from '@domain/accounts';

import { assertRecentSignIn, requireToken } from '../shared/authorization';
import { definePublicCallable } from '../shared/callable';
import { findEmployee, getEmployeeRef } from '../shared/employees';
import { createPermissionError } from '../shared/errors';

/**
 * Replaces the password and ends every existing sign-in. The caller has signed in recently, with a
 * mailed code (forgotten password) or with the current password (password change).
 */
export const setPassword = definePublicCallable(
  setPasswordSchema,
  async ({ db, auth, token: optionalToken }, { password }): Promise<PasswordSetResult> => {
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

    const tokensValidAfter = getUnixTime(Date.now());
    await auth.updateUser(employee.id, { password });
    await getEmployeeRef(db, employee.id).update({ tokensValidAfter });
    await auth.revokeRefreshTokens(employee.id);
    return { email: employee.email };
  },
);

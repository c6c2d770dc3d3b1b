import { getUnixTime } from 'date-fns/getUnixTime';

import { type PasswordSetResult, setPasswordSchema } from '@domain/accounts';

import { authorizeAccountOwner } from '../shared/authorization';
import { definePublicCallable } from '../shared/callable';
import { getEmployeeRef } from '../shared/employees';

/**
 * Replaces the password and ends every existing sign-in. The caller has signed in recently, with a
 * mailed code (forgotten password) or with the current password (password change).
 */
export const setPassword = definePublicCallable(
  setPasswordSchema,
  async ({ db, auth, token }, { password }): Promise<PasswordSetResult> => {
    const employee = await authorizeAccountOwner(db, token);
    const tokensValidAfter = getUnixTime(Date.now());
    await auth.updateUser(employee.id, { password });
    await getEmployeeRef(db, employee.id).update({ tokensValidAfter });
    await auth.revokeRefreshTokens(employee.id);
    return { email: employee.email };
  },
);

import { FieldValue } from 'firebase-admin/firestore';

import { completeRegistrationSchema, type PasswordSetResult } from '@domain/accounts';
import { getMonthDay } from '@domain/birthDates';
import { createPrivateProfile } from '@domain/privateProfile';

import { findVerifiedEmail } from './accounts';
import { requireToken } from '../shared/authorization';
import { definePublicCallable } from '../shared/callable';
import { getEmployeeRef, getPrivateProfileRef } from '../shared/employees';
import { createPermissionError } from '../shared/errors';

/** Stores the profile and the first password of a uid that `verifyCode` issued. */
export const completeRegistration = definePublicCallable(
  completeRegistrationSchema,
  async ({ db, auth, token }, { password, birthDate, ...details }): Promise<PasswordSetResult> => {
    const { uid } = requireToken(token);
    const email = await findVerifiedEmail(db, uid);
    if (!email) throw createPermissionError('The caller has no account issued by verifyCode');

    // A retry changes nothing: only setPassword, with its own checks, replaces a password.
    const employeeRef = getEmployeeRef(db, uid);
    if ((await employeeRef.get()).exists) return { email };

    await auth.updateUser(uid, { password });
    await db.runTransaction(async (transaction) => {
      if ((await transaction.get(employeeRef)).exists) return;
      transaction.set(getPrivateProfileRef(db, uid), createPrivateProfile(birthDate));
      transaction.create(employeeRef, {
        ...details,
        email,
        birthMonthDay: getMonthDay(birthDate),
        phone: null,
        photoUrl: null,
        roles: ['employee'],
        approved: false,
        declined: false,
        deactivated: false,
        deleted: false,
        tokensValidAfter: 0,
        createdAt: FieldValue.serverTimestamp(),
        updatedAt: FieldValue.serverTimestamp(),
      });
    });
    return { email };
  },
);

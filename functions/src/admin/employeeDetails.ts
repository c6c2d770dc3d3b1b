import { FieldValue } from 'firebase-admin/firestore';

import { employeeTargetSchema, updateEmployeeSchema } from '@domain/admin';
import { getMonthDay } from '@domain/birthDates';
import { parseDocument } from '@domain/documents';
import type { EmployeeDetails } from '@domain/employees';
import { privateProfileSchema } from '@domain/privateProfile';

import { addAuditEvent } from './auditLog';
import { requireApprovedEmployee } from './requireApprovedEmployee';
import { defineCallable } from '../shared/callable';
import { getEmployeeRef, getPrivateProfileRef } from '../shared/employees';

/** A callable, because the private profile that holds `birthDate` also holds the employee's settings. */
export const getEmployeeDetails = defineCallable(
  { role: 'admin', schema: employeeTargetSchema },
  async ({ db }, { employeeId }): Promise<EmployeeDetails> => {
    const { fullName, position, department } = requireApprovedEmployee(
      await getEmployeeRef(db, employeeId).get(),
    );
    const { birthDate } = parseDocument(
      privateProfileSchema,
      await getPrivateProfileRef(db, employeeId).get(),
    );
    return { fullName, position, department, birthDate };
  },
);

export const updateEmployee = defineCallable(
  { role: 'admin', schema: updateEmployeeSchema },
  (context, { employeeId, birthDate, ...details }) =>
    context.db.runTransaction(async (transaction) => {
      const employeeRef = getEmployeeRef(context.db, employeeId);
      requireApprovedEmployee(await transaction.get(employeeRef));

      transaction.update(employeeRef, {
        ...details,
        birthMonthDay: getMonthDay(birthDate),
        updatedAt: FieldValue.serverTimestamp(),
      });
      transaction.update(getPrivateProfileRef(context.db, employeeId), { birthDate });
      addAuditEvent(context, transaction, { action: 'updateEmployee', employeeId });
    }),
);

import { FieldValue } from 'firebase-admin/firestore';

import { setRoleSchema } from '@domain/admin';

import { addAuditEvent } from './auditLog';
import { syncCustomClaims } from './claims';
import { assertNotLastAdmin } from './lastAdmin';
import { requireApprovedEmployee } from './requireApprovedEmployee';
import { defineCallable } from '../shared/callable';
import { getEmployeeRef } from '../shared/employees';

export const setRole = defineCallable(
  { role: 'admin', schema: setRoleSchema },
  async (context, { employeeId, role, isGranted }) => {
    const { db } = context;
    await db.runTransaction(async (transaction) => {
      const employeeRef = getEmployeeRef(db, employeeId);
      const employee = requireApprovedEmployee(await transaction.get(employeeRef));
      if (employee.roles.includes(role) === isGranted) return;
      if (role === 'admin') await assertNotLastAdmin(db, transaction, employee);

      transaction.update(employeeRef, {
        roles: isGranted ? FieldValue.arrayUnion(role) : FieldValue.arrayRemove(role),
        updatedAt: FieldValue.serverTimestamp(),
      });
      addAuditEvent(context, transaction, {
        action: isGranted ? 'grantRole' : 'revokeRole',
        employeeId,
        role,
      });
    });
    await syncCustomClaims(context, employeeId);
  },
);

import { FieldValue } from 'firebase-admin/firestore';

import { setDeactivatedSchema } from '@domain/admin';

import { leaveAllGroups } from '../chats';
import { deleteDeviceTokens } from '../notifications';
import { addAuditEvent } from './auditLog';
import { syncCustomClaims } from './claims';
import { assertNotLastAdmin } from './lastAdmin';
import { requireApprovedEmployee } from './requireApprovedEmployee';
import { defineCallable } from '../shared/callable';
import { getEmployeeRef } from '../shared/employees';

/**
 * The document ends access at once. The sign-in itself stays valid, so that the employee's phone
 * can read that document and clear its cache.
 */
export const setDeactivated = defineCallable(
  { role: 'admin', schema: setDeactivatedSchema },
  async (context, { employeeId, deactivated }) => {
    const { db } = context;
    await db.runTransaction(async (transaction) => {
      const employeeRef = getEmployeeRef(db, employeeId);
      const employee = requireApprovedEmployee(await transaction.get(employeeRef));
      if (employee.deactivated === deactivated) return;
      if (deactivated) await assertNotLastAdmin(db, transaction, employee);

      transaction.update(employeeRef, { deactivated, updatedAt: FieldValue.serverTimestamp() });
      addAuditEvent(context, transaction, {
        action: deactivated ? 'deactivate' : 'reactivate',
        employeeId,
      });
    });

    await syncCustomClaims(context, employeeId);
    if (deactivated)
      await Promise.all([deleteDeviceTokens(db, employeeId), leaveAllGroups(context, employeeId)]);
  },
);

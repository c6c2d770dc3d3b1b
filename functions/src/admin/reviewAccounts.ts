import { FieldValue } from 'firebase-admin/firestore';

import { type ReviewAccountsInput, reviewAccountsSchema } from '@domain/admin';
import { parseOptionalDocument } from '@domain/documents';
import { employeeSchema } from '@domain/employees';

import { addInboxNotification, sendNotification } from '../notifications';
import { addAuditEvent } from './auditLog';
import { syncCustomClaims } from './claims';
import { type CallerContext, defineCallable } from '../shared/callable';
import { getEmployeeRef } from '../shared/employees';

async function reviewAccount(
  context: CallerContext,
  employeeId: string,
  decision: ReviewAccountsInput['decision'],
): Promise<void> {
  const { db } = context;
  const approved = decision === 'approve';
  const notification = { type: 'accountApproved', targetId: employeeId } as const;

  const isChanged = await db.runTransaction(async (transaction) => {
    const employeeRef = getEmployeeRef(db, employeeId);
    const employee = parseOptionalDocument(employeeSchema, await transaction.get(employeeRef));
    if (!employee || employee.approved || (employee.declined && !approved)) return false;

    transaction.update(employeeRef, {
      approved,
      declined: !approved,
      updatedAt: FieldValue.serverTimestamp(),
    });
    addAuditEvent(context, transaction, { action: decision, employeeId });
    if (approved) addInboxNotification(db, transaction, employeeId, notification);
    return true;
  });

  await syncCustomClaims(context, employeeId);
  if (isChanged && approved) await sendNotification(context, [employeeId], notification);
}

/** Approves or declines registrations. An approved account is skipped; a declined one can be approved. */
export const reviewAccounts = defineCallable(
  { role: 'admin', schema: reviewAccountsSchema },
  async (context, { employeeIds, decision }) => {
    await Promise.all(
      employeeIds.map((employeeId) => reviewAccount(context, employeeId, decision)),
    );
  },
);

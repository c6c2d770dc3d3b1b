import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { type NotificationContent, REQUEST_NOTIFICATION_TYPES } from '@domain/notifications';
import type { ServiceRequest } from '@domain/requests';
import { getTransitionSteps, type RequestStep } from '@domain/requestTransitions';

import { addInboxNotification, sendNotification } from '../notifications';
import { addRequestEvents, findRequest, getRequestRef } from './requestStore';
import type { CallerContext } from '../shared/callable';
import { createError, createNotFoundError } from '../shared/errors';

type RequestChanges = Pick<ServiceRequest, 'status'> &
  Partial<Pick<ServiceRequest, 'assigneeId' | 'hrComment' | 'documentUrl' | 'documentInfo'>>;

function getNotifications(requestId: string, steps: RequestStep[]): NotificationContent[] {
  return steps.flatMap(({ toStatus }) => {
    const type = REQUEST_NOTIFICATION_TYPES[toStatus];
    return type ? { type, targetId: requestId } : [];
  });
}

/**
 * Applies the result of `getChanges` in one transaction, with a RequestEvent for each status step,
 * and then notifies the owner of each step in order.
 */
export async function changeRequest(
  context: CallerContext,
  requestId: string,
  getChanges: (request: ServiceRequest, transaction: Transaction) => Promise<RequestChanges>,
): Promise<void> {
  const { db, caller } = context;
  const requestRef = getRequestRef(db, requestId);

  const committed = await db.runTransaction(async (transaction) => {
    const request = await findRequest(db, transaction, requestId);
    if (!request) throw createNotFoundError(requestRef.path);

    const changes = await getChanges(request, transaction);
    const steps = getTransitionSteps(request.status, changes.status);
    if (!steps) {
      const message = `Invalid status transition: requestId=${requestId}, from=${request.status}, to=${changes.status}`;
      throw createError('failed-precondition', 'requestChanged', message);
    }

    transaction.update(requestRef, {
      ...changes,
      revision: request.revision + 1,
      updatedById: caller.id,
      updatedAt: FieldValue.serverTimestamp(),
    });
    addRequestEvents(context, transaction, requestId, steps);

    const notifications = getNotifications(requestId, steps);
    const lastNotification = notifications.at(-1);
    if (lastNotification) {
      addInboxNotification(db, transaction, request.employeeId, lastNotification);
    }
    return { ownerId: request.employeeId, notifications };
  });

  for (const notification of committed.notifications) {
    await sendNotification(context, [committed.ownerId], notification);
  }
}

import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { deriveId } from '@domain/ids';
import type { NotificationContent } from '@domain/notifications';

import { getEmployeeRef } from '../shared/employees';

/** The inbox holds one document per target, so a request's newest status replaces the previous one. */
export function getInboxNotificationRef(db: Firestore, recipientId: string, targetId: string) {
  return getEmployeeRef(db, recipientId)
    .collection('notifications')
    .doc(deriveId('notification', targetId));
}

/** Writes the inbox document in the transaction of the change that it reports. */
export function addInboxNotification(
  db: Firestore,
  transaction: Transaction,
  recipientId: string,
  content: NotificationContent,
): void {
  transaction.set(getInboxNotificationRef(db, recipientId, content.targetId), {
    ...content,
    createdAt: FieldValue.serverTimestamp(),
    readAt: null,
  });
}

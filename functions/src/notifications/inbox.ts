import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { deriveId } from '@domain/ids';
import type { NotificationContent } from '@domain/notifications';

import { getEmployeeRef } from '../shared/employees';

/**
 * Writes the inbox document in the transaction of the change that it reports. The inbox holds one
 * document per target, so a request's newest status replaces the previous one.
 */
export function addInboxNotification(
  db: Firestore,
  transaction: Transaction,
  recipientId: string,
  content: NotificationContent,
): void {
  const notificationRef = getEmployeeRef(db, recipientId)
    .collection('notifications')
    .doc(deriveId('notification', content.targetId));
  transaction.set(notificationRef, {
    ...content,
    createdAt: FieldValue.serverTimestamp(),
    readAt: null,
  });
}

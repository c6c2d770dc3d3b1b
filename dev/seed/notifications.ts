import type { QueryDocumentSnapshot, Timestamp } from 'firebase-admin/firestore';

import { type NotificationContent, REQUEST_NOTIFICATION_TYPES } from '@domain/notifications';
import type { RequestStatus } from '@domain/requests';
import { getInboxNotificationRef } from '@functions/notifications/inbox';
import { findEmployee } from '@functions/shared/employees';

import type { AdminServices } from '../adminServices';
import { getPastTimestamp } from './time';

/** Writes the inbox that the seeded requests, answers and greetings would have produced. */
export async function seedNotifications({ db }: AdminServices): Promise<void> {
  const batch = db.batch();
  const unreadSince = getPastTimestamp({ days: 3 });

  function addNotification(
    target: QueryDocumentSnapshot,
    recipientField: string,
    timeField: string,
    content: Omit<NotificationContent, 'targetId'>,
  ) {
    const createdAt = target.get(timeField) as Timestamp;
    batch.set(getInboxNotificationRef(db, target.get(recipientField) as string, target.id), {
      ...content,
      targetId: target.id,
      createdAt,
      readAt: createdAt > unreadSince ? null : createdAt,
    });
  }

  for (const request of (await db.collection('requests').get()).docs) {
    const type = REQUEST_NOTIFICATION_TYPES[request.get('status') as RequestStatus];
    if (type) addNotification(request, 'employeeId', 'updatedAt', { type });
  }
  for (const question of (await db.collection('questions').where('status', '==', 'answered').get())
    .docs) {
    addNotification(question, 'authorId', 'answeredAt', { type: 'questionAnswered' });
  }
  for (const greeting of (await db.collection('greetings').get()).docs) {
    const sender = await findEmployee(db, greeting.get('fromId') as string);
    addNotification(greeting, 'toId', 'createdAt', {
      type: 'greeting',
      actorName: sender?.fullName,
    });
  }
  await batch.commit();
}

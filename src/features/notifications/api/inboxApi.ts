import {
  getDocsFromServer,
  limit,
  orderBy,
  query,
  serverTimestamp,
  where,
  writeBatch,
  doc,
} from 'firebase/firestore';

import {
  getCollectionRef,
  type Observer,
  subscribeToQuery,
  type Unsubscribe,
} from '@/shared/firebase';
import { runRequest } from '@/shared/network';
import { getCurrentUserId } from '@/shared/session';
import { type InboxNotification, inboxNotificationSchema } from '@domain/notifications';

function getInboxRef() {
  return getCollectionRef(`employees/${getCurrentUserId()}/notifications`);
}

function createUnreadQuery() {
  return query(getInboxRef(), where('readAt', '==', null));
}

export function subscribeToInbox(
  limitCount: number,
  observer: Observer<InboxNotification[]>,
): Unsubscribe {
  return subscribeToQuery(
    query(getInboxRef(), orderBy('createdAt', 'desc'), limit(limitCount)),
    inboxNotificationSchema,
    observer,
  );
}

export function subscribeToHasUnread({ next, error }: Observer<boolean>): Unsubscribe {
  return subscribeToQuery(query(createUnreadQuery(), limit(1)), inboxNotificationSchema, {
    next: (notifications) => next(notifications.length > 0),
    error,
  });
}

export function markNotificationsRead(notificationIds: string[]): Promise<void> {
  const inboxRef = getInboxRef();
  const batch = writeBatch(inboxRef.firestore);
  notificationIds.forEach((id) => batch.update(doc(inboxRef, id), { readAt: serverTimestamp() }));
  return runRequest(() => batch.commit());
}

export async function markAllNotificationsRead(): Promise<void> {
  const snapshot = await runRequest(() => getDocsFromServer(createUnreadQuery()));
  await markNotificationsRead(snapshot.docs.map((document) => document.id));
}

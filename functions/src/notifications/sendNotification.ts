import * as logger from 'firebase-functions/logger';

import { getAccountStatus } from '@domain/access';
import { parseDocument } from '@domain/documents';
import { getNotificationTitle, type NotificationContent } from '@domain/notifications';
import { isPushAllowed, notificationSettingsSchema } from '@domain/notificationSettings';

import { createNotificationMail } from './notificationMail';
import { findEmployee, getPrivateProfileRef } from '../shared/employees';
import { getErrorCode } from '../shared/errors';
import type { Services } from '../shared/services';

/** Logs only the error's code: its message can hold the id of an anonymous question's author. */
function logFailure(channel: string, error: unknown): void {
  logger.error('Failed to send a notification', { channel, code: getErrorCode(error) });
}

async function notifyRecipient(
  { db, mailer, pushGateway }: Services,
  recipientId: string,
  content: NotificationContent,
): Promise<void> {
  const [recipient, profileSnapshot] = await Promise.all([
    findEmployee(db, recipientId),
    getPrivateProfileRef(db, recipientId).get(),
  ]);
  if (!recipient || getAccountStatus(recipient) !== 'active') return;

  const title = getNotificationTitle(content, recipient.locale);
  const payload = { type: content.type, targetId: content.targetId, title };

  const settings = parseDocument(notificationSettingsSchema, profileSnapshot);
  if (isPushAllowed(settings, content, Date.now())) {
    await pushGateway
      .send(recipientId, payload)
      .catch((error: unknown) => logFailure('push', error));
  }

  const mail = createNotificationMail(recipient, payload);
  if (mail) await mailer.send(mail).catch((error: unknown) => logFailure('mail', error));
}

/**
 * Sends the push, and the mail if the type has one, in each recipient's language and by their
 * settings. Call it after the commit. It never rejects: a failed delivery must not fail the change.
 */
export async function sendNotification(
  services: Services,
  recipientIds: string[],
  content: NotificationContent,
): Promise<void> {
  await Promise.all(
    recipientIds.map((recipientId) =>
      notifyRecipient(services, recipientId, content).catch((error: unknown) =>
        logFailure('all', error),
      ),
    ),
  );
}

import { z } from 'zod';

import type { Locale } from './employees';
import { instantSchema } from './instants';
import type { RequestStatus } from './requests';

const notificationTypeSchema = z.enum([
  'chatMessage',
  'chatMention',
  'requestInProgress',
  'requestReady',
  'requestRejected',
  'requestCancelled',
  'questionAnswered',
  'greeting',
  'accountApproved',
]);
export type NotificationType = z.infer<typeof notificationTypeSchema>;

export const REQUEST_NOTIFICATION_TYPES: Partial<Record<RequestStatus, NotificationType>> = {
  in_progress: 'requestInProgress',
  ready: 'requestReady',
  rejected: 'requestRejected',
  cancelled: 'requestCancelled',
};

const notificationContentSchema = z.object({
  type: notificationTypeSchema,
  /** The id of the chat, request, question, greeting or employee that the notification reports. */
  targetId: z.string(),
  /** The sender's name, for a message, a mention or a greeting. */
  actorName: z.string().optional(),
});
export type NotificationContent = z.infer<typeof notificationContentSchema>;

/** `employees/{id}/notifications/{id}`. */
export const inboxNotificationSchema = notificationContentSchema.extend({
  id: z.string(),
  createdAt: instantSchema,
  readAt: instantSchema.nullable(),
});
export type InboxNotification = z.infer<typeof inboxNotificationSchema>;

/** What a push carries: never message text, request details or question text. */
export const pushPayloadSchema = z.object({
  type: notificationTypeSchema,
  targetId: z.string(),
  title: z.string(),
});
export type PushPayload = z.infer<typeof pushPayloadSchema>;

const TITLES: Record<NotificationType, Record<Locale, string>> = {
  chatMessage: { en: '{name} sent a message', ru: '{name}: новое сообщение' },
  chatMention: { en: '{name} mentioned you', ru: '{name} упоминает вас' },
  requestInProgress: { en: 'HR is working on your request', ru: 'Ваша заявка в работе' },
  requestReady: { en: 'Your request is ready', ru: 'Ваша заявка готова' },
  requestRejected: { en: 'Your request was rejected', ru: 'Ваша заявка отклонена' },
  requestCancelled: { en: 'Your request was cancelled', ru: 'Ваша заявка отменена' },
  questionAnswered: {
    en: 'Management answered your question',
    ru: 'Руководство ответило на ваш вопрос',
  },
  greeting: {
    en: '{name} wishes you a happy birthday',
    ru: '{name} поздравляет вас с днём рождения',
  },
  accountApproved: { en: 'Your account is approved', ru: 'Ваш аккаунт подтверждён' },
};

export function getNotificationTitle(content: NotificationContent, locale: Locale): string {
  // A replacer function keeps "$&" in actorName literal.
  return TITLES[content.type][locale].replace('{name}', () => content.actorName ?? '');
}

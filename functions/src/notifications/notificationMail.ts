import { type Employee, getFirstName, type Locale } from '@domain/employees';
import type { NotificationType, PushPayload } from '@domain/notifications';

import type { Mail } from '../shared/mailer';

const SALUTATIONS: Record<Locale, string> = { en: 'Hello', ru: 'Здравствуйте' };

// No question type is listed: the mail server's log would identify an anonymous author.
const BODIES: Partial<Record<NotificationType, Record<Locale, string>>> = {
  accountApproved: {
    en: 'Welcome aboard. Open Artel to read the news, order documents and message your colleagues.',
    ru: 'Добро пожаловать! Откройте «Артель»: там новости, заказ справок и переписка с коллегами.',
  },
  requestReady: {
    en: 'HR has completed your request. Open Artel → Services to see the result.',
    ru: 'Отдел кадров выполнил вашу заявку. Результат — в приложении «Артель», в разделе «Сервисы».',
  },
  requestRejected: {
    en: 'HR could not complete your request. Open Artel → Services to read the reason.',
    ru: 'Отдел кадров отклонил вашу заявку. Причина — в приложении «Артель», в разделе «Сервисы».',
  },
};

/** Returns null for a notification type that is not mailed. */
export function createNotificationMail(recipient: Employee, payload: PushPayload): Mail | null {
  const body = BODIES[payload.type]?.[recipient.locale];
  if (!body) return null;
  const salutation = `${SALUTATIONS[recipient.locale]}, ${getFirstName(recipient.fullName)}!`;
  return { to: recipient.email, subject: payload.title, text: `${salutation}\n\n${body}` };
}

import { CODE_LIFETIME_MINUTES } from '@domain/accounts';
import type { Locale } from '@domain/employees';

import type { Mail } from '../shared/mailer';

export function createCodeMail(email: string, code: string, locale: Locale): Mail {
  const { subject, paragraphs } = {
    en: {
      subject: 'Your Artel verification code',
      paragraphs: [
        `Your code: ${code}`,
        `Enter it in the Artel app within ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.`,
        'If you did not ask for a code, ignore this message.',
      ],
    },
    ru: {
      subject: 'Код подтверждения для «Артели»',
      paragraphs: [
        `Ваш код: ${code}`,
        `Введите его в приложении «Артель» в течение ${CODE_LIFETIME_MINUTES} минут. Никому его не сообщайте.`,
        'Если вы не запрашивали код, просто удалите это письмо.',
      ],
    },
  }[locale];
  return { to: email, subject, text: paragraphs.join('\n\n') };
}

import type { notifications as english } from '../en/notifications';
import type { RussianTranslation } from '../types';

export const notifications: RussianTranslation<typeof english> = {
  bellWithUnread: 'Уведомления, есть новые',
  unread: 'Не прочитано',
  read: 'Прочитано',
  markRead: 'Отметить прочитанным',
  markAllRead: 'Прочитать все',
  empty: {
    title: 'Уведомлений пока нет',
    description: 'Здесь появятся статусы ваших заявок, ответы и поздравления.',
  },
  permission: {
    undetermined: {
      title: 'Не пропустите важное',
      description: 'Уведомим о сообщениях, ответах и готовых документах.',
      action: 'Включить уведомления',
    },
    denied: {
      title: 'Уведомления выключены',
      description:
        'Чтобы включить их, откройте настройки устройства и разрешите уведомления для «Артели».',
      action: 'Открыть настройки',
    },
  },
  kindsSection: 'О чём сообщать',
  kinds: {
    messages: { title: 'Сообщения', description: 'Чаты, группы и упоминания' },
    requests: { title: 'Заявки', description: 'Справки и страховка' },
    questions: { title: 'Ответы', description: 'На ваши вопросы руководству' },
    greetings: { title: 'Поздравления', description: 'В ваш день рождения' },
  },
  quietHours: {
    section: 'Не беспокоить',
    title: 'Тихие часы',
    description: 'Каждый день, по вашему времени',
    startMinute: 'Начало',
    endMinute: 'Окончание',
  },
};

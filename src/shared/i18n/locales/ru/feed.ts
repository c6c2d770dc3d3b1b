import type { feed as english } from '../en/feed';
import type { RussianTranslation } from '../types';

export const feed: RussianTranslation<typeof english> = {
  salutation: {
    morning: 'Доброе утро, {{name}}',
    afternoon: 'Добрый день, {{name}}',
    evening: 'Добрый вечер, {{name}}',
  },
  title: 'Новости и события',
  empty: { title: 'Новостей пока нет', description: 'Здесь появятся новости и события компании.' },
  kind: { news: 'Новость', event: 'Событие' },
  timing: {
    ended: 'завершилось',
    ongoing: 'идёт сейчас',
    today: 'сегодня',
    tomorrow: 'завтра',
    inDays_one: 'через {{count}} день',
    inDays_few: 'через {{count}} дня',
    inDays_many: 'через {{count}} дней',
  },
  mustRead: {
    required: 'Нужно ознакомиться',
    confirmed: 'Прочитано',
    confirm: 'Подтвердить прочтение',
    confirmedNotice: 'Вы подтвердили прочтение',
  },
  rsvp: {
    title: 'Ваш ответ',
    options: { going: 'Приду', maybe: 'Возможно', not_going: 'Не приду' },
    goingCount_one: 'Придёт {{count}} человек',
    goingCount_few: 'Придут {{count}} человека',
    goingCount_many: 'Придут {{count}} человек',
    nobodyGoing: 'Пока никто не записался',
  },
  calendar: {
    add: 'Добавить в календарь',
    added: 'Добавлено в ваш календарь',
    permissionDenied: {
      title: 'Нет доступа к календарю',
      description: 'Разрешите его в настройках устройства, чтобы добавить событие.',
    },
    noWritableCalendar: {
      title: 'На устройстве нет календаря',
      description: 'Добавьте аккаунт в приложении календаря и попробуйте ещё раз.',
    },
  },
};

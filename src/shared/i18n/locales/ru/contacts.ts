import type { contacts as english } from '../en/contacts';
import type { RussianTranslation } from '../types';

export const contacts: RussianTranslation<typeof english> = {
  searchPlaceholder: 'Имя, должность или отдел',
  colleagueCount_one: '{{count, number}} коллега',
  colleagueCount_few: '{{count, number}} коллеги',
  colleagueCount_many: '{{count, number}} коллег',
  matchCount: 'Найдено {{count, number}}',
  formerEmployee: 'Бывший сотрудник',
  hasLeft: 'Больше не работает в компании',
  empty: {
    title: 'Коллег пока нет',
    description: 'Они появятся здесь после подтверждения аккаунтов.',
  },
  placeholder: { title: 'Выберите коллегу', description: 'Здесь откроется карточка с контактами.' },
  card: {
    title: 'Контакт',
    message: 'Написать',
    call: 'Позвонить',
    sendEmail: 'Письмо',
    email: 'Почта',
    phone: 'Телефон',
    department: 'Отдел',
    birthday: 'День рождения',
    copied: 'Скопировано',
  },
};

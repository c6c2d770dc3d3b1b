import { PROGRAMS_MAX_COUNT } from '@domain/admin';

import type { admin as english } from '../en/admin';
import type { RussianTranslation } from '../types';

export const admin: RussianTranslation<typeof english> = {
  title: 'Управление',
  subtitle: 'Аккаунты, роли и настройки',
  peopleSection: 'Люди',
  registrations: {
    title: 'Новые аккаунты',
    subtitle: 'Подтвердить или отклонить',
    pending: {
      tab: 'Ожидают',
      emptyTitle: 'Новых аккаунтов нет',
      emptyDescription: 'Здесь появятся те, кто зарегистрируется с рабочей почтой.',
    },
    declined: {
      tab: 'Отклонены',
      emptyTitle: 'Отклонённых нет',
      emptyDescription: 'Если отклонить аккаунт по ошибке, подтвердить его можно будет здесь.',
    },
    selectAll: 'Выбрать все',
    clearSelection: 'Снять выбор',
    approve: 'Подтвердить',
    approveSelected: 'Подтвердить ({{count}})',
    decline: 'Отклонить',
    declineTitle_one: 'Отклонить {{count}} аккаунт?',
    declineTitle_few: 'Отклонить {{count}} аккаунта?',
    declineTitle_many: 'Отклонить {{count}} аккаунтов?',
    declineMessage: 'Решение можно будет изменить на вкладке «Отклонены».',
    results: {
      approve_one: 'Подтверждён {{count}} аккаунт',
      approve_few: 'Подтверждены {{count}} аккаунта',
      approve_many: 'Подтверждено {{count}} аккаунтов',
      decline_one: 'Отклонён {{count}} аккаунт',
      decline_few: 'Отклонены {{count}} аккаунта',
      decline_many: 'Отклонено {{count}} аккаунтов',
    },
  },
  employees: {
    title: 'Сотрудники',
    subtitle: 'Данные, роли и доступ',
    tabs: { active: 'Работают', withRoles: 'С ролями', deactivated: 'Отключены' },
    noDeactivated: {
      title: 'Отключённых нет',
      description: 'Когда сотрудник уходит из компании, отключите аккаунт в его карточке.',
    },
    placeholder: {
      title: 'Выберите сотрудника',
      description: 'Здесь откроются его роли и доступ.',
    },
  },
  employee: {
    title: 'Сотрудник',
    edit: 'Изменить данные',
    roles: 'Роли',
    grantAdmin: {
      title: 'Назначить администратором?',
      message: '{{name}} сможет подтверждать аккаунты и менять любые роли, в том числе ваши.',
      confirm: 'Назначить',
    },
    revokeAdmin: {
      title: 'Снять роль?',
      message: '{{name}} сразу потеряет доступ к разделу «Управление».',
      confirm: 'Снять роль',
    },
    deactivate: {
      title: 'Отключить аккаунт?',
      message: '{{name}} сразу потеряет доступ и выйдет из всех групп. Сообщения сохранятся.',
      confirm: 'Отключить аккаунт',
    },
    reactivate: {
      title: 'Включить аккаунт?',
      message:
        '{{name}} снова получит доступ и указанные роли. В группы нужно будет добавить заново.',
      confirm: 'Включить аккаунт',
    },
  },
  roles: {
    editor: { title: 'Редактор', description: 'Ведёт новости и события' },
    hr: { title: 'Специалист по кадрам', description: 'Обрабатывает заявки' },
    manager: { title: 'Руководитель', description: 'Отвечает на вопросы' },
    admin: { title: 'Администратор', description: 'Управляет аккаунтами' },
  },
  company: {
    title: 'Компания',
    subtitle: 'Название, домены, часовой пояс',
    name: 'Название компании',
    domains: 'Разрешённые почтовые домены',
    domainsHint:
      'По одному в строке. Регистрация и сброс пароля доступны только для почты в этих доменах.',
    timeZone: 'Часовой пояс',
    timeZoneHint: 'По нему определяется, у кого сегодня день рождения.',
    useDeviceTimeZone: 'Указать мой часовой пояс',
  },
  programs: {
    title: 'Медстраховка',
    subtitle: 'Программы страхования',
    add: 'Добавить программу',
    formTitle: 'Программа',
    name: { ru: 'Название на русском', en: 'Название на английском' },
    description: { ru: 'Описание на русском', en: 'Описание на английском' },
    deleteTitle: 'Удалить программу?',
    deleteMessage: 'Сотрудники больше не смогут её выбрать. Поданные заявки сохранятся.',
    empty: {
      title: 'Программ пока нет',
      description: 'Добавьте первую, чтобы сотрудники могли оформить медстраховку.',
    },
  },
  audit: {
    title: 'Журнал действий',
    subtitle: 'Кто, что и когда изменил',
    empty: {
      title: 'Изменений пока нет',
      description: 'Здесь записывается каждое действие администратора.',
    },
    actions: {
      approve: 'Аккаунт подтверждён',
      decline: 'Аккаунт отклонён',
      updateEmployee: 'Данные изменены',
      grantRole: 'Назначена роль «{{role}}»',
      revokeRole: 'Снята роль «{{role}}»',
      deactivate: 'Аккаунт отключён',
      reactivate: 'Аккаунт включён',
      updateDomains: 'Почтовые домены изменены',
      updateCompany: 'Настройки компании изменены',
      updateInsurancePrograms: 'Программы страхования изменены',
    },
  },
  errors: {
    lastAdmin: 'Это последний администратор. Сначала назначьте другого.',
    domainInvalid: 'Введите домены вида company.ru, по одному в строке',
    timeZoneInvalid: 'Введите пояс вида Europe/Moscow',
    tooManyPrograms: `В компании может быть до ${PROGRAMS_MAX_COUNT} программ.`,
  },
};

import type { profile as english } from '../en/profile';
import type { RussianTranslation } from '../types';

export const profile: RussianTranslation<typeof english> = {
  settings: 'Настройки',
  language: 'Язык',
  theme: 'Тема',
  themes: { system: 'Как в системе', light: 'Светлая', dark: 'Тёмная' },
  version: 'Артель {{version}}',
  currentPassword: 'Текущий пароль',
  photo: {
    title: 'Фото профиля',
    change: 'Изменить фото',
    choose: 'Выбрать фото',
    uploading: 'Загрузка фото',
    remove: 'Удалить фото',
    removeTitle: 'Удалить фото?',
    removeMessage: 'Вместо него коллеги увидят ваши инициалы.',
  },
  phone: {
    title: 'Телефон',
    add: 'Добавить',
    label: 'Номер телефона',
    hint: 'Коллеги увидят его в вашей карточке. Чтобы скрыть номер, оставьте поле пустым.',
  },
  signOut: {
    title: 'Выйти из аккаунта?',
    message: 'Черновики и сохранённые данные будут удалены с этого устройства.',
    unsentMessages_one:
      '{{count}} сообщение ещё не отправлено. Если выйти сейчас, отправка отменится.',
    unsentMessages_few: '{{count}} сообщения ещё не отправлены. Если выйти сейчас, они пропадут.',
    unsentMessages_many: '{{count}} сообщений ещё не отправлены. Если выйти сейчас, они пропадут.',
  },
  security: {
    title: 'Безопасность',
    protections: 'Как защищены ваши данные',
    transit: {
      title: 'При передаче',
      description: 'Всё, чем приложение обменивается с сервером, зашифровано.',
    },
    device: {
      title: 'На этом устройстве',
      description: 'Сообщения и черновики хранятся в зашифрованном виде и удаляются при выходе.',
    },
    chats: {
      title: 'В чатах',
      description:
        'Открыть чат в «Артели» могут только участники. Сообщения хранятся на сервере компании, без сквозного шифрования.',
    },
  },
  changePassword: { title: 'Сменить пароль', subtitle: 'С выходом на других устройствах' },
  deleteAccount: {
    title: 'Удалить аккаунт',
    subtitle: 'Вместе с личными данными',
    erased: {
      title: 'Что будет удалено',
      description: 'Имя, контакты, фото, дата рождения, настройки и поздравления.',
    },
    hrRecords: {
      title: 'Что останется в отделе кадров',
      description: 'Ваши заявки, указанные в них сведения и выданные документы.',
    },
    messages: {
      title: 'Что останется у коллег',
      description: 'Отправленные сообщения и вопросы, без вашего имени.',
    },
    confirmTitle: 'Удалить аккаунт?',
    confirmMessage: 'Восстановить его будет нельзя.',
    deleted: 'Аккаунт удалён',
  },
};

import { CODE_LENGTH, CODE_LIFETIME_MINUTES, PASSWORD_MIN_LENGTH } from '@domain/accounts';

import type { auth as english } from '../en/auth';
import type { RussianTranslation } from '../types';

export const auth: RussianTranslation<typeof english> = {
  tagline: 'Новости, сервисы и коллеги — рядом',
  switchLanguage: 'Язык: русский. Переключить на английский',
  email: 'Рабочая почта',
  password: 'Пароль',
  newPassword: 'Новый пароль',
  passwordHint: `Не меньше ${PASSWORD_MIN_LENGTH} символов`,
  passwordChanged: 'Пароль изменён',
  signIn: 'Войти',
  signOut: 'Выйти',
  forgotPassword: 'Забыли пароль?',
  newHere: 'Впервые здесь?',
  register: 'Зарегистрироваться',
  signedOutByPasswordChange: 'Ваш пароль изменён. Войдите заново.',
  requestCode: {
    register: { title: 'Регистрация', description: 'Мы отправим код на вашу рабочую почту.' },
    resetPassword: {
      title: 'Сброс пароля',
      description: 'Мы отправим на почту код для смены пароля.',
    },
    submit: 'Получить код',
  },
  verifyCode: {
    title: 'Проверьте почту',
    description: `Мы отправили код на {{email}}. Он действует ${CODE_LIFETIME_MINUTES} минут.`,
    code: 'Код подтверждения',
    submit: 'Продолжить',
    resend: 'Отправить новый код',
    resendIn: 'Новый код через {{seconds}} с',
    resent: 'Новый код отправлен',
  },
  details: {
    title: 'Расскажите о себе',
    description: 'По этим данным вас найдут коллеги.',
    fullName: 'Имя и фамилия',
    position: 'Должность',
    department: 'Отдел',
    birthDateHint: 'Коллеги увидят только день и месяц',
    submit: 'Создать аккаунт',
  },
  resetPassword: {
    title: 'Придумайте новый пароль',
    description:
      'Для этого адреса уже есть аккаунт. На других устройствах нужно будет войти заново.',
    submit: 'Сохранить пароль',
  },
  status: {
    pending: {
      title: 'Ждём подтверждения',
      description:
        'Администратор проверяет ваши данные. Мы напишем вам, как только доступ откроется.',
    },
    declined: {
      title: 'Регистрация отклонена',
      description:
        'Администратор не подтвердил аккаунт. Если это ошибка, обратитесь в отдел кадров.',
    },
    deactivated: {
      title: 'Аккаунт отключён',
      description:
        'Доступ закрыт, данные компании удалены с этого устройства. Если это ошибка, обратитесь в отдел кадров.',
    },
  },
  errors: {
    workEmailRequired: 'Укажите рабочую почту',
    codeIncomplete: `Введите все ${CODE_LENGTH} цифр`,
    codeIncorrect: 'Неверный код. Проверьте последнее письмо.',
    codeExpired: 'Этот код больше не действует. Запросите новый.',
    codeAttemptsExceeded: 'Слишком много неверных попыток. Запросите новый код.',
    codeDailyLimitExceeded: 'Слишком много кодов для этого адреса. Попробуйте завтра.',
    mailFailed: 'Не удалось отправить письмо. Попробуйте чуть позже.',
    passwordTooShort: `Нужно не меньше ${PASSWORD_MIN_LENGTH} символов`,
    credentialsIncorrect: 'Неверная почта или пароль',
    passwordIncorrect: 'Неверный пароль',
    recentSignInRequired: 'Прошло слишком много времени. Выйдите и начните заново.',
  },
};

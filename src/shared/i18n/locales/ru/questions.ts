import type { questions as english } from '../en/questions';
import type { RussianTranslation } from '../types';

export const questions: RussianTranslation<typeof english> = {
  title: 'Вопрос',
  anonymous: 'Анонимно',
  status: { sent: 'Отправлен', answered: 'Есть ответ' },
  form: {
    subject: 'Тема',
    subjectPlaceholder: 'В двух словах',
    body: 'Ваш вопрос',
    bodyPlaceholder: 'Что вы хотите узнать или предложить?',
    anonymous: 'Спросить анонимно',
    anonymousHint:
      'Руководители, отдел кадров и администраторы не увидят ваше имя в приложении; сервер хранит его, чтобы доставить ответ.',
    signedHint: 'Руководители увидят ваше имя рядом с вопросом.',
    submit: 'Отправить вопрос',
  },
  success: {
    title: 'Вопрос отправлен',
    description: 'Мы сообщим, когда руководство ответит.',
    open: 'Открыть вопрос',
  },
  own: {
    title: 'Мои вопросы',
    ask: 'Задать вопрос',
    empty: {
      title: 'Вопросов пока нет',
      description: 'Спросите руководство о чём угодно — от своего имени или анонимно.',
    },
    waiting: 'Ждём ответа',
  },
  answer: {
    title: 'Ответ руководства',
    label: 'Ваш ответ',
    hint: 'Его увидят автор и другие руководители',
    submit: 'Отправить ответ',
    sent: 'Ответ отправлен. Автор уведомлён.',
  },
  inbox: {
    title: 'Входящие вопросы',
    subtitle: 'Вопросы руководству',
    tabs: { sent: 'Без ответа', answered: 'С ответом' },
    empty: {
      sent: { title: 'На всё есть ответ', description: 'Новые вопросы появятся здесь.' },
      answered: { title: 'Ответов пока нет', description: 'Здесь хранятся вопросы с ответами.' },
    },
    placeholder: {
      title: 'Выберите вопрос',
      description: 'Здесь откроются его текст и поле для ответа.',
    },
  },
  errors: {
    questionAlreadySent:
      'Вопрос уже отправлен, но без последних правок. Он в разделе «Мои вопросы».',
    questionAlreadyAnswered: 'На этот вопрос уже ответили.',
  },
};

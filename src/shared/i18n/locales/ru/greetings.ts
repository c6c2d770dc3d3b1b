import type { greetings as english } from '../en/greetings';
import type { RussianTranslation } from '../types';

export const greetings: RussianTranslation<typeof english> = {
  title: 'Поздравления',
  empty: {
    title: 'Поздравлений пока нет',
    description: 'Здесь сохранится всё, что коллеги напишут вам в день рождения.',
  },
  birthdays: {
    title: 'Дни рождения сегодня',
    greet: 'Поздравить',
    sent: 'Отправлено',
    own: 'Вас поздравляют',
  },
  form: {
    title: 'Поздравление',
    text: 'Ваше поздравление',
    placeholder: 'Напишите несколько тёплых слов',
    suggestionsTitle: 'Или начните с готового',
    suggestions: {
      short: '{{name}}, с днём рождения! Отличного праздника 🎂',
      warm: '{{name}}, с вами очень приятно работать. Здоровья, удачи и счастливого года!',
      playful: 'С днём рождения! Коротких совещаний и длинных отпусков 🎉',
    },
    submit: 'Отправить поздравление',
  },
  success: { title: 'Поздравление отправлено', description: '{{name}} увидит его в приложении.' },
  oncePerYear: 'Каждого коллегу можно поздравить один раз в год.',
  errors: {
    alreadyCongratulated: 'Вы уже поздравили',
    notBirthday: 'Поздравить можно в день рождения или на следующий день.',
    selfGreeting: 'Себя поздравить нельзя.',
  },
};

import type { services as english } from '../en/services';
import type { RussianTranslation } from '../types';

export const services: RussianTranslation<typeof english> = {
  insurance: { title: 'Медстраховка', description: 'Себе и близким' },
  certificate: { title: 'Справка', description: 'О работе, доходах' },
  question: { title: 'Вопрос руководству', description: 'Можно анонимно' },
  workTools: 'Рабочие инструменты',
  myRequests: 'Мои заявки',
};

import type { greetings as english } from '../en/greetings';
import type { RussianTranslation } from '../types';

export const greetings: RussianTranslation<typeof english> = {
  errors: { alreadyCongratulated: 'Вы уже поздравили' },
};

import type { questions as english } from '../en/questions';
import type { RussianTranslation } from '../types';

export const questions: RussianTranslation<typeof english> = {
  errors: { questionAlreadyAnswered: 'На этот вопрос уже ответили.' },
};

import type { editor as english } from '../en/editor';
import type { RussianTranslation } from '../types';

export const editor: RussianTranslation<typeof english> = {
  errors: { eventEndBeforeStart: 'Событие должно закончиться позже, чем начнётся' },
};

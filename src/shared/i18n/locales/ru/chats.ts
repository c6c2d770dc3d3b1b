import type { chats as english } from '../en/chats';
import type { RussianTranslation } from '../types';

export const chats: RussianTranslation<typeof english> = {
  errors: { editWindowExpired: 'Сообщение можно изменить в течение 24 часов.' },
};

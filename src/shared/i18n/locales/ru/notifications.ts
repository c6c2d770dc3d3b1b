import type { notifications as english } from '../en/notifications';
import type { RussianTranslation } from '../types';

export const notifications: RussianTranslation<typeof english> = {};

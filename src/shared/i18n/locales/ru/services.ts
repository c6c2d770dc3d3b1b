import type { services as english } from '../en/services';
import type { RussianTranslation } from '../types';

export const services: RussianTranslation<typeof english> = {};

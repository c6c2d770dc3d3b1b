import type { profile as english } from '../en/profile';
import type { RussianTranslation } from '../types';

export const profile: RussianTranslation<typeof english> = {};

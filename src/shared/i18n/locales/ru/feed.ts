import type { feed as english } from '../en/feed';
import type { RussianTranslation } from '../types';

export const feed: RussianTranslation<typeof english> = {};

import { createListCache } from '@/shared/data';
import { greetingSchema } from '@domain/greetings';

const CACHE_OPTIONS = { version: 1, itemSchema: greetingSchema, maxItemCount: 100 };

export const sentGreetingsCache = createListCache({ ...CACHE_OPTIONS, name: 'sentGreetings' });

export const receivedGreetingsCache = createListCache({
  ...CACHE_OPTIONS,
  name: 'receivedGreetings',
});

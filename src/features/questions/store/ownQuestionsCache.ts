import { createListCache } from '@/shared/data';
import { questionSchema } from '@domain/questions';

export const ownQuestionsCache = createListCache({
  name: 'questions',
  version: 1,
  itemSchema: questionSchema,
  maxItemCount: 20,
});

import { createListCache } from '@/shared/data';
import { postSchema } from '@domain/posts';

export const feedCache = createListCache({
  name: 'feed',
  version: 1,
  itemSchema: postSchema,
  maxItemCount: 20,
});

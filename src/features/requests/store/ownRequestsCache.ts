import { createListCache } from '@/shared/data';
import { requestSchema } from '@domain/requests';

export const ownRequestsCache = createListCache({
  name: 'requests',
  version: 1,
  itemSchema: requestSchema,
  maxItemCount: 60,
});

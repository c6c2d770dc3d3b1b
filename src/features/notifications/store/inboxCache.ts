import { createListCache } from '@/shared/data';
import { inboxNotificationSchema } from '@domain/notifications';

export const inboxCache = createListCache({
  name: 'inbox',
  version: 1,
  itemSchema: inboxNotificationSchema,
  maxItemCount: 20,
});

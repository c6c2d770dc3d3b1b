import { registerDevice } from './registerDevice';

export { deleteDeviceTokens } from './deviceTokens';
export { addInboxNotification, getInboxNotificationRef } from './inbox';
export { sendNotification } from './sendNotification';

export const notificationCallables = { registerDevice };

import { registerDevice } from './registerDevice';

export { deleteDeviceTokens } from './deviceTokens';
export { addInboxNotification } from './inbox';
export { sendNotification } from './sendNotification';

export const notificationCallables = { registerDevice };

import { adminCallables } from './admin';
import { authCallables } from './auth';
import { chatCallables, createChatFunctions } from './chats';
import { createFileFunctions } from './files';
import { greetingCallables } from './greetings';
import { notificationCallables } from './notifications';
import { createPostFunctions, postCallables } from './posts';
import { profileCallables } from './profile';
import { questionCallables } from './questions';
import { requestCallables } from './requests';
import { createCallableFunctions } from './shared/callable';
import type { Services } from './shared/services';

export const callables = {
  ...adminCallables,
  ...authCallables,
  ...chatCallables,
  ...greetingCallables,
  ...notificationCallables,
  ...postCallables,
  ...profileCallables,
  ...questionCallables,
  ...requestCallables,
};

/** Returns every Cloud Function by its deployed name. */
export function createFunctions(services: Services) {
  return {
    ...createCallableFunctions(services, callables),
    ...createChatFunctions(services),
    ...createFileFunctions(services),
    ...createPostFunctions(services),
  };
}

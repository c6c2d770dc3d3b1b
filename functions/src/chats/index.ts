import type { Services } from '../shared/services';

export const chatCallables = {};

export function createChatFunctions(_services: Services) {
  return {};
}

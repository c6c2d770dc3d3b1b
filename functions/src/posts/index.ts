import type { Services } from '../shared/services';

export const postCallables = {};

export function createPostFunctions(_services: Services) {
  return {};
}

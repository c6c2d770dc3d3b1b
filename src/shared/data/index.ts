export { createListCache, useCachedItem, useCachedList } from './listCache';
export { useAction } from './useAction';
export { subscribeToPromise, useFetch } from './useFetch';
export { usePagedSubscription } from './usePagedSubscription';
export type { ListResource } from './usePagedSubscription';
export { useSubscription } from './useSubscription';
export type { Resource } from './useSubscription';
export { useRefreshOnFocus } from './useRefreshOnFocus';
export { createSync } from './createSync';

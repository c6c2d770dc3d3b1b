export { createPersistedStore, hydrateOnce, hydrateStores } from './createPersistedStore';

export { createPersistedStore, hydrateStores } from './createPersistedStore';

export {
  assertOnline,
  startConnectionMonitor,
  useConnectionStore,
  useIsOnline,
} from './connection';
export { REQUEST_TIMEOUT_MS, runRequest } from './runRequest';
